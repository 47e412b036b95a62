import {
  assignSurvey,
  createSignedInClient,
} from '../support/backendFixtures.js';
import { pollUntil } from '../support/pollUntil.js';

const DEVICE = { pushToken: 'token', platform: 'android' };

export function describeRegistrationContract(backend) {
  const { office } = backend;

  describe('registrationApi', () => {
    let registrationApi;
    let session;

    beforeEach(async () => {
      ({ registrationApi, session } = await createSignedInClient(backend));
      await registrationApi.registerDevice(session, DEVICE);
    });

    const waitForMessage = () =>
      pollUntil(async () => (await registrationApi.fetchMessages(session))[0]);

    test('stores the registration with its workspace', async () => {
      const { userId, workspaceId } = session;

      expect(await office.getDeviceRegistration(userId)).toEqual({
        ...DEVICE,
        userId,
        workspaceId,
      });
    });

    test('removes the registration, also twice', async () => {
      await registrationApi.unregisterDevice(session);
      await registrationApi.unregisterDevice(session);

      expect(await office.getDeviceRegistration(session.userId)).toBeNull();
    });

    test('refuses to register another user', async () => {
      await expect(
        registrationApi.registerDevice({ ...session, userId: 'other' }, DEVICE),
      ).rejects.toMatchObject({ code: 'permission-denied' });
    });

    test('returns the message of an assignment until it is deleted', async () => {
      const id = await assignSurvey(office, session);

      const message = await waitForMessage();
      await registrationApi.deleteMessage(session, message.messageId);

      expect(message).toMatchObject({ type: 'assignment', id });
      expect(await registrationApi.fetchMessages(session)).toEqual([]);
    });
  });
}
