import isDate from 'lodash-es/isDate.js';
import isNumber from 'lodash-es/isNumber.js';
import isString from 'lodash-es/isString.js';
import { ApiError, countUtf8Bytes } from '../../src/core/index.js';

const MAX_DOCUMENT_BYTES = 1024 * 1024;

/** Whether `object` has no field beyond `validators`, and passes each of them. */
function matchesShape(object, validators) {
  return (
    Object.keys(object).every(key => Object.hasOwn(validators, key)) &&
    Object.entries(validators).every(([key, isValid]) => isValid(object[key]))
  );
}

const POSITION_SHAPE = {
  lat: isNumber,
  lng: isNumber,
  accuracyM: isNumber,
  takenAt: isDate,
};

const RESPONSE_SHAPE = {
  workspaceId: isString,
  surveyId: isString,
  surveyVersion: Number.isInteger,
  interviewerId: isString,
  startedAt: isDate,
  completedAt: isDate,
  answers: Array.isArray,
  path: Array.isArray,
  attachments: Array.isArray,
  gps: gps =>
    gps === undefined || (gps !== null && matchesShape(gps, POSITION_SHAPE)),
};

/** `isValidResponse` of firestore.rules. */
export function isValidResponse(document) {
  return matchesShape(document, RESPONSE_SHAPE);
}

function isStorable(value) {
  if (Array.isArray(value)) {
    return value.every(item => !Array.isArray(item) && isStorable(item));
  }
  if (typeof value === 'object' && value !== null) {
    return Object.entries(value).every(
      ([key, item]) => !/^$|^__.*__$/.test(key) && isStorable(item),
    );
  }
  return value !== undefined;
}

/** Refuses what Firestore does: `undefined`, nested arrays, reserved keys, over 1 MiB. */
export function assertStorable(document) {
  if (
    !isStorable(document) ||
    countUtf8Bytes(JSON.stringify(document)) > MAX_DOCUMENT_BYTES
  ) {
    throw new ApiError('invalid-argument', 'Firestore cannot store this data.');
  }
}
