import { isAnswered, isOtherSelected } from './answers.js';
import { isCalendarDate } from './calendarDate.js';
import { isNonBlankString, isRecord } from './fieldReader.js';
import { countCharacters } from './textLength.js';

const MAX_OTHER_TEXT_LENGTH = 1000;

export function createAnswerError(code, params = {}) {
  return { code, params };
}

function areOptionIds(question, values) {
  const optionIds = new Set(question.options.map(({ id }) => id));
  return values.every(value => optionIds.has(value));
}

function isOptionList(question, value) {
  return (
    Array.isArray(value) &&
    new Set(value).size === value.length &&
    areOptionIds(question, value)
  );
}

function isMatrixValue(question, value) {
  const rowKeys = new Set(Object.keys(question.rows));
  return (
    isRecord(value) &&
    Object.keys(value).every(key => rowKeys.has(key)) &&
    areOptionIds(question, Object.values(value))
  );
}

function isString(question, value) {
  return typeof value === 'string';
}

function checkLength(text, maxLength, code) {
  const length = countCharacters(text);
  return length > maxLength
    ? createAnswerError(code, { maxLength, length })
    : null;
}

function checkOtherText(question, { value, otherText }) {
  if (!isOtherSelected(question, value)) {
    return null;
  }
  return isNonBlankString(otherText)
    ? checkLength(otherText, MAX_OTHER_TEXT_LENGTH, 'otherTextTooLong')
    : createAnswerError('otherTextRequired');
}

/** Limits are inclusive; a null limit is no limit. */
function checkLimits(value, min, max, [belowCode, aboveCode]) {
  if (min !== null && value < min) {
    return createAnswerError(belowCode, { min });
  }
  if (max !== null && value > max) {
    return createAnswerError(aboveCode, { max });
  }
  return null;
}

function checkNumber(value, isInteger, min, max) {
  return isInteger && !Number.isInteger(value)
    ? createAnswerError('numberNotInteger')
    : checkLimits(value, min, max, ['numberTooSmall', 'numberTooLarge']);
}

function checkMatrixRows(question, value) {
  const rowIndexes = [...question.rows.keys()].filter(index => !value[index]);
  return question.required && rowIndexes.length > 0
    ? createAnswerError('matrixIncomplete', {
        rowIndexes,
        count: rowIndexes.length,
      })
    : null;
}

/** For each type: the shape of its value, and the check of a shaped answer. */
const VALIDATORS = {
  single: {
    hasShape: (question, value) => areOptionIds(question, [value]),
    check: checkOtherText,
  },
  multi: { hasShape: isOptionList, check: checkOtherText },
  scale: {
    hasShape: (question, value) => Number.isFinite(value),
    check: ({ scaleMin, scaleMax }, { value }) =>
      checkNumber(value, true, scaleMin, scaleMax),
  },
  matrix: {
    hasShape: isMatrixValue,
    check: (question, { value }) => checkMatrixRows(question, value),
  },
  ranking: {
    hasShape: isOptionList,
    check: ({ options }, { value }) =>
      value.length < options.length
        ? createAnswerError('rankingIncomplete')
        : null,
  },
  date: {
    hasShape: (question, value) => isCalendarDate(value),
    check: ({ dateMin, dateMax }, { value }) =>
      checkLimits(value, dateMin, dateMax, ['dateTooEarly', 'dateTooLate']),
  },
  number: {
    hasShape: (question, value) => Number.isFinite(value),
    check: ({ isInteger, numberMin, numberMax }, { value }) =>
      checkNumber(value, isInteger, numberMin, numberMax),
  },
  text: {
    hasShape: isString,
    check: ({ maxLength }, { value }) =>
      checkLength(value, maxLength, 'textTooLong'),
  },
  photo: { hasShape: isString, check: () => null },
  file: { hasShape: isString, check: () => null },
  cascade: {
    hasShape: (question, value) =>
      Array.isArray(value) && value.every(isNonBlankString),
    check: (question, { isLeaf }) =>
      isLeaf === false ? createAnswerError('cascadeIncomplete') : null,
  },
};

/** Returns null, or `{ code, params }` for the UI to translate. */
export function validateAnswer(question, answer) {
  if (!isAnswered(answer)) {
    if (question.type === 'matrix') {
      return checkMatrixRows(question, {});
    }
    return question.required ? createAnswerError('required') : null;
  }
  const { hasShape, check } = VALIDATORS[question.type];
  return hasShape(question, answer.value)
    ? check(question, answer)
    : createAnswerError('invalidAnswer');
}
