import { PushService } from '../src/api/PushService.js';

/** A PushService with a fixed token, whose messages come only from `fireMessage`. */
export class FakePush extends PushService {
  constructor({ permissions, notifications, platform = 'android' }) {
    super({ permissions, notifications });
    this.device = { pushToken: 'fake-push-token', platform };
  }

  async checkMessages() {}

  /** Delivers `{ type, id }`, and resolves when the handlers have. */
  fireMessage(message) {
    return this.callHandlers(message);
  }
}
