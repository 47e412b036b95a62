const RETRY_DELAYS_MS = [30_000, 120_000, 600_000, 1_800_000];

/** Returns the backoff after `attemptCount` failures (1 or more). */
export function getRetryDelayMs(attemptCount) {
  return RETRY_DELAYS_MS[Math.min(attemptCount, RETRY_DELAYS_MS.length) - 1];
}

/**
 * Returns the time left until a failed response's next attempt. A wait longer
 * than its backoff means that the clock moved back, so the attempt is due.
 */
export function getRemainingBackoffMs({ attempts, nextAttemptAt }, nowMs) {
  const remainingMs = Date.parse(nextAttemptAt) - nowMs;
  return remainingMs > 0 && remainingMs <= getRetryDelayMs(attempts)
    ? remainingMs
    : 0;
}
