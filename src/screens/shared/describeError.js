/** Returns the cause of a failed request or upload in the interviewer's words. */
export function describeError(t, error) {
  return t([`common.causes.${error.code}`, 'common.causes.unknown']);
}
