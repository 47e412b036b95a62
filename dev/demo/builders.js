export const LOCATION_LIST_ID = 'demo-locations';

/** Builds options from an object that maps each option id to its label. */
export function buildOptions(labelsById) {
  return Object.entries(labelsById).map(([id, label]) => ({ id, label }));
}

export function buildRule(questionId, operator, value, targetQuestionId) {
  return { questionId, operator, value, targetQuestionId };
}

export const YES_NO_OPTIONS = buildOptions({ yes: 'Yes', no: 'No' });
