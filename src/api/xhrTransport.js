import { ApiError } from '../core/errors.js';

const IDLE_TIMEOUT_MS = 60 * 1000;

/** 16 kbit/s: a weak 2G link, or a share of a good one. */
const MIN_BYTES_PER_MS = 2;

/** Upload progress counts bytes that may still wait in the socket's buffer. */
const MAX_SOCKET_BUFFER_BYTES = 256 * 1024;

export const TIMEOUT_MESSAGE = 'The request timed out.';

/**
 * Returns `transport(request)`, which resolves to `{ status, text }` for any
 * HTTP status, and rejects with an ApiError: `network`, `timeout` or `aborted`.
 *
 * Android pauses JavaScript timers in the background, and React Native's `fetch`
 * settles through one. XMLHttpRequest settles from native events. Two limits end
 * a hung request: an idle timer while timers run, and the native `timeout`,
 * which on Android covers the whole call and so must grow with its size.
 *
 * `body` is a string, or `{ uri }` with `bodyBytes` to send a file natively.
 */
export function createXhrTransport({
  XMLHttpRequest,
  idleTimeoutMs = IDLE_TIMEOUT_MS,
}) {
  return ({
    method,
    url,
    headers,
    body,
    bodyBytes = body?.length ?? 0,
    maxReplyBytes = 0,
    onUploadProgress,
    signal,
  }) =>
    new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      let idleTimer;

      function releaseResources() {
        clearTimeout(idleTimer);
        signal?.removeEventListener('abort', handleAbort);
      }

      function failRequest(code, message) {
        releaseResources();
        request.abort();
        reject(new ApiError(code, message));
      }

      function handleAbort() {
        failRequest('aborted', 'The request was aborted.');
      }

      function handleTimeout() {
        failRequest('timeout', TIMEOUT_MESSAGE);
      }

      function restartIdleTimer(bufferedBytes = 0) {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(
          handleTimeout,
          idleTimeoutMs + bufferedBytes / MIN_BYTES_PER_MS,
        );
      }

      if (signal?.aborted) {
        handleAbort();
        return;
      }
      request.open(method, url);
      request.timeout =
        idleTimeoutMs +
        Math.ceil((bodyBytes + maxReplyBytes) / MIN_BYTES_PER_MS);
      for (const [name, value] of Object.entries(headers)) {
        request.setRequestHeader(name, value);
      }
      // On Android `loaded` passes `total`: React Native counts each byte twice.
      request.upload.onprogress = ({ loaded, total }) => {
        restartIdleTimer(
          loaded >= total ? Math.min(total, MAX_SOCKET_BUFFER_BYTES) : 0,
        );
        onUploadProgress?.(Math.min(loaded, total));
      };
      request.onprogress = () => restartIdleTimer();
      request.ontimeout = handleTimeout;
      request.onerror = () => failRequest('network', 'The connection failed.');
      request.onload = () => {
        releaseResources();
        resolve({ status: request.status, text: request.responseText });
      };
      signal?.addEventListener('abort', handleAbort);
      restartIdleTimer();
      request.send(body);
    });
}
