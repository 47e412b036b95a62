import { ApiError } from '../core/errors.js';
import { workspaceChanged } from '../redux/sessionSlice.js';
import { sessionExpired } from '../redux/syncSlice.js';
import { writeStoredSession } from './storedSession.js';

const EXPIRY_CODES = ['session-expired', 'account-disabled'];
const STALE_TOKEN_CODES = ['unauthenticated', 'permission-denied'];

/** Whether the request was given up for a reason that is not its own failure. */
export function isInterruption(error) {
  return error.code === 'aborted' || error.code === 'session-expired';
}

/** Sends one account's requests, and only while Auth holds that account. */
export class Authorizer {
  constructor(context) {
    this.context = context;
    this.isStopped = false;
    /** The refresh in flight for each value of `force`, shared by requests. */
    this.refreshes = new Map();
    this.storedAccessToken = null;
  }

  /** Refuses every later request. */
  stop() {
    this.isStopped = true;
  }

  /**
   * Calls `request(session)`. A refusal that a stale token can explain gets
   * one retry with a fresh token.
   */
  async send(request) {
    const session = await this.getSession({ force: false });
    try {
      return await request(session);
    } catch (error) {
      if (!STALE_TOKEN_CODES.includes(error.code)) {
        throw error;
      }
      return request(await this.getSession({ force: true }));
    }
  }

  async getSession({ force }) {
    this.assertActive();
    if (!this.refreshes.has(force)) {
      this.refreshes.set(
        force,
        this.refreshSession(force).finally(() => this.refreshes.delete(force)),
      );
    }
    const session = await this.refreshes.get(force);
    this.assertActive();
    return session;
  }

  async refreshSession(force) {
    const { dispatch, services, session: openedSession } = this.context;
    try {
      const session = await services.auth.refreshSession({ force });
      this.assertActive();
      if (session.userId !== openedSession.userId) {
        throw new ApiError(
          'session-expired',
          `Auth holds user ${session.userId}, not ${openedSession.userId}`,
        );
      }
      await this.storeSession(session);
      return session;
    } catch (error) {
      if (!EXPIRY_CODES.includes(error.code)) {
        throw error;
      }
      dispatch(sessionExpired());
      throw new ApiError('session-expired', error.message, { cause: error });
    }
  }

  async storeSession(session) {
    const { dispatch, services } = this.context;
    if (session.workspaceId && session.accessToken !== this.storedAccessToken) {
      this.storedAccessToken = session.accessToken;
      dispatch(workspaceChanged(session.workspaceId));
      // The previous Session still opens the app, so a failure stops no upload.
      await writeStoredSession(services.keychain, session).catch(() => {});
    }
  }

  assertActive() {
    if (this.isStopped || !this.context.isCurrent()) {
      throw new ApiError('aborted', 'The session has ended');
    }
  }
}
