import { ApiError } from '../../src/core/errors.js';
import { getDeviceSettings, updateDeviceSettings } from './deviceSettings.js';

/**
 * Refuses a session that the panel has revoked, until the next sign-in. Firebase
 * does so when the ID token expires, within an hour; after a password change,
 * the Auth emulator never does.
 */
export function withSessionRevocation(auth) {
  return {
    ...auth,
    async signIn(email, password) {
      const session = await auth.signIn(email, password);
      updateDeviceSettings({ revokedUserId: null });
      return session;
    },
    async refreshSession(options) {
      const session = await auth.refreshSession(options);
      if (session.userId === getDeviceSettings().revokedUserId) {
        throw new ApiError('session-expired', 'The session was revoked.');
      }
      return session;
    },
  };
}
