import { doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';
import { ApiError } from '../core/errors.js';
import { toApiError } from './firebaseErrors.js';
import { parseFirebaseReply } from './firebaseReply.js';
import { readDocument } from './readDocument.js';

function toResponseDocument(data) {
  const { startedAt, completedAt, gps } = data;
  const document = {
    ...data,
    startedAt: startedAt.toDate(),
    completedAt: completedAt.toDate(),
    ...(gps && { gps: { ...gps, takenAt: gps.takenAt.toDate() } }),
  };
  delete document.receivedAt;
  return document;
}

export function createResponseApi(client, { functionsUrl, transport }) {
  /**
   * Follows the protocol of callable functions. `firebase/functions` cannot be
   * aborted, and would add a package for one request.
   */
  async function callFunction(name, data, { idToken, signal }) {
    const url = `${functionsUrl}/${name}`;
    const reply = await transport({
      method: 'POST',
      url,
      headers: {
        Authorization: `Bearer ${idToken}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify({ data }),
      signal,
    });
    const { result, error } = parseFirebaseReply(url, reply);
    if (error) {
      const code = error.status.toLowerCase().replace(/_/g, '-');
      throw toApiError({ code, message: error.message });
    }
    return result;
  }

  return {
    writeResponse(responseId, document) {
      return client.runAsUser(firestore =>
        setDoc(doc(firestore, 'responses', responseId), {
          ...document,
          receivedAt: serverTimestamp(),
        }),
      );
    },

    /** Returns the document as it was written, or null. */
    fetchResponse(responseId) {
      return client.runAsUser(async firestore => {
        const data = await readDocument(
          doc(firestore, 'responses', responseId),
        );
        return data && toResponseDocument(data);
      });
    },

    /**
     * `upload` is `{ workspaceId, userId, responseId, questionId, mimeType,
     * sizeBytes }`. Returns `{ url, remoteKey }` for one PUT.
     */
    createUploadTarget(upload, { signal } = {}) {
      return client.runAsUser(async (_, user) => {
        const target = await callFunction('createUploadTarget', upload, {
          idToken: await user.getIdToken(),
          signal,
        });
        if (
          functionsUrl.startsWith('https:') &&
          !target.url.startsWith('https:')
        ) {
          throw new ApiError('upload-failed', 'The upload URL is not HTTPS.');
        }
        return target;
      });
    },
  };
}
