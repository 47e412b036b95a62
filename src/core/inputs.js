// An input is what a field holds before Continue. It has the shape of an
// answer, except for a number: `value` is the typed text, and `chosenNumber`
// settles a text that has two meanings.

import { isAnswered, isOtherSelected } from './answers.js';
import {
  formatPlainNumber,
  parseNumberCandidates,
  readDecimals,
} from './numbers.js';
import { createAnswerError, validateAnswer } from './validateAnswer.js';

export const EMPTY_INPUT = Object.freeze({ value: null });

/** Returns the input that shows a confirmed answer, and parses back to it. */
export function toInput(question, answer) {
  if (!isAnswered(answer)) {
    return EMPTY_INPUT;
  }
  if (question.type !== 'number') {
    return answer;
  }
  const value = formatPlainNumber(answer.value);
  return getNumberChoices(question, value).length > 0
    ? { value, chosenNumber: answer.value }
    : { value };
}

/** Applies `changes`, and drops the fields that the new value makes stale. */
export function mergeInput(question, input, changes) {
  const { otherText, chosenNumber, ...merged } = { ...input, ...changes };
  // Whitespace is not an answer, but it stays in the field while typing.
  const hasText = typeof merged.value === 'string' && merged.value !== '';
  if (!hasText && !isAnswered(merged)) {
    return EMPTY_INPUT;
  }
  if (question.type === 'multi') {
    const selectedIds = new Set(merged.value);
    merged.value = question.options
      .map(({ id }) => id)
      .filter(id => selectedIds.has(id));
  }
  if (otherText && isOtherSelected(question, merged.value)) {
    merged.otherText = otherText;
  }
  const isChoiceCurrent =
    'chosenNumber' in changes || merged.value === input.value;
  if (chosenNumber !== undefined && isChoiceCurrent) {
    merged.chosenNumber = chosenNumber;
  }
  return merged;
}

function filterValidNumbers(question, numbers) {
  return numbers.filter(value => validateAnswer(question, { value }) === null);
}

/** Returns both meanings of `text` if the question allows both, else []. */
export function getNumberChoices(question, text) {
  const numbers = filterValidNumbers(question, parseNumberCandidates(text));
  return numbers.length > 1 ? numbers : [];
}

function parseNumberInput(question, { value: text, chosenNumber }) {
  const candidates = parseNumberCandidates(text);
  if (candidates.length === 0) {
    const isNumeric = readDecimals(text).length > 0;
    return {
      error: createAnswerError(isNumeric ? 'numberTooLong' : 'numberInvalid'),
    };
  }
  const numbers = filterValidNumbers(question, candidates);
  if (numbers.length === 0) {
    return { error: validateAnswer(question, { value: candidates[0] }) };
  }
  if (numbers.length === 1) {
    return { answer: { value: numbers[0] } };
  }
  return numbers.includes(chosenNumber)
    ? { answer: { value: chosenNumber } }
    : { error: createAnswerError('numberAmbiguous', { candidates: numbers }) };
}

/** Returns `{ answer }` for a valid input (a blank is null), or `{ error }`. */
export function parseInput(question, input) {
  if (question.type === 'number' && isAnswered(input)) {
    return parseNumberInput(question, input);
  }
  const error = validateAnswer(question, input);
  return error
    ? { error }
    : { answer: isAnswered(input) ? input : EMPTY_INPUT };
}
