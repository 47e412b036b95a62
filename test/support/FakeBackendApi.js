import cloneDeep from 'lodash-es/cloneDeep.js';
import mapValues from 'lodash-es/mapValues.js';
import { ApiError } from '../../src/core/errors.js';
import { createFakeHandlers } from './FakeBackendHandlers.js';

const TOKEN_KEY = 'firebaseUser';

function toSession({ userId, workspaceId, email, ...token }) {
  return {
    userId,
    workspaceId,
    email,
    accessToken: `token-${token.sequenceNumber}`,
    expiresAt: new Date(token.expiresAtMs).toISOString(),
  };
}

/** The client side of a FakeBackend: the signed-in user, and each request. */
export function createFakeApi(server, { persistence, transport }) {
  /** `{ token }`. Sign-in and sign-out replace it; a refresh changes its token. */
  let connection = null;

  async function getConnection() {
    if (!connection) {
      const tokenJson = await persistence.getItem(TOKEN_KEY);
      connection ??= { token: JSON.parse(tokenJson ?? 'null') };
    }
    return connection;
  }

  /** Returns null if there is no user, or the refresh is refused. */
  async function getToken(force) {
    const userConnection = await getConnection();
    const { token } = userConnection;
    if (!token || (!force && server.now() < token.expiresAtMs)) {
      return token;
    }
    const nextToken = await transport(
      { name: 'refreshSession', args: [{ force }] },
      async () => server.refreshToken(token),
    );
    userConnection.token = nextToken;
    if (nextToken && userConnection === connection) {
      // Like the real client, this keeps working if the keychain does not.
      persistence.setItem(TOKEN_KEY, JSON.stringify(nextToken)).catch(() => {});
    }
    return nextToken;
  }

  const auth = {
    async signIn(email, password) {
      const token = await transport(
        { name: 'signIn', args: [email, password] },
        async () => server.signIn(email, password),
      );
      if (!token.workspaceId) {
        throw new ApiError(
          'no-workspace',
          'The token has no workspaceId claim.',
        );
      }
      connection = { token };
      await persistence.setItem(TOKEN_KEY, JSON.stringify(token));
      return toSession(token);
    },

    async signOut() {
      connection = { token: null };
      await persistence.removeItem(TOKEN_KEY);
    },

    async refreshSession({ force = false } = {}) {
      const token = await getToken(force);
      if (!token) {
        throw new ApiError('session-expired', 'No user is signed in.');
      }
      return toSession(token);
    },
  };

  function createMethod(handler, name) {
    return async (...args) => {
      const sentArgs = cloneDeep(args);
      const token = await getToken(false);
      if (!token) {
        throw new ApiError('unauthenticated', 'No user is signed in.');
      }
      return transport({ name, args }, async () => {
        server.verifyToken(token);
        return handler(token, ...sentArgs);
      });
    };
  }

  return {
    auth,
    ...mapValues(createFakeHandlers(server), handlers =>
      mapValues(handlers, createMethod),
    ),
  };
}
