import { getRetryDelayMs } from '../core/backoff.js';
import { ApiError, isConnectionError, serializeError } from '../core/errors.js';
import { selectIsOnline } from '../redux/deviceSlice.js';
import { responseFailed } from '../redux/responsesSlice.js';
import { isInterruption } from './Authorizer.js';
import { ResponseUpload, isRefusal } from './ResponseUpload.js';
import { UploadLimiter } from './UploadLimiter.js';

const DOCUMENT_CONCURRENCY = 8;
const ATTACHMENT_CONCURRENCY = 2;

/** One run of the upload queue. Documents never wait for other responses' media. */
export class UploadRun {
  constructor(context, authorizer) {
    this.context = context;
    this.authorizer = authorizer;
    this.documentLimiter = new UploadLimiter(DOCUMENT_CONCURRENCY);
    this.attachmentLimiter = new UploadLimiter(ATTACHMENT_CONCURRENCY);
  }

  /** Lets a run that gave up on the network start uploads again. */
  resetFailureCount() {
    this.documentLimiter.resetFailureCount();
    this.attachmentLimiter.resetFailureCount();
  }

  /** Makes one attempt, records its outcome, and returns whether it synced. */
  async uploadResponse(summary, signal) {
    const { context, authorizer } = this;
    const upload = new ResponseUpload(context, authorizer, summary.id, signal);
    try {
      await this.sendResponse(upload, summary);
      await upload.markSynced();
      return true;
    } catch (error) {
      await this.recordFailure(upload, summary, error);
      return false;
    }
  }

  async sendResponse(upload, summary) {
    try {
      if (summary.hasPendingAttachments) {
        await this.runStep(this.attachmentLimiter, upload, () =>
          upload.sendAttachments(),
        );
      }
      await this.runStep(this.documentLimiter, upload, () =>
        upload.sendDocument(),
      );
    } catch (error) {
      if (!isRefusal(error) || !(await upload.isReceived())) {
        throw error;
      }
    }
  }

  runStep(limiter, upload, step) {
    return limiter.runStep(async () => {
      if (this.isInterrupted(upload)) {
        throw new ApiError('aborted', 'The phone is offline or out of time');
      }
      if (upload.response === null) {
        await upload.begin();
      }
      await step();
    });
  }

  isInterrupted(upload) {
    return upload.signal?.aborted || !selectIsOnline(this.context.getState());
  }

  async recordFailure(upload, summary, error) {
    const { dispatch, services } = this.context;
    // iOS cuts the connections of a suspended app.
    const isCutBySuspension = isConnectionError(error) && upload.wasSuspended();
    if (
      isInterruption(error) ||
      isCutBySuspension ||
      this.isInterrupted(upload)
    ) {
      if (upload.response !== null) {
        await upload.update({ status: 'completed', nextAttemptAt: undefined });
      }
      return;
    }
    const attempts = summary.attempts + 1;
    const isPermanent = isRefusal(error);
    const nextAttemptMs = services.clock.now() + getRetryDelayMs(attempts);
    const failure = {
      status: 'failed',
      attempts,
      lastError: {
        ...serializeError(error),
        isPermanent,
        attachmentId: upload.attachmentId,
      },
      nextAttemptAt: isPermanent
        ? undefined
        : new Date(nextAttemptMs).toISOString(),
    };
    if (upload.response === null) {
      dispatch(responseFailed({ ...summary, ...failure }));
    } else {
      await upload.update(failure);
    }
  }
}
