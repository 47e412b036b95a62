import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { buildRemoteKey } from './mediaRules.js';
import { presignUpload, readMediaStoreSettings } from './presign.js';
import { findUploadRefusal } from './uploadRules.js';

/** Handles a callable request. Returns `{ url, remoteKey }` for one PUT. */
export async function issueUploadTarget({ auth, data }) {
  if (!auth) {
    throw new HttpsError('unauthenticated', 'The request has no ID token.');
  }
  const caller = { userId: auth.uid, workspaceId: auth.token.workspaceId };
  const refusal = findUploadRefusal(caller, data ?? {});
  if (refusal) {
    throw new HttpsError(refusal.code, refusal.message);
  }

  const { responseId, mimeType, sizeBytes } = data;
  const response = await getFirestore().doc(`responses/${responseId}`).get();
  if (response.exists) {
    throw new HttpsError(
      'already-exists',
      `Response ${responseId} exists, so its attachments are final.`,
    );
  }

  const remoteKey = buildRemoteKey(data);
  const url = await presignUpload(readMediaStoreSettings(process.env), {
    remoteKey,
    mimeType,
    sizeBytes,
  });
  return { url, remoteKey };
}
