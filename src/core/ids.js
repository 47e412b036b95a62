import { countUtf8Bytes } from './textLength.js';

export const MAX_ID_BYTES = 128;

/** Firestore reserves `__x__` names, and `__proto__` is unsafe as a key. */
const RESERVED_ID = /^__.*__$/s;

export function isValidId(id) {
  return (
    typeof id === 'string' &&
    id.trim() !== '' &&
    countUtf8Bytes(id) <= MAX_ID_BYTES &&
    !RESERVED_ID.test(id)
  );
}

/** Whether `id` can also be one segment of a Firestore path. */
export function isValidDocumentId(id) {
  return isValidId(id) && !id.includes('/') && id !== '.' && id !== '..';
}
