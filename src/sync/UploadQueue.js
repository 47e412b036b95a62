import { getRemainingBackoffMs, getRetryDelayMs } from '../core/backoff.js';
import {
  selectHeldIds,
  selectQueuedResponses,
  selectUnsyncedSummary,
} from '../redux/responsesSlice.js';
import { UploadRun } from './UploadRun.js';

/** A file that outlasts one background run would waste data in each of them. */
const BACKGROUND_MEDIA_INTERVAL_MS = 6 * 60 * 60 * 1000;

const isRefused = summary =>
  summary.status === 'failed' && summary.lastError.isPermanent;

/** Decides which finished responses upload when, and starts each of them once. */
export class UploadQueue {
  /** `onRetryDue(responseId)` is called when a response's backoff has passed. */
  constructor(context, authorizer, onRetryDue) {
    this.context = context;
    this.authorizer = authorizer;
    this.onRetryDue = onRetryDue;
    this.run = null;
    /** The attempt in progress, by response id. */
    this.attempts = new Map();
    /** The function that cancels the retry timer, by response id. */
    this.retryTimers = new Map();
  }

  /**
   * Starts an attempt for each response that is due, in the current run if
   * there is one, and waits for those and the attempts in progress.
   * Returns whether any response synced.
   */
  async uploadDueResponses({ ignoreBackoff, isDocumentsOnly, signal }) {
    if (ignoreBackoff) {
      this.run?.resetFailureCount();
    }
    const attempts = [];
    for (const summary of selectQueuedResponses(this.context.getState())) {
      if (
        summary.hasPendingAttachments &&
        (isDocumentsOnly || (signal && this.hasRecentBackgroundMedia(summary)))
      ) {
        continue;
      }
      if (ignoreBackoff || this.getBackoffMs(summary) === 0) {
        attempts.push(this.uploadResponse(summary.id, signal));
      } else {
        this.scheduleRetry(summary.id);
      }
    }
    return (await Promise.all(attempts)).includes(true);
  }

  /** Ignores the backoff. Returns whether the response synced. */
  async uploadResponse(responseId, signal) {
    if (this.attempts.has(responseId)) {
      return this.attempts.get(responseId);
    }
    const summary = this.getWaitingSummary(responseId);
    if (!summary) {
      return false;
    }
    this.cancelRetry(responseId);
    this.run ??= new UploadRun(this.context, this.authorizer);
    const attempt = this.run.uploadResponse(summary, signal).finally(() => {
      this.attempts.delete(responseId);
      if (this.attempts.size === 0) {
        this.run = null;
      }
      this.scheduleRetry(responseId);
    });
    this.attempts.set(responseId, attempt);
    return attempt;
  }

  cancelRetries() {
    for (const responseId of this.retryTimers.keys()) {
      this.cancelRetry(responseId);
    }
  }

  /** Returns the summary of a response that an attempt may take, or null. */
  getWaitingSummary(responseId) {
    const state = this.context.getState();
    const summary = selectUnsyncedSummary(state, responseId);
    const isWaiting =
      (summary?.status === 'completed' || summary?.status === 'failed') &&
      !isRefused(summary) &&
      !selectHeldIds(state).includes(responseId);
    return isWaiting ? summary : null;
  }

  hasRecentBackgroundMedia({ backgroundMediaAt }) {
    const ageMs =
      this.context.services.clock.now() - Date.parse(backgroundMediaAt);
    return Math.abs(ageMs) < BACKGROUND_MEDIA_INTERVAL_MS;
  }

  getBackoffMs(summary) {
    return summary.status === 'failed'
      ? getRemainingBackoffMs(summary, this.context.services.clock.now())
      : 0;
  }

  /**
   * The timer decides when the backoff ends, so a change of the wall clock
   * cannot extend it. A response that the run did not reach gets the shortest.
   */
  scheduleRetry(responseId) {
    const summary = this.getWaitingSummary(responseId);
    if (
      !summary ||
      this.authorizer.isStopped ||
      this.retryTimers.has(responseId)
    ) {
      return;
    }
    const cancelTimer = this.context.services.clock.setTimeout(() => {
      this.retryTimers.delete(responseId);
      this.onRetryDue(responseId);
    }, this.getBackoffMs(summary) || getRetryDelayMs(1));
    this.retryTimers.set(responseId, cancelTimer);
  }

  cancelRetry(responseId) {
    this.retryTimers.get(responseId)?.();
    this.retryTimers.delete(responseId);
  }
}
