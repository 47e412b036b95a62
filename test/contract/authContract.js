import {
  createAccount,
  createMemoryKeychain,
  createSignedInClient,
  PASSWORD,
} from '../support/backendFixtures.js';

async function expectSignedIn(auth, { userId }) {
  expect(await auth.refreshSession()).toMatchObject({ userId });
}

async function expectSignedOut(auth) {
  await expect(auth.refreshSession()).rejects.toMatchObject({
    code: 'session-expired',
  });
}

export function describeAuthContract(backend) {
  const { office } = backend;
  const createAuth = (persistence = createMemoryKeychain()) =>
    backend.createApi({ persistence }).auth;

  describe('auth', () => {
    test('signs in with the workspace of the claim', async () => {
      const account = await createAccount(office);

      const session = await createAuth().signIn(account.email, PASSWORD);

      expect(session).toEqual({
        ...account,
        accessToken: expect.any(String),
        expiresAt: expect.stringMatching(/^\d{4}-.+Z$/),
      });
    });

    test.each([
      ['a wrong password', email => [email, 'wrong']],
      ['an empty password', email => [email, '']],
      ['an unknown email', email => [`x${email}`, PASSWORD]],
      ['a malformed email', () => ['not an email', PASSWORD]],
    ])('refuses %s as wrong credentials', async (_, getCredentials) => {
      const { email } = await createAccount(office);

      await expect(
        createAuth().signIn(...getCredentials(email)),
      ).rejects.toMatchObject({ code: 'wrong-credentials' });
    });

    test('refuses a disabled account', async () => {
      const { email, userId } = await createAccount(office);
      await office.disableUser(userId);

      await expect(createAuth().signIn(email, PASSWORD)).rejects.toMatchObject({
        code: 'account-disabled',
      });
    });

    test('leaves an account without a workspace signed out', async () => {
      const { email } = await createAccount(office, { workspaceId: null });
      const auth = createAuth();

      await expect(auth.signIn(email, PASSWORD)).rejects.toMatchObject({
        code: 'no-workspace',
      });
      await expectSignedOut(auth);
    });

    test('accepts the new password after a change', async () => {
      const { auth, session } = await createSignedInClient(backend);
      await office.setPassword(session.userId, 'new password');

      const { userId } = await auth.signIn(session.email, 'new password');

      expect(userId).toBe(session.userId);
    });

    test('keeps the user when signing in again fails', async () => {
      const { auth, session } = await createSignedInClient(backend);

      await expect(auth.signIn(session.email, 'wrong')).rejects.toThrow();

      await expectSignedIn(auth, session);
    });

    test('restores the user from the keychain', async () => {
      const { persistence, session } = await createSignedInClient(backend);

      const restoredSession = await createAuth(persistence).refreshSession();

      expect(restoredSession).toEqual(session);
    });

    test('restores the user after a keychain read has failed', async () => {
      const { persistence, session } = await createSignedInClient(backend);
      const keychain = {
        ...persistence,
        getItem: () => Promise.reject(new Error('locked')),
      };
      const auth = createAuth(keychain);
      await expect(auth.refreshSession()).rejects.toThrow('locked');

      keychain.getItem = persistence.getItem;

      await expectSignedIn(auth, session);
    });

    test('keeps the user when a keychain write fails', async () => {
      const { persistence, session } = await createSignedInClient(backend);
      await office.setWorkspaceClaim(session.userId, 'other');
      const auth = createAuth({
        ...persistence,
        setItem: () => Promise.reject(new Error('full')),
      });

      await auth.refreshSession({ force: true });

      await expectSignedIn(createAuth(persistence), session);
    });

    test('empties the keychain at sign-out', async () => {
      const { auth, persistence } = await createSignedInClient(backend);

      await auth.signOut();

      expect(persistence.items.size).toBe(0);
      await expectSignedOut(auth);
    });

    test.each(['other', null])(
      'reads the claim %s only at a forced refresh',
      async workspaceId => {
        const { auth, session } = await createSignedInClient(backend);
        await office.setWorkspaceClaim(session.userId, workspaceId);

        expect(await auth.refreshSession({ force: false })).toEqual(session);
        expect(await auth.refreshSession({ force: true })).toMatchObject({
          workspaceId,
        });
      },
    );

    test('reports an expired session when the refresh is refused', async () => {
      const { auth, session } = await createSignedInClient(backend);
      await office.disableUser(session.userId);

      await expect(auth.refreshSession({ force: true })).rejects.toMatchObject({
        code: 'session-expired',
      });
    });

    test('reports an expired session without a user', async () => {
      await expectSignedOut(createAuth());
    });

    test('makes a request without a user unauthenticated', async () => {
      const { auth, surveyApi, session } = await createSignedInClient(backend);
      await auth.signOut();

      await expect(surveyApi.countSurveys(session)).rejects.toMatchObject({
        code: 'unauthenticated',
      });
    });
  });
}
