/** Messages are polled by user id, so the token only names the delivery method. */
const POLLING_PUSH_TOKEN = 'firestore-polling';

/** Delivers the messages that the Cloud Functions write for a registered user. */
export class PushService {
  /** `platform` is 'ios' or 'android'. */
  constructor({ registrationApi, permissions, notifications, platform }) {
    this.registrationApi = registrationApi;
    this.permissions = permissions;
    this.notifications = notifications;
    this.device = { pushToken: POLLING_PUSH_TOKEN, platform };
    this.messageHandlers = new Set();
    this.checksByUserId = new Map();
  }

  /** Returns `{ pushToken, platform }`, or null without the permission. Never prompts. */
  async register() {
    const status = await this.permissions.checkPermission('notifications');
    return status === 'allowed' ? this.device : null;
  }

  onMessage(handler) {
    this.messageHandlers.add(handler);
    return () => this.messageHandlers.delete(handler);
  }

  onTap(handler) {
    return this.notifications.onPress(handler);
  }

  /** Overlapping calls share one check, so that no message is delivered twice. */
  checkMessages(session) {
    const { userId } = session;
    if (!this.checksByUserId.has(userId)) {
      this.checksByUserId.set(
        userId,
        this.deliverMessages(session).finally(() =>
          this.checksByUserId.delete(userId),
        ),
      );
    }
    return this.checksByUserId.get(userId);
  }

  /** A message is deleted only after its handlers have resolved. */
  async deliverMessages(session) {
    const messages = await this.registrationApi.fetchMessages(session);
    for (const { messageId, type, id } of messages) {
      await this.callHandlers({ type, id });
      await this.registrationApi.deleteMessage(session, messageId);
    }
  }

  async callHandlers(message) {
    await Promise.all(
      Array.from(this.messageHandlers, handler => handler(message)),
    );
  }
}
