import { AdminError } from './AdminError.js';

const DOCUMENT_ID = /^[A-Za-z0-9][\w.-]{0,99}$/;

/** Refuses an id that is not safe as a Firestore path segment and as a file name. */
export function assertDocumentId(id, description) {
  if (typeof id !== 'string' || !DOCUMENT_ID.test(id)) {
    throw new AdminError(
      `${description} ${JSON.stringify(id) ?? '(missing)'} is invalid: ` +
        'use 1 to 100 letters, digits, ".", "-" or "_", starting with a letter or digit.',
    );
  }
}
