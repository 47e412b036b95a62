import { createSelector, createSlice } from '@reduxjs/toolkit';
import { isConnectionError } from '../core/errors.js';
import { selectFailedResponses } from './responsesSlice.js';
import { sessionOpened } from './sessionSlice.js';
import { selectAllSurveys } from './surveySelectors.js';
import { selectSurveyListStatus } from './surveysSlice.js';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    isRunning: false,
    lastSyncAt: null,
    /** The last failure outside an upload; a response keeps its own error. */
    runError: null,
    /** `{ sentBytes, totalBytes }` by attachment id. */
    transfers: {},
    syncRequest: null,
    isSessionExpired: false,
  },
  reducers: {
    syncStarted(state) {
      state.isRunning = true;
    },
    syncEnded(state, { payload: { lastSyncAt, runError } }) {
      state.isRunning = false;
      state.lastSyncAt = lastSyncAt ?? state.lastSyncAt;
      state.runError = runError;
    },
    transferProgressed(state, { payload: { attachmentId, ...progress } }) {
      state.transfers[attachmentId] = progress;
    },
    transferEnded(state, { payload: attachmentId }) {
      delete state.transfers[attachmentId];
    },
    syncRequestChanged(state, { payload: syncRequest }) {
      state.syncRequest = syncRequest;
    },
    sessionExpired(state) {
      state.isSessionExpired = true;
    },
    sessionRenewed(state) {
      state.isSessionExpired = false;
      state.runError = null;
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionOpened, (state, { payload }) => {
      state.lastSyncAt = payload.account.lastSyncAt;
      state.syncRequest = payload.account.syncRequest;
    });
  },
});

export const {
  syncStarted,
  syncEnded,
  transferProgressed,
  transferEnded,
  syncRequestChanged,
  sessionExpired,
  sessionRenewed,
} = syncSlice.actions;

export const selectIsSessionExpired = state => state.sync.isSessionExpired;
export const selectNewestSyncRequest = state => state.sync.syncRequest;

export function selectPendingSyncRequest(state) {
  const syncRequest = selectNewestSyncRequest(state);
  return syncRequest?.isAcknowledged === false ? syncRequest : null;
}

export const selectSyncStatus = createSelector(
  [state => state.sync, selectFailedResponses],
  ({ isRunning, lastSyncAt, runError, transfers }, failedResponses) => ({
    isRunning,
    lastSyncAt,
    lastError: failedResponses[0]?.lastError ?? runError,
    transfers,
  }),
);

/** Whether a connection fault left work undone, other than an upload. */
export function selectHasInterruptedSync(state) {
  return (
    [state.sync.runError, selectSurveyListStatus(state).error].some(
      error => error && isConnectionError(error),
    ) || selectAllSurveys(state).some(survey => survey.state === 'paused')
  );
}

/** Why uploads need the password again: 'expired', 'refused' or null. */
export function selectSignInReason(state) {
  // A sign-in rewrites credentials that the keychain can no longer decrypt.
  if (
    selectIsSessionExpired(state) ||
    state.sync.runError?.code === 'keychain-unreadable'
  ) {
    return 'expired';
  }
  const isRefused = selectFailedResponses(state).some(
    summary => summary.lastError.isPermanent,
  );
  return isRefused ? 'refused' : null;
}
