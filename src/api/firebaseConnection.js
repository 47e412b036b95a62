import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  getFirestore,
  setLogLevel,
} from 'firebase/firestore/lite';

const USER_KEY_PREFIX = 'firebase:authUser:';

let appCount = 0;

/**
 * The storage behind Auth's persistence. It lives in memory and cannot fail,
 * because Auth deletes its user when its storage throws.
 */
function createUserStorage(connection, onUserChange) {
  return {
    async getItem(key) {
      return key.startsWith(USER_KEY_PREFIX) ? connection.userJson : null;
    },
    async setItem(key, userJson) {
      if (key.startsWith(USER_KEY_PREFIX) && userJson !== connection.userJson) {
        connection.userJson = userJson;
        onUserChange(connection);
      }
    },
    // Only the interviewer's own sign-out deletes the stored user.
    async removeItem() {},
  };
}

/**
 * Creates a Firebase app for at most one user, and returns
 * `{ app, auth, firestore, userJson }`. `userJson` is Auth's record of that user,
 * or null; `onUserChange(connection)` is called when Auth has changed it.
 */
export function createConnection({
  config,
  createAuthPersistence,
  userJson,
  onUserChange,
}) {
  const { apiKey, projectId, appId, emulators } = config;
  appCount += 1;
  const app = initializeApp(
    { apiKey, projectId, appId },
    { name: `doorstep-${appCount}`, automaticDataCollectionEnabled: false },
  );
  const connection = { app, userJson };
  connection.auth = initializeAuth(app, {
    persistence: createAuthPersistence(
      createUserStorage(connection, onUserChange),
    ),
  });
  connection.firestore = getFirestore(app);
  // At the default level, Firestore logs a failed request with its answers.
  setLogLevel('error');

  if (emulators) {
    connectAuthEmulator(connection.auth, `http://${emulators.auth}`, {
      disableWarnings: true,
    });
    const [host, port] = emulators.firestore.split(':');
    connectFirestoreEmulator(connection.firestore, host, Number(port));
  }
  return connection;
}
