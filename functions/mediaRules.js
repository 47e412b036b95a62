// Shared by the app, admin/ and the functions. This directory deploys alone,
// so this file imports nothing.

export const MAX_ATTACHMENT_BYTES = 20 * 1024 * 1024;

/** Keys are lower-case file extensions without the dot. */
export const MIME_TYPES_BY_EXTENSION = new Map([
  ['jpg', 'image/jpeg'],
  ['jpeg', 'image/jpeg'],
  ['png', 'image/png'],
  ['gif', 'image/gif'],
  ['webp', 'image/webp'],
  ['heic', 'image/heic'],
  ['heif', 'image/heif'],
  ['bmp', 'image/bmp'],
  ['tif', 'image/tiff'],
  ['tiff', 'image/tiff'],
  ['pdf', 'application/pdf'],
  ['csv', 'text/csv'],
  ['doc', 'application/msword'],
  ['xls', 'application/vnd.ms-excel'],
  ['ppt', 'application/vnd.ms-powerpoint'],
  [
    'docx',
    'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  ],
  ['xlsx', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
  [
    'pptx',
    'application/vnd.openxmlformats-officedocument.presentationml.presentation',
  ],
  ['odt', 'application/vnd.oasis.opendocument.text'],
  ['ods', 'application/vnd.oasis.opendocument.spreadsheet'],
  ['odp', 'application/vnd.oasis.opendocument.presentation'],
]);

export const ATTACHMENT_MIME_TYPES = [
  ...new Set(MIME_TYPES_BY_EXTENSION.values()),
];

/**
 * Replaces each UTF-16 code unit outside `[A-Za-z0-9_-]` with `!` and four
 * hexadecimal digits. Distinct ids give distinct segments, none is `.` or `..`,
 * and the result needs no further escaping in a URL or a file path.
 */
function encodeKeySegment(id) {
  return id.replace(
    /[^\w-]/g,
    character => `!${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Returns the object key of one attachment in the media store. */
export function buildRemoteKey({
  workspaceId,
  userId,
  responseId,
  questionId,
}) {
  return [workspaceId, userId, responseId, questionId]
    .map(encodeKeySegment)
    .join('/');
}
