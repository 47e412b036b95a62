export const DOUBLE_TAP_WINDOW_MS = 400;
/** Finish appears under the finger that pressed Continue, and cannot be undone. */
export const FINISH_TAP_WINDOW_MS = 800;

/** `previousTapAtMs` may be null. A clock that moved back blocks no tap. */
export function isDoubleTap(
  previousTapAtMs,
  nowMs,
  windowMs = DOUBLE_TAP_WINDOW_MS,
) {
  return (
    previousTapAtMs !== null &&
    nowMs >= previousTapAtMs &&
    nowMs - previousTapAtMs < windowMs
  );
}
