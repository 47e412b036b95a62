// The Firebase SDK takes no transport, so this module wraps the global `fetch`.
// It does so on import, because Auth's Node build keeps the `fetch` that it
// finds when it loads.
import { isSuccessStatus, parseFirebaseReply } from './firebaseReply.js';

/** Firestore's JSON is several times the size of the documents in it. */
const MAX_READ_REPLY_BYTES = 4 * 1024 * 1024;
const READ_URL_PATTERN = /:(batchGet|runQuery)(\?|$)/;

const transportsByOrigin = new Map();
const platformFetch = globalThis.fetch;

/**
 * Returns the members of Response that Auth and Firestore Lite read. A failure
 * is reported by `json()`, which both take for a network error: when `fetch`
 * itself rejects, Auth leaves its own timeout running and Firestore logs an error.
 */
async function fetchThroughTransport(transport, url, options) {
  const { method, headers, body } = options;
  const maxReplyBytes = READ_URL_PATTERN.test(url) ? MAX_READ_REPLY_BYTES : 0;
  try {
    const reply = await transport({
      method,
      url,
      headers,
      body,
      maxReplyBytes,
    });
    return {
      ok: isSuccessStatus(reply.status),
      status: reply.status,
      json: async () => parseFirebaseReply(url, reply),
    };
  } catch (error) {
    return { ok: false, status: 0, json: () => Promise.reject(error) };
  }
}

globalThis.fetch = (resource, options) => {
  const origin = /^https?:\/\/[^/]+/.exec(resource)?.[0];
  const transport = transportsByOrigin.get(origin);
  return transport
    ? fetchThroughTransport(transport, resource, options)
    : platformFetch(resource, options);
};

/** Sends every `fetch` to one of `origins` through `transport`. */
export function routeFetchRequests(origins, transport) {
  origins.forEach(origin => transportsByOrigin.set(origin, transport));
}
