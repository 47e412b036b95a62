import { parseSurvey } from '../../src/core/index.js';

/** Each option's label is its id in upper case. */
export function buildOptions(...ids) {
  return ids.map(id => ({ id, label: id.toUpperCase() }));
}

export function buildQuestion(id, type, fields) {
  return { id, type, label: `Question ${id}`, ...fields };
}

export function buildRule(questionId, operator, value, targetQuestionId) {
  return { questionId, operator, value, targetQuestionId };
}

/** Returns a parsed survey, and throws if `questions` are refused. */
export function buildParsedSurvey(questions) {
  const { survey, errors } = parseSurvey({ id: 's', title: 'S', questions });
  if (!survey) {
    throw new Error(errors[0].message);
  }
  return survey;
}

export function buildParsedQuestion(type, fields) {
  return buildParsedSurvey([buildQuestion('q', type, fields)]).questions[0];
}
