import {
  appBackgrounded,
  connectionChanged,
  selectIsOnline,
} from '../redux/deviceSlice.js';
import { selectSession, selectStartupStatus } from '../redux/sessionSlice.js';
import { saveInterview } from './interviewAutosave.js';
import { refreshPermissions } from './permissions.js';
import { deleteRecoveryFiles } from './recovery.js';
import { restoreSession } from './session.js';
import { refreshFreeBytes } from './storageUsage.js';
import { runSync, syncNow } from './sync.js';

/** Dispatches the account thunk `thunk`, unless nobody is signed in. */
export const runIfSignedIn = thunk => (dispatch, getState) =>
  selectSession(getState()) === null ? undefined : dispatch(thunk);

/** Reads what can change while the app is not in the foreground. */
export const refreshDeviceState =
  () =>
  (dispatch, getState, { networkStatus }) =>
    Promise.allSettled([
      networkStatus
        .fetchIsOnline()
        .then(isOnline => dispatch(connectionChanged(isOnline))),
      dispatch(refreshPermissions()),
      dispatch(refreshFreeBytes()),
    ]);

/** Resolves once the stored state is loaded. It never waits for the network. */
export const startApp =
  () =>
  async (dispatch, getState, { appState }) => {
    await dispatch(restoreSession());
    await Promise.allSettled([
      dispatch(refreshDeviceState()),
      dispatch(deleteRecoveryFiles()),
    ]);
    if (appState.isForeground()) {
      dispatch(runIfSignedIn(runSync()));
    }
  };

export const handleForeground = () => async (dispatch, getState) => {
  // A background start before the first unlock cannot read the keychain.
  if (selectStartupStatus(getState()) === 'failed') {
    await dispatch(restoreSession());
  }
  await dispatch(refreshDeviceState());
  await dispatch(runIfSignedIn(runSync()));
};

export const handleBackground = () => dispatch => {
  dispatch(appBackgrounded());
  dispatch(runIfSignedIn(saveInterview()));
};

export const handleConnectionChange = isOnline => (dispatch, getState) => {
  const isReconnect = isOnline && !selectIsOnline(getState());
  dispatch(connectionChanged(isOnline));
  if (isReconnect) {
    dispatch(runIfSignedIn(syncNow()));
  }
};
