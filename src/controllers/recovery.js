import { getTimestamp } from '../core/getTimestamp.js';
import {
  RECOVERY_FORMAT,
  RECOVERY_FORMAT_VERSION,
} from '../core/recoveryFormat.js';
import { createAccountThunk } from '../redux/createAccountThunk.js';

const FILE_CHUNK_BYTES = 384 * 1024;

/** Android's share sheet can reach the cache, but not the documents directory. */
const getExportDirectory = fileSystem =>
  `${fileSystem.cacheDirectory}/recovery`;

async function writeAttachment(context, appendLine, responseId, attachment) {
  const { services, storage } = context;
  const { id: attachmentId, relativePath, sizeBytes } = attachment;
  if (!(await storage.attachments.hasFile(relativePath))) {
    await appendLine({ type: 'missingFile', responseId, attachmentId });
    return;
  }
  const path = storage.attachments.getPath(relativePath);
  for (let offset = 0; offset < sizeBytes; offset += FILE_CHUNK_BYTES) {
    const length = Math.min(FILE_CHUNK_BYTES, sizeBytes - offset);
    const base64 = await services.fileSystem.readBase64(path, {
      offset,
      length,
    });
    await appendLine({
      type: 'fileChunk',
      responseId,
      attachmentId,
      offset,
      base64,
    });
  }
}

async function writeRecoveryFile(context, path, exportedAt) {
  const { services, session, storage } = context;
  const appendLine = line =>
    services.fileSystem.appendText(path, `${JSON.stringify(line)}\n`);
  let responseCount = 0;

  await appendLine({
    type: 'header',
    format: RECOVERY_FORMAT,
    formatVersion: RECOVERY_FORMAT_VERSION,
    exportedAt,
    ...session,
  });
  await storage.responses.scanUnsyncedRecords(
    async ({ key, text, response }) => {
      if (response === null) {
        await appendLine({ type: 'unreadableRecord', key, text });
        return;
      }
      responseCount += 1;
      // The interviewer is told that the note never leaves the phone.
      await appendLine({
        type: 'response',
        response: { ...response, note: undefined },
      });
      for (const attachment of response.attachments) {
        await writeAttachment(context, appendLine, response.id, attachment);
      }
    },
  );
  await appendLine({ type: 'end', responseCount });
}

/** Writes the drafts, the unsynced responses and their files, and shares them. */
export const exportRecoveryFile = createAccountThunk(
  async (context, { title }) => {
    const { clock, fileSystem, shareSheet } = context.services;
    const exportedAt = getTimestamp(clock);
    const fileName = `doorstep-${exportedAt.replace(/[:.]/g, '-')}.ndjson`;
    const path = `${getExportDirectory(fileSystem)}/${fileName}`;
    await fileSystem.deletePath(getExportDirectory(fileSystem));
    try {
      await writeRecoveryFile(context, path, exportedAt);
    } catch (error) {
      await fileSystem.deletePath(path);
      throw error;
    }
    await shareSheet.shareFile(path, {
      mimeType: 'application/x-ndjson',
      title,
    });
  },
);

/** The app that receives an export may still be reading it, so this waits for a restart. */
export const deleteRecoveryFiles =
  () =>
  (dispatch, getState, { fileSystem }) =>
    fileSystem.deletePath(getExportDirectory(fileSystem));
