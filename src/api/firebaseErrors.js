import { ApiError, CodedError } from '../core/errors.js';
import { TIMEOUT_MESSAGE } from './xhrTransport.js';

const API_CODES_BY_FIREBASE_CODE = new Map([
  ['auth/user-token-expired', 'unauthenticated'],
  ['auth/user-disabled', 'unauthenticated'],
  ['auth/user-not-found', 'unauthenticated'],
  ['auth/invalid-refresh-token', 'unauthenticated'],
  ['unauthenticated', 'unauthenticated'],
  ['permission-denied', 'permission-denied'],
  ['invalid-argument', 'invalid-argument'],
  ['failed-precondition', 'invalid-argument'],
  ['already-exists', 'invalid-argument'],
]);

/**
 * Converts an error of the Firebase SDK or of a callable function. Whatever is
 * not a known refusal becomes `network`, so that the caller retries it.
 */
export function toApiError(error) {
  if (error instanceof CodedError) {
    return error;
  }
  // The SDK keeps only the message of an error that the transport throws.
  const message = error.customData?.message ?? error.message;
  const code = message.includes(TIMEOUT_MESSAGE)
    ? 'timeout'
    : API_CODES_BY_FIREBASE_CODE.get(error.code) ?? 'network';
  return new ApiError(code, message, { cause: error });
}
