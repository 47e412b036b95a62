import {
  assignSurvey,
  createSignedInClient,
  createUniqueId,
} from '../support/backendFixtures.js';

const getIds = page => page.surveys.map(survey => survey.id);

export function describeSurveyContract(backend) {
  const { office } = backend;

  describe('surveyApi', () => {
    let surveyApi;
    let session;

    beforeEach(async () => {
      ({ surveyApi, session } = await createSignedInClient(backend));
    });

    async function putList(fields) {
      const id = createUniqueId('list');
      await office.putCascadeList({
        id,
        workspaceId: session.workspaceId,
        version: 2,
        levels: ['State'],
        nodes: [{ id: '01', label: 'Borno' }],
        chunks: [[{ id: '02', label: 'Yobe' }], [{ id: '03', label: 'Kano' }]],
        ...fields,
      });
      return id;
    }

    test('returns the workspace name', async () => {
      await office.createWorkspace({ id: session.workspaceId, name: 'North' });

      expect(await surveyApi.fetchWorkspace(session)).toEqual({
        name: 'North',
      });
    });

    test('returns a survey as plain JSON', async () => {
      const id = await assignSurvey(office, session);

      const { surveys } = await surveyApi.fetchSurveyPage(session, null);

      expect(surveys).toEqual([
        {
          id,
          workspaceId: session.workspaceId,
          title: 'Water access',
          version: 1,
          status: 'active',
          assigneeIds: [session.userId],
          questions: [{ id: 'name', type: 'text', label: 'Name' }],
          updatedAt: expect.any(String),
        },
      ]);
    });

    test('returns and counts only the assigned surveys of the workspace', async () => {
      const id = await assignSurvey(office, session, { status: 'closed' });
      await assignSurvey(office, session, { assigneeIds: ['other'] });
      await assignSurvey(office, session, { workspaceId: 'other' });
      await office.deleteSurvey(await assignSurvey(office, session));

      const page = await surveyApi.fetchSurveyPage(session, null);

      expect(getIds(page)).toEqual([id]);
      expect(await surveyApi.countSurveys(session)).toBe(1);
    });

    test('pages in the order of the last update', async () => {
      const expectedIds = [];
      while (expectedIds.length < 6) {
        expectedIds.push(await assignSurvey(office, session));
      }

      const firstPage = await surveyApi.fetchSurveyPage(session, null);
      const lastPage = await surveyApi.fetchSurveyPage(
        session,
        firstPage.cursor,
      );

      expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
      expect([firstPage, lastPage].flatMap(getIds)).toEqual(expectedIds);
    });

    test('returns nothing after a stored cursor, and the same cursor', async () => {
      await assignSurvey(office, session);
      const page = await surveyApi.fetchSurveyPage(session, null);
      const cursor = JSON.parse(JSON.stringify(page.cursor));

      expect(await surveyApi.fetchSurveyPage(session, cursor)).toEqual({
        surveys: [],
        cursor,
        hasMore: false,
      });
    });

    test('returns a survey that changed after the cursor', async () => {
      const id = await assignSurvey(office, session);
      await assignSurvey(office, session);
      const { cursor } = await surveyApi.fetchSurveyPage(session, null);
      await office.updateSurvey(id, { version: 2 });

      const page = await surveyApi.fetchSurveyPage(session, cursor);

      expect(page.surveys).toMatchObject([{ id, version: 2 }]);
    });

    test('refuses the query of another workspace', async () => {
      await expect(
        surveyApi.fetchSurveyPage({ ...session, workspaceId: 'other' }, null),
      ).rejects.toMatchObject({ code: 'permission-denied' });
    });

    test('returns a list with its inline nodes', async () => {
      const id = await putList();

      expect(await surveyApi.fetchCascadeList(id)).toEqual({
        id,
        version: 2,
        levels: ['State'],
        nodes: [{ id: '01', label: 'Borno' }],
        chunkCount: 2,
      });
    });

    test('returns a chunk of an earlier list version', async () => {
      const id = await putList();
      await putList({ id, version: 3, chunks: [] });

      expect(await surveyApi.fetchCascadeChunk(id, 2, 1)).toEqual([
        { id: '03', label: 'Kano' },
      ]);
    });

    test('does not find a missing chunk', async () => {
      await expect(
        surveyApi.fetchCascadeChunk(await putList(), 2, 2),
      ).rejects.toMatchObject({ code: 'not-found' });
    });

    test('does not find the list of another workspace', async () => {
      const id = await putList({ workspaceId: 'other' });

      await expect(surveyApi.fetchCascadeList(id)).rejects.toMatchObject({
        code: 'not-found',
      });
    });

    test.each(['missing', 'a/b', '..', '__proto__'])(
      'does not find the list "%s"',
      async id => {
        await expect(surveyApi.fetchCascadeList(id)).rejects.toMatchObject({
          code: 'not-found',
        });
      },
    );
  });
}
