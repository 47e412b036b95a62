import { MAX_ID_BYTES } from './ids.js';

const ID_RULE = `a non-blank string of at most ${MAX_ID_BYTES} bytes, not of the form __x__`;

const MESSAGE_BUILDERS = {
  invalidSurvey: ({ field, expected }) => `${field} must be ${expected}`,
  noQuestions: () => 'questions must be a non-empty array',
  tooManyQuestions: ({ count, max }) =>
    `questions has ${count} entries; the maximum is ${max}`,
  invalidQuestionId: ({ position }) =>
    `question ${position} needs an id: ${ID_RULE}, and not END`,
  duplicateQuestionId: () => 'id is used by more than one question',
  unknownType: ({ type }) => `type "${type}" is unknown`,
  invalidField: ({ field, expected }) => `${field} must be ${expected}`,
  noOptions: () => 'options must be a non-empty array',
  invalidOption: ({ position }) =>
    `option ${position} needs a label and an id: ${ID_RULE}`,
  duplicateOptionId: ({ optionId }) =>
    `option id "${optionId}" is used more than once`,
  noRows: () => 'rows must be a non-empty array',
  noCascadeList: () => 'cascadeListId must be the id of a cascade list',
  minAboveMax: ({ min, max }) => `minimum ${min} is above maximum ${max}`,
  scaleTooWide: ({ count, max }) =>
    `scale has ${count} points; the maximum is ${max}`,
  unknownOperator: ({ operator }) =>
    `skip rule operator "${operator}" is unknown`,
  unknownRuleQuestion: ({ ruleQuestionId }) =>
    `skip rule questionId "${ruleQuestionId}" does not exist`,
  unknownRuleTarget: ({ targetQuestionId }) =>
    `skip rule targetQuestionId "${targetQuestionId}" does not exist`,
  targetNotLater: ({ targetQuestionId }) =>
    `skip rule targetQuestionId "${targetQuestionId}" is not later in the survey`,
  operatorNotAllowed: ({ operator, type }) =>
    `skip rule operator "${operator}" does not apply to a ${type} question`,
  unknownRuleOption: ({ value }) =>
    `skip rule value "${value}" is neither the id nor the label of an option`,
  invalidRuleValue: ({ value }) =>
    `skip rule value "${value}" cannot be compared with the answer`,
};

/** Returns one entry of `parseSurvey`'s `errors`. */
export function createSurveyError(questionId, code, params = {}) {
  const subject = questionId === null ? 'Survey' : `Question "${questionId}"`;
  const message = `${subject}: ${MESSAGE_BUILDERS[code](params)}`;
  return { questionId, code, params, message };
}

/** Describes an unchecked value, which may be an object without `toString`. */
export function describeValue(value) {
  return Object(value) === value ? typeof value : String(value).slice(0, 200);
}
