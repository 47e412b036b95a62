import { memoizeByObject } from './memoizeByObject.js';

/** The skip target, and the draft position, after the last question. */
export const END = 'END';

const getIndexesById = memoizeByObject(
  questions => new Map(questions.map(({ id }, index) => [id, index])),
);

/** Returns the question's index in `survey.questions`, or undefined. */
export function getQuestionIndex({ questions }, questionId) {
  return getIndexesById(questions).get(questionId);
}

export function getQuestion(survey, questionId) {
  return survey.questions[getQuestionIndex(survey, questionId)];
}

export function getOption(question, optionId) {
  return question.options.find(({ id }) => id === optionId);
}

/** Returns the distinct ids of the cascade lists that the survey uses. */
export function getCascadeListIds({ questions }) {
  const listIds = questions
    .filter(({ type }) => type === 'cascade')
    .map(({ cascadeListId }) => cascadeListId);
  return [...new Set(listIds)];
}
