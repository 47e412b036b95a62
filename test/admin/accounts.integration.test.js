import {
  createUsers,
  createWorkspace,
  getStatus,
  requestSync,
  setPassword,
  setUserDisabled,
} from '../../admin/index.js';
import { listMembers } from '../../admin/users.js';
import { createMemoryKeychain } from '../support/backendFixtures.js';
import { createEmulatorApi } from '../support/emulatorApi.js';
import { buildQuestion } from '../support/questionBuilders.js';
import { setUpWorkspaces } from './TestWorkspace.js';

const { connection, createTestWorkspace } = setUpWorkspaces();
let workspace;
beforeEach(async () => {
  workspace = await createTestWorkspace();
});

function signIn({ email, password }) {
  const { auth } = createEmulatorApi({
    persistence: createMemoryKeychain(),
  });
  return auth.signIn(email, password);
}

function createAccounts(emails, options) {
  return createUsers(connection, {
    workspaceId: workspace.id,
    emails,
    ...options,
  });
}

describe('createWorkspace', () => {
  test('keeps an existing workspace', async () => {
    await expect(
      createWorkspace(connection, { workspaceId: workspace.id, name: 'Other' }),
    ).rejects.toThrow('already exists');
    expect(await workspace.readDocument(`workspaces/${workspace.id}`)).toEqual({
      name: 'Test',
    });
  });

  test.each(['a/b', '..', '__proto__', ''])(
    'refuses the id %j',
    async workspaceId => {
      await expect(
        createWorkspace(connection, { workspaceId, name: 'Test' }),
      ).rejects.toThrow('is invalid');
    },
  );
});

describe('createUsers', () => {
  test('creates an account that signs in to its workspace', async () => {
    const account = await workspace.createUser();
    expect(await signIn(account)).toMatchObject({
      userId: account.userId,
      workspaceId: workspace.id,
    });
  });

  test('generates a different password for each account', async () => {
    const [first, second] = await createAccounts([
      workspace.getEmail('a'),
      workspace.getEmail('b'),
    ]);
    expect(first.password).not.toBe(second.password);
  });

  test('treats emails that differ in case and padding as one', async () => {
    const email = workspace.getEmail('a');
    expect(
      await createAccounts([` ${email.toUpperCase()}`, email]),
    ).toMatchObject([{ email }]);
  });

  test('creates none when one email is malformed', async () => {
    await expect(
      createAccounts([workspace.getEmail('a'), 'b@example']),
    ).rejects.toThrow('"b@example" is not an email address');
    expect(await listMembers(connection, workspace.id)).toEqual([]);
  });

  test('creates none when one email has an account', async () => {
    const { email } = await (await createTestWorkspace()).createUser();
    await expect(
      createAccounts([workspace.getEmail('a'), email]),
    ).rejects.toThrow(`${email} already has an account`);
    expect(await listMembers(connection, workspace.id)).toEqual([]);
  });

  test('removes the created accounts when Auth refuses a later one', async () => {
    const emails = [workspace.getEmail('a'), workspace.getEmail('b')];
    const auth = Object.create(connection.auth);
    auth.createUser = credentials =>
      credentials.email === emails[1]
        ? Promise.reject(new Error('Quota exceeded'))
        : connection.auth.createUser(credentials);

    await expect(
      createUsers(
        { ...connection, auth },
        { workspaceId: workspace.id, emails },
      ),
    ).rejects.toThrow(`${emails[1]}: Quota exceeded`);
    expect(await listMembers(connection, workspace.id)).toEqual([]);
  });

  test.each([
    [{ password: 'seven77' }, 'the minimum is 8'],
    [{ workspaceId: 'no-such-workspace' }, 'does not exist'],
  ])('refuses %j', async (options, expectedMessage) => {
    await expect(
      createAccounts([workspace.getEmail('a')], options),
    ).rejects.toThrow(expectedMessage);
  });
});

test('setPassword replaces the password', async () => {
  const account = await workspace.createUser();
  const password = await setPassword(connection, { email: account.email });
  await expect(signIn(account)).rejects.toMatchObject({
    code: 'wrong-credentials',
  });
  await expect(signIn({ ...account, password })).resolves.toMatchObject({
    userId: account.userId,
  });
});

test('an account cannot sign in while it is disabled', async () => {
  const account = await workspace.createUser();
  await setUserDisabled(connection, { email: account.email, isDisabled: true });
  await expect(signIn(account)).rejects.toMatchObject({
    code: 'account-disabled',
  });
  await setUserDisabled(connection, {
    email: account.email,
    isDisabled: false,
  });
  await expect(signIn(account)).resolves.toMatchObject({
    userId: account.userId,
  });
});

describe('getStatus', () => {
  const fetchStatus = options =>
    getStatus(connection, { workspaceId: workspace.id, ...options });

  test('counts the responses of each member, and of former members together', async () => {
    const first = await workspace.createUser('a');
    const second = await workspace.createUser('b');
    await workspace.addResponse({}, { interviewerId: first.userId });
    await workspace.addResponse({}, { interviewerId: first.userId });
    await workspace.addResponse({}, { interviewerId: 'former-member' });

    expect(await fetchStatus()).toMatchObject({
      interviewers: [
        { email: first.email, responseCount: 2 },
        { email: second.email, responseCount: 0 },
      ],
      formerMemberResponseCount: 1,
      syncRequest: null,
    });
  });

  test('counts one survey when given its id', async () => {
    const { userId: interviewerId } = await workspace.createUser();
    await workspace.publishSurvey([buildQuestion('q', 'text')]);
    await workspace.addResponse({}, { interviewerId });
    await workspace.addResponse({}, { interviewerId, surveyId: 'another' });

    const { interviewers } = await fetchStatus({
      surveyId: workspace.surveyId,
    });
    expect(interviewers).toMatchObject([{ responseCount: 1 }]);
  });

  test('reports only acknowledgements of the newest request', async () => {
    const acknowledge = (requestId, { userId }, draftCount) =>
      connection.firestore
        .doc(`syncRequests/${requestId}/acknowledgements/${userId}`)
        .set({ handledAt: new Date(0), draftCount });
    const options = { workspaceId: workspace.id };
    await acknowledge(
      await requestSync(connection, options),
      await workspace.createUser('a'),
      1,
    );
    await acknowledge(
      await requestSync(connection, options),
      await workspace.createUser('b'),
      3,
    );

    expect((await fetchStatus()).interviewers).toMatchObject([
      { handledAt: null, draftCount: null },
      { handledAt: new Date(0), draftCount: 3 },
    ]);
  });
});
