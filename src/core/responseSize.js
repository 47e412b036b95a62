import { MAX_ID_BYTES } from './ids.js';
import { exceedsUtf8Bytes } from './textLength.js';

/** Below Firestore's 1 MiB, with room in the draft for unconfirmed input. */
const MAX_RESPONSE_BYTES = 900_000;

/** Well below the 2 MB that Android can read back from one stored value. */
const MAX_DRAFT_BYTES = 990_000;

/** What Finish and upload add: a path entry, field names and a remote key. */
const ANSWER_OVERHEAD_BYTES = MAX_ID_BYTES + 64;
const ATTACHMENT_OVERHEAD_BYTES = 1024;

function isLargerThan(value, maxBytes) {
  return exceedsUtf8Bytes(JSON.stringify(value), maxBytes);
}

/** Whether the confirmed answers could exceed a Firestore document's size. */
export function isResponseTooLarge({ answers, attachments }) {
  const overheadBytes =
    Object.keys(answers).length * ANSWER_OVERHEAD_BYTES +
    attachments.length * ATTACHMENT_OVERHEAD_BYTES;
  return isLargerThan(answers, MAX_RESPONSE_BYTES - overheadBytes);
}

/** Measures the answers, which are within their own limit, only if needed. */
export function isDraftTooLarge(draft) {
  const draftWithoutAnswers = { ...draft, answers: null };
  return (
    isLargerThan(draftWithoutAnswers, MAX_DRAFT_BYTES - MAX_RESPONSE_BYTES) &&
    isLargerThan(draft, MAX_DRAFT_BYTES)
  );
}
