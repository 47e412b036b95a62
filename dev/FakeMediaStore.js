import { ApiError } from '../src/core/errors.js';

/** Settles as `runOperation()` does, unless `signal` aborts first. */
function runUntilAborted(runOperation, signal) {
  return new Promise((resolve, reject) => {
    const handleAbort = () =>
      reject(new ApiError('aborted', 'The upload was aborted.'));
    if (signal?.aborted) {
      handleAbort();
      return;
    }
    signal?.addEventListener('abort', handleAbort);
    runOperation()
      .finally(() => signal?.removeEventListener('abort', handleAbort))
      .then(resolve, reject);
  });
}

/** A MediaStore that records its uploads in memory. */
export class FakeMediaStore {
  /** `{ localUri, mimeType, sizeBytes }` by remote key. */
  files = new Map();

  /**
   * Replace this to fail or delay an upload. It receives
   * `{ responseId, questionId, sizeBytes, onProgress, signal }`.
   */
  beforeUpload = () => {};

  async upload(localUri, mimeType, responseId, questionId, options = {}) {
    const { sizeBytes, onProgress = () => {}, signal } = options;
    const upload = { responseId, questionId, sizeBytes, onProgress, signal };
    await runUntilAborted(async () => this.beforeUpload(upload), signal);
    onProgress(sizeBytes);
    const remoteKey = `fake/${responseId}/${questionId}`;
    this.files.set(remoteKey, { localUri, mimeType, sizeBytes });
    return remoteKey;
  }
}
