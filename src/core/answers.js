import { getOption } from './questions.js';

/** Reads a map by question id, ignoring inherited keys such as `constructor`. */
export function getEntry(entriesByQuestionId, questionId) {
  return Object.hasOwn(entriesByQuestionId, questionId)
    ? entriesByQuestionId[questionId]
    : undefined;
}

/** 0 is a value; blank text, an empty list and an empty map are not. */
export function isAnswered(answer) {
  const value = answer?.value;
  if (value === undefined || value === null) {
    return false;
  }
  if (typeof value === 'string') {
    return value.trim() !== '';
  }
  return typeof value !== 'object' || Object.keys(value).length > 0;
}

/** Whether `value` selects an option that asks for `otherText`. */
export function isOtherSelected(question, value) {
  if (question.type === 'single') {
    return getOption(question, value)?.isOther === true;
  }
  return (
    question.type === 'multi' &&
    Array.isArray(value) &&
    question.options.some(({ id, isOther }) => isOther && value.includes(id))
  );
}
