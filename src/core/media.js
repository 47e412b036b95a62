import {
  ATTACHMENT_MIME_TYPES,
  MIME_TYPES_BY_EXTENSION,
} from '../../functions/mediaRules.js';

export {
  ATTACHMENT_MIME_TYPES,
  buildRemoteKey,
  MAX_ATTACHMENT_BYTES,
  MIME_TYPES_BY_EXTENSION,
} from '../../functions/mediaRules.js';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const LOW_STORAGE_BYTES = 200 * BYTES_PER_MEGABYTE;
export const MIN_CAPTURE_BYTES = 50 * BYTES_PER_MEGABYTE;
export const MAX_PHOTO_EDGE_PX = 2048;

/**
 * Returns a picked file's accepted MIME type, or null. Document providers
 * often give no type or a non-standard one; the extension then decides.
 */
export function resolveMimeType({ fileName, mimeType }) {
  if (ATTACHMENT_MIME_TYPES.includes(mimeType)) {
    return mimeType;
  }
  const extension = fileName.match(/\.([^.]+)$/)?.[1].toLowerCase();
  return MIME_TYPES_BY_EXTENSION.get(extension) ?? null;
}

/** Returns the usual extension, without the dot, of an accepted MIME type. */
export function getFileExtension(mimeType) {
  return [...MIME_TYPES_BY_EXTENSION.keys()].find(
    extension => MIME_TYPES_BY_EXTENSION.get(extension) === mimeType,
  );
}
