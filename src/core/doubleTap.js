export const DOUBLE_TAP_WINDOW_MS = 400;

/** `previousTapAtMs` may be null. A clock that moved back blocks no tap. */
export function isDoubleTap(previousTapAtMs, nowMs) {
  return (
    previousTapAtMs !== null &&
    nowMs >= previousTapAtMs &&
    nowMs - previousTapAtMs < DOUBLE_TAP_WINDOW_MS
  );
}
