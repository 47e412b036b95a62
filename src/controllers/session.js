import { ApiError, CodedError } from '../core/errors.js';
import { createAccountThunk } from '../redux/createAccountThunk.js';
import { selectIsOnline, selectPreferences } from '../redux/deviceSlice.js';
import {
  responseSaved,
  selectFailedResponses,
  selectQueuedResponses,
} from '../redux/responsesSlice.js';
import {
  sessionClosed,
  sessionOpened,
  startupStatusChanged,
  workspaceChanged,
} from '../redux/sessionSlice.js';
import { sessionRenewed } from '../redux/syncSlice.js';
import { runWithDeadline } from '../sync/scheduling.js';
import {
  readStoredSession,
  removeStoredSession,
  writeStoredSession,
} from '../sync/storedSession.js';
import { loadPreferences } from './preferences.js';
import { runSync } from './sync.js';

/** How long sign-out waits for the device registration to be removed. */
const UNREGISTER_TIMEOUT_MS = 3000;

/** Startup repeats this while signed out, so a failure leaves nothing for long. */
function clearCredentials({ auth, keychain }) {
  return Promise.allSettled([removeStoredSession(keychain), auth.signOut()]);
}

/** Opens the stored account, without the network and without Firebase Auth. */
export const restoreSession = () => async (dispatch, getState, services) => {
  dispatch(startupStatusChanged('loading'));
  try {
    await dispatch(loadPreferences());
    const session = selectPreferences(getState()).isSignedIn
      ? await readStoredSession(services.keychain)
      : null;
    if (session === null) {
      dispatch(sessionClosed());
      clearCredentials(services);
    } else {
      const storedData = await services.getAccountStorage(session).load();
      dispatch(sessionOpened({ session, ...storedData }));
    }
  } catch (error) {
    dispatch(
      startupStatusChanged(
        error.code === 'newer-format' ? 'newerFormat' : 'failed',
      ),
    );
  }
};

/** Opens Sign-in when the Session cannot be read. The account's data stays stored. */
export const skipStoredSession = () => sessionClosed();

/** A sign-in gives each permanently refused response another attempt. */
const syncAfterSignIn = createAccountThunk(
  async ({ dispatch, getState, storage }) => {
    const refusedResponses = selectFailedResponses(getState()).filter(
      summary => summary.lastError.isPermanent,
    );
    await Promise.allSettled(
      refusedResponses.map(async ({ id }) => {
        const response = await storage.responses.updateResponse(id, stored => ({
          ...stored,
          status: 'completed',
        }));
        dispatch(responseSaved(response));
      }),
    );
    await dispatch(runSync({ ignoreBackoff: true, isFullQuery: true }));
  },
);

export const signIn =
  (email, password) => async (dispatch, getState, services) => {
    const { auth, keychain, preferenceStorage } = services;
    const session = await auth.signIn(email.trim(), password);
    try {
      const storage = services.getAccountStorage(session);
      const storedData = await storage.load();
      await storage.account.writeFields({ registeredPushToken: null });
      await writeStoredSession(keychain, session);
      await preferenceStorage.writeFields({ isSignedIn: true });
      dispatch(sessionOpened({ session, ...storedData }));
    } catch (error) {
      await clearCredentials(services);
      throw error;
    }
    dispatch(syncAfterSignIn());
  };

/** Renews the current account's session; its local data stays open throughout. */
export const signInAgain = createAccountThunk(async (context, password) => {
  const { dispatch, services, session: openSession } = context;
  const session = await services.auth.signIn(openSession.email, password);
  if (session.userId !== openSession.userId) {
    await services.auth.signOut();
    throw new ApiError(
      'different-account',
      `The email now belongs to user ${session.userId}, not ${openSession.userId}`,
    );
  }
  await writeStoredSession(services.keychain, session);
  dispatch(workspaceChanged(session.workspaceId));
  dispatch(sessionRenewed());
  dispatch(syncAfterSignIn());
});

function assertQueueEmpty(state) {
  const unsyncedCount = selectQueuedResponses(state).length;
  if (unsyncedCount > 0) {
    throw new CodedError(
      'unsynced-responses',
      `Sign-out is blocked by ${unsyncedCount} unsynced responses`,
    );
  }
}

function tryUnregisterDevice({ clock, registrationApi }, session) {
  return runWithDeadline({ clock, budgetMs: UNREGISTER_TIMEOUT_MS }, () =>
    registrationApi.unregisterDevice(session).catch(() => {}),
  );
}

/** Drafts and synced responses stay stored for the account's next sign-in. */
export const signOut = createAccountThunk(async context => {
  const { dispatch, getState, services, session, isCurrent } = context;
  assertQueueEmpty(getState());
  if (selectIsOnline(getState())) {
    await tryUnregisterDevice(services, session);
  }
  if (!isCurrent()) {
    return;
  }
  assertQueueEmpty(getState());
  await services.preferenceStorage.writeFields({ isSignedIn: false });
  services.syncManager.stop();
  dispatch(sessionClosed());
  await clearCredentials(services);
});
