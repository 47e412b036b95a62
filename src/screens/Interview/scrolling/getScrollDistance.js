/**
 * The least distance to scroll (positive is down) that brings `target` into
 * `viewport`. Both are `{ top, bottom }`. Of a target that does not fit, the
 * top is shown.
 */
export function getScrollDistance(target, viewport) {
  const topDistance = target.top - viewport.top;
  const bottomDistance = target.bottom - viewport.bottom;
  return Math.min(topDistance, Math.max(0, bottomDistance));
}
