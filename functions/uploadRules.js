// The checks of an upload request that need no I/O.
import {
  ATTACHMENT_MIME_TYPES,
  buildRemoteKey,
  MAX_ATTACHMENT_BYTES,
} from './mediaRules.js';

/** The limit of S3 on an object key. */
const MAX_REMOTE_KEY_LENGTH = 1024;

function findInvalidArgument(upload) {
  const { responseId, questionId, mimeType, sizeBytes } = upload;
  if (typeof responseId !== 'string' || !/^[a-z\d][\w-]*$/i.test(responseId)) {
    return 'responseId must consist of letters, digits, "_" and "-".';
  }
  if (typeof questionId !== 'string' || questionId === '') {
    return 'questionId must be a non-empty string.';
  }
  if (!ATTACHMENT_MIME_TYPES.includes(mimeType)) {
    return `mimeType ${JSON.stringify(mimeType)} is not accepted.`;
  }
  if (
    !Number.isInteger(sizeBytes) ||
    sizeBytes < 0 ||
    sizeBytes > MAX_ATTACHMENT_BYTES
  ) {
    return `sizeBytes must be an integer from 0 to ${MAX_ATTACHMENT_BYTES}.`;
  }
  if (buildRemoteKey(upload).length > MAX_REMOTE_KEY_LENGTH) {
    return `The remote key exceeds ${MAX_REMOTE_KEY_LENGTH} characters.`;
  }
  return null;
}

/**
 * Returns `{ code, message }` if `caller` may not make `upload`, or null.
 * `upload.userId` and `upload.workspaceId` name the owner of the response.
 */
export function findUploadRefusal(caller, upload) {
  if (
    !caller.workspaceId ||
    caller.workspaceId !== upload.workspaceId ||
    caller.userId !== upload.userId
  ) {
    return {
      code: 'permission-denied',
      message: "userId and workspaceId must match the caller's token.",
    };
  }
  const message = findInvalidArgument(upload);
  return message && { code: 'invalid-argument', message };
}
