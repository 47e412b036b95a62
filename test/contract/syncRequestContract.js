import {
  assignSurvey,
  createSignedInClient,
} from '../support/backendFixtures.js';
import { pollUntil } from '../support/pollUntil.js';

export function describeSyncRequestContract(backend) {
  const { office } = backend;

  describe('syncRequestApi', () => {
    let syncRequestApi;
    let session;

    beforeEach(async () => {
      ({ syncRequestApi, session } = await createSignedInClient(backend));
      await assignSurvey(office, session);
    });

    test('returns null when the workspace has no request', async () => {
      await office.requestSync('other');

      expect(await syncRequestApi.fetchNewestSyncRequest(session)).toBeNull();
    });

    test('returns the newest request', async () => {
      await office.requestSync(session.workspaceId);
      const id = await office.requestSync(session.workspaceId);

      expect(await syncRequestApi.fetchNewestSyncRequest(session)).toEqual({
        id,
        requestedAt: expect.stringMatching(/^\d{4}-.+Z$/),
        isHandled: false,
      });
    });

    test('stores an acknowledgement, which gets the request handled', async () => {
      const id = await office.requestSync(session.workspaceId);

      await syncRequestApi.acknowledgeSyncRequest(session, id, {
        draftCount: 2,
      });
      await pollUntil(async () => (await office.getSyncRequest(id)).handledAt);

      expect(await office.getAcknowledgement(id, session.userId)).toEqual({
        handledAt: expect.any(Date),
        draftCount: 2,
      });
      expect(
        await syncRequestApi.fetchNewestSyncRequest(session),
      ).toMatchObject({ isHandled: true });
    });

    test("refuses to acknowledge another workspace's request", async () => {
      const id = await office.requestSync('other');

      await expect(
        syncRequestApi.acknowledgeSyncRequest(session, id, { draftCount: 0 }),
      ).rejects.toMatchObject({ code: 'permission-denied' });
    });
  });
}
