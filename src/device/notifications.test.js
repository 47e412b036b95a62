import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifications } from './notifications.js';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidImportance: { DEFAULT: 3 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const MESSAGE = { type: 'assignment', id: 'water' };
const NOTIFICATION = { id: 'assignment:water', data: MESSAGE };

let notifications;

function emitEvent(register, type) {
  const [handleEvent] = register.mock.lastCall;
  return handleEvent({ type, detail: { notification: NOTIFICATION } });
}

async function collectPresses({ initialNotification = null } = {}) {
  const initial = Promise.resolve(initialNotification);
  notifee.getInitialNotification.mockReturnValue(initial);
  const messages = [];
  const unsubscribe = notifications.onPress(message => messages.push(message));
  await initial;
  return { messages, unsubscribe };
}

async function showNotification(body = 'Water use') {
  await notifications.showNotification({
    title: 'New survey',
    body,
    channelName: 'Office',
    message: MESSAGE,
  });
  return notifee.displayNotification.mock.lastCall[0];
}

beforeEach(() => {
  notifications = createNotifications();
});

test('shows a notification that opens the app, in the created channel', async () => {
  const notification = await showNotification();
  const [channel] = notifee.createChannel.mock.lastCall;
  expect(notification).toMatchObject({
    ...NOTIFICATION,
    android: { channelId: channel.id, pressAction: { id: 'default' } },
  });
});

test.each([
  ['android', 'Under &lt;5'],
  ['ios', 'Under <5'],
])('shows markup characters as text on %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect((await showNotification('Under <5')).body).toBe(expected);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'delivers a press from %s',
  async source => {
    const { messages } = await collectPresses();
    await emitEvent(notifee[source], EventType.PRESS);
    expect(messages).toEqual([MESSAGE]);
  },
);

test('ignores a dismissal', async () => {
  const { messages } = await collectPresses();
  await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);
  expect(messages).toEqual([]);
});

test('delivers a cold-start press once, whenever its event arrives', async () => {
  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);
  const { messages } = await collectPresses({
    initialNotification: { notification: NOTIFICATION },
  });
  await emitEvent(notifee.onForegroundEvent, EventType.PRESS);
  expect(messages).toEqual([MESSAGE]);
});

test('delivers a press on a notification that was shown again', async () => {
  const { messages } = await collectPresses();
  await emitEvent(notifee.onForegroundEvent, EventType.PRESS);
  await showNotification();
  await emitEvent(notifee.onForegroundEvent, EventType.PRESS);
  expect(messages).toEqual([MESSAGE, MESSAGE]);
});

test('delivers nothing after unsubscribe', async () => {
  const { messages, unsubscribe } = await collectPresses();
  unsubscribe();
  await emitEvent(notifee.onForegroundEvent, EventType.PRESS);
  expect(messages).toEqual([]);
});
