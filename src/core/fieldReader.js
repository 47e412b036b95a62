import { isCalendarDate } from './calendarDate.js';
import { isValidDocumentId } from './ids.js';

export function isRecord(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isNonBlankString(value) {
  return typeof value === 'string' && value.trim() !== '';
}

export const FIELD_TYPES = {
  string: { test: value => typeof value === 'string', expected: 'a string' },
  label: { test: isNonBlankString, expected: 'a non-blank string' },
  boolean: {
    test: value => typeof value === 'boolean',
    expected: 'true or false',
  },
  number: { test: Number.isFinite, expected: 'a finite number' },
  integer: { test: Number.isSafeInteger, expected: 'an integer' },
  positiveInteger: {
    test: value => Number.isSafeInteger(value) && value > 0,
    expected: 'a positive integer',
  },
  date: { test: isCalendarDate, expected: 'a date as YYYY-MM-DD' },
  documentId: {
    test: isValidDocumentId,
    expected: 'a Firestore document id (no slash, not __x__)',
  },
  status: {
    test: value => value === 'active' || value === 'closed',
    expected: '"active" or "closed"',
  },
  records: {
    test: value => Array.isArray(value) && value.every(isRecord),
    expected: 'an array of objects',
  },
};

/**
 * Returns `readField(field, fieldType, defaultValue)` for `record`. A missing
 * or null field takes `defaultValue`; without one, the field is required. An
 * invalid field calls `onInvalid({ field, expected })` and takes the default.
 */
export function createFieldReader(record, onInvalid) {
  return (field, { test, expected }, defaultValue) => {
    const value = record[field] ?? null;
    if (value === null && defaultValue !== undefined) {
      return defaultValue;
    }
    if (!test(value)) {
      onInvalid({ field, expected });
      return defaultValue;
    }
    return value;
  };
}
