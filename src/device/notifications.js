import notifee, { AndroidImportance, EventType } from '@notifee/react-native';
import escapeHtml from 'lodash-es/escape.js';
import { Platform } from 'react-native';

const CHANNEL_ID = 'office';

/** On Android, notifee renders a notification's title and body as HTML. */
function escapeText(text) {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

/**
 * Call it once, while the bundle loads: notifee needs its background handler
 * before Android delivers an event to an app that has no screen.
 */
export function createNotifications() {
  const pressHandlers = new Set();
  // A press that starts the app arrives both as an event and as the initial
  // notification.
  let lastPressedId = null;

  function deliverPress(notification) {
    if (pressHandlers.size === 0 || notification.id === lastPressedId) {
      return;
    }
    lastPressedId = notification.id;
    const { type, id } = notification.data;
    pressHandlers.forEach(handler => handler({ type, id }));
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      deliverPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async showNotification({ title, body, channelName, message }) {
      // Creating an existing channel renames it, after a change of language.
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.DEFAULT,
        sound: 'default',
      });
      lastPressedId = null;
      await notifee.displayNotification({
        // A message that is delivered twice replaces its own notification.
        id: `${message.type}:${message.id}`,
        title: escapeText(title),
        body: escapeText(body),
        data: { type: message.type, id: message.id },
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          // Without a press action, a press does not open the app.
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      });
    },

    onPress(handler) {
      pressHandlers.add(handler);
      notifee.getInitialNotification().then(initial => {
        if (initial) {
          deliverPress(initial.notification);
        }
      });
      return () => pressHandlers.delete(handler);
    },
  };
}
