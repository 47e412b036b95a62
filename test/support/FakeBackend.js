import { createFakeApi } from './FakeBackendApi.js';
import { createFakeOffice } from './FakeBackendOffice.js';
import { FakeBackendServer } from './FakeBackendServer.js';

/**
 * Firebase Auth, Firestore with its rules, and the Cloud Functions, in memory.
 * test/contract runs the same suite against this and against the emulators.
 */
export class FakeBackend {
  /** `now()` is the server's clock in epoch milliseconds. */
  constructor({ now = Date.now } = {}) {
    this.server = new FakeBackendServer(now);
    /** The administrator's side, with the interface of `createEmulatorOffice()`. */
    this.office = createFakeOffice(this.server);
  }

  /**
   * Returns the five adapters. A new API on the same `persistence` restores its user.
   * Each request goes through `transport({ name, args }, execute)`, where `name` is
   * the adapter method and `execute()` is the server's part, so that a test can
   * fail or delay the request, or drop its reply.
   */
  createApi({ persistence, transport = (_, execute) => execute() }) {
    return createFakeApi(this.server, { persistence, transport });
  }

  /**
   * Expires every ID token without the clients' knowledge, as a wrong clock does.
   * Requests are refused as `unauthenticated` until a forced refresh.
   */
  expireTokens() {
    this.server.expireTokens();
  }
}
