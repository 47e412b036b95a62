import {
  assignSurvey,
  createAccount,
  createSignedInClient,
  createUniqueId,
} from '../support/backendFixtures.js';
import { setUpEmulatorBackend } from '../support/emulatorBackend.js';
import { pollUntil } from '../support/pollUntil.js';

const backend = setUpEmulatorBackend();
const { office } = backend;
let workspaceId;

beforeEach(() => {
  workspaceId = createUniqueId('workspace');
});

async function createInterviewer(options = { workspaceId }) {
  const client = await createSignedInClient(backend, options);
  const { session, registrationApi, syncRequestApi } = client;
  const fetchMessages = () => registrationApi.fetchMessages(session);
  await registrationApi.registerDevice(session, {
    pushToken: 'token',
    platform: 'android',
  });
  return {
    userId: session.userId,
    fetchMessages,
    unregister: () => registrationApi.unregisterDevice(session),
    deleteMessage: ({ messageId }) =>
      registrationApi.deleteMessage(session, messageId),
    waitForMessage: id =>
      pollUntil(async () =>
        (await fetchMessages()).find(sent => sent.id === id),
      ),
    acknowledge: id =>
      syncRequestApi.acknowledgeSyncRequest(session, id, { draftCount: 0 }),
  };
}

function assignUsers(users, fields) {
  const assigneeIds = users.map(user => user.userId);
  return assignSurvey(office, { workspaceId }, { assigneeIds, ...fields });
}

function waitForRequestField(id, field) {
  return pollUntil(async () => (await office.getSyncRequest(id))[field]);
}

describe('a new assignment', () => {
  test('notifies only the added assignee', async () => {
    const first = await createInterviewer();
    const second = await createInterviewer();
    const id = await assignUsers([first]);
    await first.deleteMessage(await first.waitForMessage(id));

    await office.updateSurvey(id, {
      assigneeIds: [first.userId, second.userId],
    });

    expect(await second.waitForMessage(id)).toMatchObject({
      type: 'assignment',
    });
    expect(await first.fetchMessages()).toEqual([]);
  });

  test('skips an unregistered assignee and one of another workspace', async () => {
    const unregistered = await createInterviewer();
    await unregistered.unregister();
    const outsider = await createInterviewer({});
    const registered = await createInterviewer();

    await registered.waitForMessage(
      await assignUsers([unregistered, outsider, registered]),
    );

    expect(await unregistered.fetchMessages()).toEqual([]);
    expect(await outsider.fetchMessages()).toEqual([]);
  });

  test('sends no message for a closed survey', async () => {
    const interviewer = await createInterviewer();
    await assignUsers([interviewer], { status: 'closed' });
    const id = await assignUsers([interviewer]);

    await interviewer.waitForMessage(id);

    expect(await interviewer.fetchMessages()).toMatchObject([{ id }]);
  });

  test('leaves one message when the same assignment is sent twice', async () => {
    const interviewer = await createInterviewer();
    const other = await createInterviewer();
    const id = await assignUsers([interviewer]);
    await office.deleteSurvey(id);

    await assignUsers([interviewer, other], { id });
    await other.waitForMessage(id);

    expect(await interviewer.fetchMessages()).toHaveLength(1);
  });
});

describe('a sync request', () => {
  test('records the enabled members who are assigned an active survey', async () => {
    const [assignee, disabled, onClosedSurvey] = await Promise.all(
      Array.from({ length: 3 }, () => createAccount(office, { workspaceId })),
    );
    const outsider = await createAccount(office);
    await office.disableUser(disabled.userId);
    await assignUsers([assignee, disabled, outsider, { userId: 'deleted' }]);
    await assignUsers([assignee]);
    await assignUsers([onClosedSurvey], { status: 'closed' });

    const id = await office.requestSync(workspaceId);

    expect(await waitForRequestField(id, 'recipientIds')).toEqual([
      assignee.userId,
    ]);
  });

  test('notifies a registered recipient', async () => {
    const interviewer = await createInterviewer();
    await assignUsers([interviewer]);

    const id = await office.requestSync(workspaceId);

    expect(await interviewer.waitForMessage(id)).toMatchObject({
      type: 'syncRequest',
    });
  });

  test('is handled at once when it has no recipient', async () => {
    const id = await office.requestSync(workspaceId);

    expect(await waitForRequestField(id, 'handledAt')).toBeInstanceOf(Date);
  });

  describe('with two recipients', () => {
    let first;
    let second;

    beforeEach(async () => {
      first = await createInterviewer();
      second = await createInterviewer();
      await assignUsers([first, second]);
    });

    test('is handled when both acknowledge at once', async () => {
      const id = await office.requestSync(workspaceId);

      await Promise.all([first.acknowledge(id), second.acknowledge(id)]);

      expect(await waitForRequestField(id, 'handledAt')).toBeInstanceOf(Date);
    });

    test('counts an acknowledgement for earlier requests, not later ones', async () => {
      const earlierId = await office.requestSync(workspaceId);
      const laterId = await office.requestSync(workspaceId);
      await waitForRequestField(laterId, 'recipientIds');

      await first.acknowledge(earlierId);
      await second.acknowledge(laterId);
      await waitForRequestField(earlierId, 'handledAt');

      expect((await office.getSyncRequest(laterId)).handledAt).toBeUndefined();
    });
  });
});
