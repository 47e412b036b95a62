import isEqual from 'lodash-es/isEqual.js';
import {
  ApiError,
  buildResponseDocument,
  getTimestamp,
  StorageError,
} from '../core/index.js';
import { selectBackgroundCount } from '../redux/deviceSlice.js';
import { responseSaved, responseSynced } from '../redux/responsesSlice.js';
import { transferEnded, transferProgressed } from '../redux/syncSlice.js';

const REFUSAL_CODES = [
  'permission-denied',
  'invalid-argument',
  'workspace-changed',
];

/** Whether the server would refuse the same request again. */
export function isRefusal(error) {
  return REFUSAL_CODES.includes(error.code);
}

/** The steps of one attempt to upload one response. Only a background run has a `signal`. */
export class ResponseUpload {
  constructor(context, authorizer, responseId, signal) {
    this.context = context;
    this.authorizer = authorizer;
    this.responseId = responseId;
    this.signal = signal;
    this.response = null;
    this.initialBackgroundCount = null;
    /** The attachment that the attempt is working on, if any. */
    this.attachmentId = undefined;
  }

  /** Whether the app has left the foreground since the attempt began. */
  wasSuspended() {
    const backgroundCount = selectBackgroundCount(this.context.getState());
    return (
      this.response !== null && backgroundCount > this.initialBackgroundCount
    );
  }

  async begin() {
    this.initialBackgroundCount = selectBackgroundCount(
      this.context.getState(),
    );
    this.response = await this.context.storage.responses.readResponse(
      this.responseId,
    );
    if (this.response === null) {
      throw new StorageError(
        'storage-failed',
        `Response ${this.responseId} cannot be read`,
      );
    }
    await this.update({ status: 'uploading' });
  }

  /**
   * A failed write does not end the attempt: a full disk must not keep an
   * interview from the office, and a step that was not recorded is repeated.
   */
  async update(changes) {
    const { dispatch, storage } = this.context;
    this.response = { ...this.response, ...changes };
    await storage.responses
      .updateResponse(this.responseId, stored => ({ ...stored, ...changes }))
      .catch(() => {});
    dispatch(responseSaved(this.response));
  }

  async sendAttachments() {
    const pendingAttachments = this.response.attachments.filter(
      attachment => attachment.status !== 'uploaded',
    );
    for (const attachment of pendingAttachments) {
      this.attachmentId = attachment.id;
      await this.assertFileExists(attachment);
    }
    if (this.signal && pendingAttachments.length > 0) {
      // Stored first, since the system may suspend the app at the deadline.
      const backgroundMediaAt = getTimestamp(this.context.services.clock);
      await this.update({ backgroundMediaAt });
    }
    for (const attachment of pendingAttachments) {
      this.attachmentId = attachment.id;
      await this.sendAttachment(attachment);
    }
    this.attachmentId = undefined;
  }

  async assertFileExists({ relativePath }) {
    if (!(await this.context.storage.attachments.hasFile(relativePath))) {
      throw new StorageError(
        'attachment-missing',
        `Attachment file ${relativePath} does not exist`,
      );
    }
  }

  async sendAttachment({ id, questionId, relativePath, mimeType, sizeBytes }) {
    const { dispatch, services, storage } = this.context;
    const { interviewerId, workspaceId } = this.response;
    const onProgress = sentBytes =>
      dispatch(
        transferProgressed({
          attachmentId: id,
          sentBytes,
          totalBytes: sizeBytes,
        }),
      );
    try {
      onProgress(0);
      const remoteKey = await this.send(() =>
        services.mediaStore.upload(
          storage.attachments.getUri(relativePath),
          mimeType,
          this.responseId,
          questionId,
          {
            interviewerId,
            workspaceId,
            sizeBytes,
            onProgress,
            signal: this.signal,
          },
        ),
      );
      await this.updateAttachment(id, { status: 'uploaded', remoteKey });
    } catch (error) {
      await this.updateAttachment(id, { status: 'failed' });
      throw error;
    } finally {
      dispatch(transferEnded(id));
    }
  }

  updateAttachment(attachmentId, changes) {
    return this.update({
      attachments: this.response.attachments.map(attachment =>
        attachment.id === attachmentId
          ? { ...attachment, ...changes }
          : attachment,
      ),
    });
  }

  async sendDocument() {
    // The record can lack a remote key that an earlier attempt failed to store.
    await this.sendAttachments();
    const document = buildResponseDocument(this.response);
    await this.send(() =>
      this.context.services.responseApi.writeResponse(
        this.responseId,
        document,
      ),
    );
  }

  /** Whether the office has this response, from an earlier attempt or an import. */
  async isReceived() {
    const received = await this.authorizer.send(() =>
      this.context.services.responseApi.fetchResponse(this.responseId),
    );
    return (
      received?.interviewerId === this.response.interviewerId &&
      isEqual(received.answers, buildResponseDocument(this.response).answers)
    );
  }

  async markSynced() {
    const { dispatch, storage } = this.context;
    await storage.responses.saveSyncedResponse({
      ...this.response,
      status: 'synced',
      lastError: undefined,
      nextAttemptAt: undefined,
    });
    dispatch(
      responseSynced({
        responseId: this.responseId,
        counters: storage.responses.getCounters(),
      }),
    );
    await storage.attachments.deleteFiles(this.response.attachments);
  }

  async send(request) {
    const { workspaceId } = this.response;
    const cachedSession = await this.authorizer.getSession({ force: false });
    if (cachedSession.workspaceId !== workspaceId) {
      await this.authorizer.getSession({ force: true });
    }
    return this.authorizer.send(session => {
      if (this.signal?.aborted) {
        throw new ApiError('aborted', 'The background run is out of time');
      }
      if (session.workspaceId !== workspaceId) {
        throw new ApiError(
          'workspace-changed',
          `The workspaceId claim is ${session.workspaceId}, not ${workspaceId}`,
        );
      }
      return request();
    });
  }
}
