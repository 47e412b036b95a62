import { randomUUID } from 'node:crypto';
import {
  applicationDefault,
  deleteApp,
  initializeApp,
} from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { AdminError } from './AdminError.js';

/** Reports missing or refused credentials for a real project before any operation starts. */
export async function assertCredentials() {
  try {
    await applicationDefault().getAccessToken();
  } catch (error) {
    throw new AdminError(
      `No usable credentials. Set GOOGLE_APPLICATION_CREDENTIALS to a service account key file. Cause: ${error.message}`,
    );
  }
}

/**
 * Opens the Admin SDK clients that every operation takes as its first argument.
 * The SDK uses the emulators when FIRESTORE_EMULATOR_HOST and
 * FIREBASE_AUTH_EMULATOR_HOST are set, and application default credentials otherwise.
 */
export function openConnection({ projectId }) {
  if (process.env.FIRESTORE_EMULATOR_HOST) {
    // Emulators need no credentials, so the SDK must not probe for a metadata server.
    process.env.METADATA_SERVER_DETECTION = 'none';
  }
  const app = initializeApp({ projectId }, randomUUID());
  const firestore = getFirestore(app);
  return {
    auth: getAuth(app),
    firestore,
    async close() {
      await firestore.terminate();
      await deleteApp(app);
    },
  };
}
