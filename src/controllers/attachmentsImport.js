import {
  ATTACHMENT_MIME_TYPES,
  getFileExtension,
  MAX_ATTACHMENT_BYTES,
  MAX_PHOTO_EDGE_PX,
  MIN_CAPTURE_BYTES,
  resolveMimeType,
} from '../core/index.js';
import { freeBytesMeasured } from '../redux/deviceSlice.js';
import { AttachmentError } from './interviewErrors.js';

/**
 * Runs `operation`, then deletes `uri` if it is in the app's cache. A gallery
 * app can return the user's own file, which must stay.
 */
async function consumeTemporaryFile({ fileSystem }, uri, operation) {
  try {
    return await operation();
  } finally {
    if (uri.includes(`${fileSystem.cacheDirectory}/`)) {
      await Promise.allSettled([fileSystem.deletePath(uri)]);
    }
  }
}

/** Checks a temporary file and copies it into the account's directory. */
function importFile({ services, storage }, file) {
  return consumeTemporaryFile(services, file.uri, async () => {
    const mimeType = resolveMimeType(file);
    if (mimeType === null) {
      throw new AttachmentError(
        'file-type-unsupported',
        `MIME type ${file.mimeType} of "${file.fileName}" is not accepted`,
      );
    }
    const sizeBytes = await services.fileSystem.getFileSize(file.uri);
    if (sizeBytes === 0 || sizeBytes > MAX_ATTACHMENT_BYTES) {
      throw new AttachmentError(
        sizeBytes === 0 ? 'file-empty' : 'file-too-large',
        `sizeBytes is ${sizeBytes}; expected 1 to ${MAX_ATTACHMENT_BYTES}`,
      );
    }
    const relativePath = await storage.attachments.importFile(
      file.uri,
      `${services.createId()}.${getFileExtension(mimeType)}`,
    );
    return { relativePath, fileName: file.fileName, mimeType, sizeBytes };
  });
}

async function assertCaptureSpace({ dispatch, services }) {
  const freeBytes = await services.fileSystem.getFreeBytes();
  dispatch(freeBytesMeasured(freeBytes));
  if (freeBytes < MIN_CAPTURE_BYTES) {
    throw new AttachmentError(
      'storage-full',
      `freeBytes is ${freeBytes}; a photo needs ${MIN_CAPTURE_BYTES}`,
    );
  }
}

// Both functions resolve to `{ relativePath, fileName, mimeType, sizeBytes }`,
// or to null when the interviewer cancels.

/** `source` is 'camera' or 'gallery'. Re-encoding removes the metadata. */
export async function importPhoto(context, source) {
  const { services } = context;
  await assertCaptureSpace(context);
  const original = await (source === 'camera'
    ? services.photoPicker.capturePhoto()
    : services.photoPicker.pickPhoto());
  return (
    original &&
    consumeTemporaryFile(services, original.uri, async () => {
      const { uri } = await services.imageResizer.resizePhoto(
        original.uri,
        MAX_PHOTO_EDGE_PX,
      );
      const photo = { uri, fileName: 'photo.jpg', mimeType: 'image/jpeg' };
      return importFile(context, photo);
    })
  );
}

export async function importDocument(context) {
  const document = await context.services.documentPicker.pickDocument({
    mimeTypes: ATTACHMENT_MIME_TYPES,
    maxBytes: MAX_ATTACHMENT_BYTES,
  });
  return document && importFile(context, document);
}
