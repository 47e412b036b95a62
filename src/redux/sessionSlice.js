import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    startupStatus: 'loading',
    /** `{ userId, workspaceId, email }`. The token stays in the keychain. */
    session: null,
    /** Changes on each sign-in and sign-out. */
    sessionNumber: 0,
  },
  reducers: {
    /** The payload also holds the account's stored data, for the other slices. */
    sessionOpened(state, { payload }) {
      const { userId, workspaceId, email } = payload.session;
      state.startupStatus = 'ready';
      state.session = { userId, workspaceId, email };
      state.sessionNumber += 1;
    },
    sessionClosed(state) {
      state.startupStatus = 'ready';
      state.session = null;
      state.sessionNumber += 1;
    },
    workspaceChanged(state, { payload: workspaceId }) {
      state.session.workspaceId = workspaceId;
    },
    startupStatusChanged(state, { payload: startupStatus }) {
      state.startupStatus = startupStatus;
    },
  },
});

export const {
  sessionOpened,
  sessionClosed,
  workspaceChanged,
  startupStatusChanged,
} = sessionSlice.actions;

export const selectStartupStatus = state => state.session.startupStatus;
export const selectSession = state => state.session.session;
export const selectSessionNumber = state => state.session.sessionNumber;
