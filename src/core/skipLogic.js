import { getEntry } from './answers.js';
import { evaluateRule } from './operators.js';
import { END, getQuestion, getQuestionIndex } from './questions.js';

/** Returns the index after `index`; `questions.length` stands for END. */
function getNextIndex(survey, index, getAnswerOnPath) {
  for (const rule of survey.questions[index].skipRules) {
    const question = getQuestion(survey, rule.questionId);
    if (evaluateRule(rule, question, getAnswerOnPath(question.id))) {
      return rule.targetQuestionId === END
        ? survey.questions.length
        : getQuestionIndex(survey, rule.targetQuestionId);
    }
  }
  return index + 1;
}

/** Returns the first matching rule's target, else the next question or END. */
export function getNextQuestionId(survey, questionId, answersOnPath) {
  const nextIndex = getNextIndex(
    survey,
    getQuestionIndex(survey, questionId),
    id => getEntry(answersOnPath, id),
  );
  return survey.questions[nextIndex]?.id ?? END;
}

/**
 * Returns the question ids that `answers` lead through, from first to last.
 * An answer to a question that is not on the path so far affects no rule.
 */
export function computePath(survey, answers) {
  const { questions } = survey;
  const path = new Set();
  const getAnswerOnPath = id =>
    path.has(id) ? getEntry(answers, id) : undefined;
  let index = 0;
  while (index < questions.length) {
    path.add(questions[index].id);
    index = getNextIndex(survey, index, getAnswerOnPath);
  }
  return [...path];
}
