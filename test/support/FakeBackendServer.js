import { findCompletedRequests } from '../../functions/recipientRules.js';
import { ApiError } from '../../src/core/errors.js';

const TOKEN_LIFETIME_MS = 60 * 60 * 1000;

/** The data of a FakeBackend, and the behavior that its API and office share. */
export class FakeBackendServer {
  users = new Map();
  workspaces = new Map();
  surveys = new Map();
  /** By `cascadeLists/{id}` and `cascadeLists/{id}/chunks/{version}-{index}`. */
  listDocuments = new Map();
  responses = new Map();
  /** Oldest first. Each has its `acknowledgements`, a Map by user id. */
  syncRequests = new Map();
  registrations = new Map();
  /** By `{userId}/{messageId}`. */
  messages = new Map();

  sequenceNumber = 0;
  lastExpiredSequenceNumber = 0;

  constructor(now) {
    this.now = now;
  }

  /** Orders writes and tokens, even when the clock stands still. */
  takeSequenceNumber() {
    this.sequenceNumber += 1;
    return this.sequenceNumber;
  }

  expireTokens() {
    this.lastExpiredSequenceNumber = this.sequenceNumber;
  }

  issueToken({ userId, email, workspaceId, passwordVersion }) {
    return {
      userId,
      email,
      workspaceId: workspaceId ?? null,
      passwordVersion,
      sequenceNumber: this.takeSequenceNumber(),
      expiresAtMs: this.now() + TOKEN_LIFETIME_MS,
    };
  }

  signIn(email, password) {
    const user = [...this.users.values()].find(
      candidate => candidate.email === email.toLowerCase(),
    );
    if (!user || user.password !== password) {
      throw new ApiError('wrong-credentials', 'Wrong email or password.');
    }
    if (user.isDisabled) {
      throw new ApiError('account-disabled', 'The account is disabled.');
    }
    return this.issueToken(user);
  }

  /** Returns null if the refresh is refused. */
  refreshToken({ userId, passwordVersion }) {
    const user = this.users.get(userId);
    return user.isDisabled || user.passwordVersion !== passwordVersion
      ? null
      : this.issueToken(user);
  }

  verifyToken(token) {
    if (token.sequenceNumber <= this.lastExpiredSequenceNumber) {
      throw new ApiError('unauthenticated', 'The ID token has expired.');
    }
  }

  sendPushMessages(workspaceId, userIds, { type, id }) {
    const messageId = `${type}-${id}`;
    for (const userId of userIds) {
      if (this.registrations.get(userId)?.workspaceId === workspaceId) {
        this.messages.set(`${userId}/${messageId}`, { messageId, type, id });
      }
    }
  }

  /** Newest first. */
  listSyncRequests(workspaceId) {
    return [...this.syncRequests.values()]
      .filter(request => request.workspaceId === workspaceId)
      .reverse();
  }

  markCompletedRequests(workspaceId) {
    const requests = this.listSyncRequests(workspaceId).map(request => ({
      ...request,
      acknowledgedUserIds: [...request.acknowledgements.keys()],
    }));
    for (const { id } of findCompletedRequests(requests)) {
      this.syncRequests.get(id).handledAt = new Date(this.now());
    }
  }
}
