import { readFile, writeFile } from 'node:fs/promises';
import {
  presignDownload,
  presignUpload,
  readMediaStoreSettings,
} from '../functions/presign.js';
import { AdminError } from './AdminError.js';

const TRANSFER_TIMEOUT_MS = 10 * 60 * 1000;

async function sendRequest(url, request) {
  const reply = await fetch(url, {
    ...request,
    signal: AbortSignal.timeout(TRANSFER_TIMEOUT_MS),
  }).catch(error => {
    throw new AdminError(
      `The media store is unreachable: ${(error.cause ?? error).message}.`,
    );
  });
  if (!reply.ok) {
    await reply.body?.cancel();
    throw new AdminError(`The media store answered HTTP ${reply.status}.`);
  }
  return reply;
}

/** Returns a client of the S3-compatible store that the MEDIA_* variables in `environment` name. */
export function openMediaBucket(environment) {
  let settings;
  try {
    settings = readMediaStoreSettings(environment);
  } catch (error) {
    throw new AdminError(error.message);
  }
  return {
    async downloadFile(remoteKey, path) {
      const reply = await sendRequest(
        await presignDownload(settings, remoteKey),
      );
      await writeFile(path, reply.body);
    },
    /** `attachment` has `remoteKey`, `mimeType` and `sizeBytes`. */
    async uploadFile(attachment, path) {
      await sendRequest(await presignUpload(settings, attachment), {
        method: 'PUT',
        headers: { 'Content-Type': attachment.mimeType },
        body: await readFile(path),
      });
    },
  };
}
