import { createAccountThunk } from '../redux/createAccountThunk.js';
import { runSync } from './sync.js';

const MESSAGE_TYPES = ['assignment', 'syncRequest'];

/**
 * Shows a received `{ type, id }` message and starts a sync. It does not wait
 * for the sync, because the message is deleted only once this returns.
 */
export const handlePushMessage = createAccountThunk(
  async ({ dispatch, services }, message, signal) => {
    const { notifications, translate } = services;
    if (!MESSAGE_TYPES.includes(message.type)) {
      return;
    }
    dispatch(
      runSync({ ignoreBackoff: message.type === 'syncRequest', signal }),
    );
    await notifications.showNotification({
      title: translate(`notifications.${message.type}.title`),
      body: translate(`notifications.${message.type}.body`),
      channelName: translate('notifications.channelName'),
      message,
    });
  },
);
