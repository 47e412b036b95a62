import { signInWithEmailAndPassword } from 'firebase/auth';
import { ApiError } from '../core/errors.js';
import { toApiError } from './firebaseErrors.js';

const SIGN_IN_CODES_BY_FIREBASE_CODE = new Map([
  ['auth/invalid-credential', 'wrong-credentials'],
  ['auth/wrong-password', 'wrong-credentials'],
  ['auth/user-not-found', 'wrong-credentials'],
  ['auth/invalid-email', 'wrong-credentials'],
  ['auth/missing-email', 'wrong-credentials'],
  ['auth/missing-password', 'wrong-credentials'],
  ['auth/user-disabled', 'account-disabled'],
  ['auth/too-many-requests', 'too-many-attempts'],
]);

async function readSession(user, shouldForceRefresh) {
  const { token, claims } = await user.getIdTokenResult(shouldForceRefresh);
  return {
    userId: user.uid,
    workspaceId: claims.workspaceId || null,
    email: user.email,
    accessToken: token,
    expiresAt: new Date(claims.exp * 1000).toISOString(),
  };
}

async function authenticateUser(auth, email, password) {
  try {
    const { user } = await signInWithEmailAndPassword(auth, email, password);
    const session = await readSession(user, false);
    if (!session.workspaceId) {
      throw new ApiError('no-workspace', 'The token has no workspaceId claim.');
    }
    return session;
  } catch (error) {
    const code = SIGN_IN_CODES_BY_FIREBASE_CODE.get(error.code);
    throw code ? new ApiError(code, error.message) : toApiError(error);
  }
}

export function createAuthApi(client) {
  return {
    /** A failed attempt leaves the current user signed in. */
    signIn(email, password) {
      return client.signIn(auth => authenticateUser(auth, email, password));
    },

    /** Makes no request. */
    signOut() {
      return client.signOut();
    },

    /** Without `force`, makes no request while the ID token is valid. */
    async refreshSession({ force = false } = {}) {
      try {
        return await client.runAsUser((_, user) => readSession(user, force));
      } catch (error) {
        throw error.code === 'unauthenticated'
          ? new ApiError('session-expired', error.message)
          : error;
      }
    },
  };
}
