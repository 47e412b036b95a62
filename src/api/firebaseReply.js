import { ApiError } from '../core/errors.js';
import { parseJson } from '../core/parseJson.js';

const TRANSIENT_STATUSES = [404, 408, 429];

/** The only replies to a token refresh that mean that the session has ended. */
const SESSION_REFUSALS =
  /^(TOKEN_EXPIRED|USER_DISABLED|USER_NOT_FOUND|INVALID_REFRESH_TOKEN)\b/;

export function isSuccessStatus(status) {
  return status >= 200 && status < 300;
}

/** A query is answered with an array, which can hold an error after results. */
function findError(body) {
  return Array.isArray(body)
    ? body.find(entry => entry?.error)?.error
    : body?.error;
}

function isCompleteResult(path, body) {
  if (typeof body !== 'object' || body === null || findError(body)) {
    return false;
  }
  return !path.endsWith(':commit') || 'commitTime' in body;
}

function isDefiniteRefusal(path, status, body) {
  const error = findError(body);
  if (!error?.message || status >= 500 || TRANSIENT_STATUSES.includes(status)) {
    return false;
  }
  if (path.endsWith('/token')) {
    return SESSION_REFUSALS.test(error.message);
  }
  // Auth looks its user up at cold start, and drops it on any refusal. That
  // includes an expired ID token that a wrong clock made it take for valid.
  return !path.endsWith('/accounts:lookup');
}

/**
 * Returns the JSON body of a complete result or a definite refusal. Any other
 * reply (a server fault, a quota error, a captive portal's page) throws
 * `network`, so that it is never taken for success and never ends a session.
 */
export function parseFirebaseReply(url, { status, text }) {
  const [path] = url.split('?');
  const body = parseJson(text);
  const isUsable = isSuccessStatus(status)
    ? isCompleteResult(path, body)
    : isDefiniteRefusal(path, status, body);
  if (!isUsable) {
    const cause = findError(body)?.message ?? 'not a Firebase reply';
    throw new ApiError('network', `HTTP ${status}: ${cause}`);
  }
  return body;
}
