import {
  assignSurvey,
  createResponseDocument,
  createSignedInClient,
  createUniqueId,
  createUpload,
} from '../support/backendFixtures.js';

export function describeResponseContract(backend) {
  const { office } = backend;

  describe('responseApi', () => {
    let responseApi;
    let session;
    let responseId;

    beforeEach(async () => {
      ({ responseApi, session } = await createSignedInClient(backend));
      responseId = createUniqueId('response');
    });

    const writeResponse = fields =>
      responseApi.writeResponse(
        responseId,
        createResponseDocument(session, fields),
      );

    test('reads back every kind of value as it was written', async () => {
      const fields = {
        answers: [
          { questionId: 'a', value: 2.5 },
          { questionId: 'b', value: ['x', 'other'], otherText: 'بئر 🚰' },
          { questionId: 'c', value: { 0: 'yes', 1: 'no' } },
        ],
        gps: { lat: 11.8, lng: 13, accuracyM: 4, takenAt: new Date(1e12) },
      };

      await writeResponse(fields);

      expect(await responseApi.fetchResponse(responseId)).toEqual(
        createResponseDocument(session, fields),
      );
    });

    test('stores one document with the time of receipt after a resend', async () => {
      await writeResponse();
      await writeResponse();

      expect(await office.listResponses(session.workspaceId)).toEqual([
        {
          ...createResponseDocument(session),
          id: responseId,
          receivedAt: expect.any(Date),
        },
      ]);
    });

    test('refuses a resend with other answers', async () => {
      await writeResponse();

      await expect(writeResponse({ answers: [] })).rejects.toMatchObject({
        code: 'permission-denied',
      });
    });

    test('refuses a survey of another workspace', async () => {
      const surveyId = await assignSurvey(office, session, {
        workspaceId: 'other',
      });

      await expect(writeResponse({ surveyId })).rejects.toMatchObject({
        code: 'permission-denied',
      });
    });

    test.each([
      ['another interviewer', { interviewerId: 'other' }, 'permission-denied'],
      ['another workspace', { workspaceId: 'other' }, 'permission-denied'],
      ['an extra field', { note: 'blue gate' }, 'permission-denied'],
      ['a time as text', { startedAt: '2026-03-01' }, 'permission-denied'],
      ['an undefined value', { gps: undefined }, 'invalid-argument'],
      ['a nested array', { path: [['name']] }, 'invalid-argument'],
      ['over 1 MiB', { path: ['x'.repeat(1100_000)] }, 'invalid-argument'],
    ])('refuses a document with %s', async (_, fields, code) => {
      await expect(writeResponse(fields)).rejects.toMatchObject({ code });
    });

    test('returns null for a missing response', async () => {
      expect(await responseApi.fetchResponse(responseId)).toBeNull();
    });

    test("returns null for another member's response", async () => {
      await writeResponse();
      const member = await createSignedInClient(backend, session);

      expect(await member.responseApi.fetchResponse(responseId)).toBeNull();
    });

    test('returns an upload target under the owner and response', async () => {
      const upload = createUpload(session, { responseId });
      const remoteKey = `${session.workspaceId}/${session.userId}/${responseId}/photo`;

      expect(await responseApi.createUploadTarget(upload)).toEqual({
        url: expect.stringContaining(remoteKey),
        remoteKey,
      });
    });

    test("refuses an upload target for another's response", async () => {
      const upload = createUpload(session, { userId: 'other' });

      await expect(
        responseApi.createUploadTarget(upload),
      ).rejects.toMatchObject({ code: 'permission-denied' });
    });

    test('refuses an upload target once the response exists', async () => {
      await writeResponse();

      await expect(
        responseApi.createUploadTarget(createUpload(session, { responseId })),
      ).rejects.toMatchObject({ code: 'invalid-argument' });
    });
  });
}
