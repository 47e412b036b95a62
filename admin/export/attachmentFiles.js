import { mkdir, rename, rm, stat } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { buildRemoteKey, getFileExtension } from '../../src/core/index.js';
import { AdminError } from '../AdminError.js';

const MAX_NAME_PART_LENGTH = 60;

/** The index keeps names distinct after sanitizing, and on case-insensitive file systems. */
function buildFileName(responseId, { questionId, mimeType }, index) {
  const sanitizeId = id =>
    String(id)
      .replace(/[^\w-]/g, '_')
      .slice(0, MAX_NAME_PART_LENGTH);
  const extension = getFileExtension(mimeType) ?? 'bin';
  return `${sanitizeId(responseId)}_${index + 1}_${sanitizeId(
    questionId,
  )}.${extension}`;
}

/**
 * Downloads the attachment at `index` of `response` into `directory`, unless an
 * earlier export did. Returns its path relative to the directory's parent.
 */
export async function downloadAttachment(
  mediaBucket,
  directory,
  response,
  index,
) {
  const attachment = response.attachments[index];
  // The phone writes `remoteKey`, and the office's keys can read every workspace's objects.
  const expectedKey = buildRemoteKey({
    workspaceId: response.workspaceId,
    userId: response.interviewerId,
    responseId: response.id,
    questionId: attachment.questionId,
  });
  if (attachment.remoteKey !== expectedKey) {
    throw new AdminError(
      `remoteKey "${attachment.remoteKey}" is not this response's key in the media store.`,
    );
  }

  const fileName = buildFileName(response.id, attachment, index);
  const filePath = path.join(directory, fileName);
  if (!existsSync(filePath)) {
    const partialPath = `${filePath}.partial`;
    await mkdir(directory, { recursive: true });
    try {
      await mediaBucket.downloadFile(expectedKey, partialPath);
      const { size } = await stat(partialPath);
      if (size !== attachment.sizeBytes) {
        throw new AdminError(
          `The file has ${size} bytes; expected ${attachment.sizeBytes}.`,
        );
      }
      await rename(partialPath, filePath);
    } finally {
      await rm(partialPath, { force: true });
    }
  }
  return `${path.basename(directory)}/${fileName}`;
}
