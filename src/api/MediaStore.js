import { ApiError } from '../core/errors.js';
import { isSuccessStatus } from './firebaseReply.js';

/** Uploads attachments to the S3-compatible store through presigned URLs. */
export class MediaStore {
  constructor({ responseApi, transport }) {
    this.responseApi = responseApi;
    this.transport = transport;
  }

  /**
   * Resolves to the remote key. `interviewerId` and `workspaceId` are those of the
   * response. A target is short-lived, so each attempt asks for a new one.
   */
  async upload(localUri, mimeType, responseId, questionId, options) {
    const { interviewerId, workspaceId, sizeBytes, onProgress, signal } =
      options;
    const { url, remoteKey } = await this.responseApi.createUploadTarget(
      {
        workspaceId,
        userId: interviewerId,
        responseId,
        questionId,
        mimeType,
        sizeBytes,
      },
      { signal },
    );
    const { status } = await this.transport({
      method: 'PUT',
      url,
      headers: { 'Content-Type': mimeType },
      body: { uri: localUri },
      bodyBytes: sizeBytes,
      onUploadProgress: onProgress,
      signal,
    });
    if (!isSuccessStatus(status)) {
      throw new ApiError(
        'upload-failed',
        `The media store answered HTTP ${status}.`,
      );
    }
    return remoteKey;
  }
}
