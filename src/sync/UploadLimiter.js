import pLimit from 'p-limit';
import { ApiError, isConnectionError } from '../core/errors.js';

/** This many connection failures in a row mean that the network is failing. */
const MAX_CONSECUTIVE_FAILURES = 3;

/** Runs upload steps in order with bounded concurrency, and adapts to failures. */
export class UploadLimiter {
  constructor(concurrency) {
    this.limit = pLimit(concurrency);
    this.consecutiveFailureCount = 0;
  }

  resetFailureCount() {
    this.consecutiveFailureCount = 0;
  }

  /** Rejects with the code `aborted`, without calling `step`, once the network is failing. */
  runStep(step) {
    if (this.limit.activeCount + this.limit.pendingCount === 0) {
      this.resetFailureCount();
    }
    return this.limit(async () => {
      if (this.consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES) {
        throw new ApiError('aborted', 'The network is failing');
      }
      try {
        await step();
        this.resetFailureCount();
      } catch (error) {
        this.recordFailure(error);
        throw error;
      }
    });
  }

  recordFailure(error) {
    if (error.code === 'timeout') {
      this.limit.concurrency = Math.ceil(this.limit.concurrency / 2);
    }
    if (isConnectionError(error)) {
      this.consecutiveFailureCount += 1;
    }
  }
}
