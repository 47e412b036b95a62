/** Returns the current time of `clock` as an ISO string. */
export function getTimestamp(clock) {
  return new Date(clock.now()).toISOString();
}
