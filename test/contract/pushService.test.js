import { FakePush } from '../../dev/FakePush.js';
import { PushService } from '../../src/api/PushService.js';
import {
  assignSurvey,
  createSignedInClient,
} from '../support/backendFixtures.js';
import { FakeBackend } from '../support/FakeBackend.js';
import { createFakeDevices } from '../support/fakeDevices.js';

const MESSAGE = { type: 'assignment', id: 'water' };

function createDevices(permissionStatus) {
  const { permissions, notifications } = createFakeDevices();
  permissions.statuses.notifications = permissionStatus;
  return { platform: 'ios', permissions, notifications };
}

async function setUpPushService(devices = createDevices('allowed')) {
  const backend = new FakeBackend();
  const { registrationApi, session } = await createSignedInClient(backend);
  await registrationApi.registerDevice(session, {
    pushToken: 'token',
    platform: 'ios',
  });
  const service = new PushService({ ...devices, registrationApi });
  const sendMessage = () =>
    assignSurvey(backend.office, session, { id: MESSAGE.id });
  return {
    service,
    session,
    sendMessage,
    async deliverMessage() {
      await sendMessage();
      await service.checkMessages(session);
    },
  };
}

async function setUpFakePush(devices = createDevices('allowed')) {
  const service = new FakePush(devices);
  return { service, deliverMessage: () => service.fireMessage(MESSAGE) };
}

function recordMessages(service) {
  const messages = [];
  const unsubscribe = service.onMessage(message => messages.push(message));
  return { messages, unsubscribe };
}

describe.each([
  ['PushService', setUpPushService],
  ['FakePush', setUpFakePush],
])('%s', (_, setUp) => {
  test('registers with the notification permission', async () => {
    const { service } = await setUp();

    expect(await service.register()).toEqual({
      pushToken: expect.stringMatching(/./),
      platform: 'ios',
    });
  });

  test.each(['notAsked', 'denied', 'blocked'])(
    'does not register while the permission is %s',
    async status => {
      const { service } = await setUp(createDevices(status));

      expect(await service.register()).toBeNull();
    },
  );

  test('delivers the type and id of a message', async () => {
    const { service, deliverMessage } = await setUp();
    const { messages } = recordMessages(service);

    await deliverMessage();

    expect(messages).toEqual([MESSAGE]);
  });

  test('delivers nothing to an unsubscribed handler', async () => {
    const { service, deliverMessage } = await setUp();
    const { messages, unsubscribe } = recordMessages(service);

    unsubscribe();
    await deliverMessage();

    expect(messages).toEqual([]);
  });

  test('reports taps until unsubscribed', async () => {
    const devices = createDevices('allowed');
    const { service } = await setUp(devices);
    const tappedMessages = [];
    const unsubscribe = service.onTap(message => tappedMessages.push(message));

    devices.notifications.press(MESSAGE);
    unsubscribe();
    devices.notifications.press(MESSAGE);

    expect(tappedMessages).toEqual([MESSAGE]);
  });
});

describe('PushService.checkMessages', () => {
  test('delivers a message once over overlapping and later checks', async () => {
    const { service, session, sendMessage } = await setUpPushService();
    const { messages } = recordMessages(service);
    await sendMessage();

    await Promise.all([
      service.checkMessages(session),
      service.checkMessages(session),
    ]);
    await service.checkMessages(session);

    expect(messages).toEqual([MESSAGE]);
  });

  test('delivers a message again after its handler has failed', async () => {
    const { service, session, deliverMessage } = await setUpPushService();
    const unsubscribe = service.onMessage(() =>
      Promise.reject(new Error('handler failed')),
    );
    await expect(deliverMessage()).rejects.toThrow('handler failed');
    unsubscribe();
    const { messages } = recordMessages(service);

    await service.checkMessages(session);

    expect(messages).toEqual([MESSAGE]);
  });
});
