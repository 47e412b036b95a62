import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_PREFERENCES } from '../core/preferences.js';
import { sessionClosed } from './sessionSlice.js';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    isOnline: true,
    /** How often the app has left the foreground. */
    backgroundCount: 0,
    freeBytes: null,
    permissions: { location: 'notAsked', notifications: 'notAsked' },
    preferences: DEFAULT_PREFERENCES,
    /** The message of a tapped notification, until the navigator opens it. */
    notificationTarget: null,
  },
  reducers: {
    connectionChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    appBackgrounded(state) {
      state.backgroundCount += 1;
    },
    freeBytesMeasured(state, { payload: freeBytes }) {
      state.freeBytes = freeBytes;
    },
    permissionsChanged(state, { payload: changes }) {
      Object.assign(state.permissions, changes);
    },
    preferencesChanged(state, { payload: changes }) {
      Object.assign(state.preferences, changes);
    },
    notificationTapped(state, { payload: message }) {
      state.notificationTarget = message;
    },
    notificationTargetCleared(state) {
      state.notificationTarget = null;
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionClosed, state => {
      state.notificationTarget = null;
    });
  },
});

export const {
  connectionChanged,
  appBackgrounded,
  freeBytesMeasured,
  permissionsChanged,
  preferencesChanged,
  notificationTapped,
  notificationTargetCleared,
} = deviceSlice.actions;

export const selectIsOnline = state => state.device.isOnline;
export const selectBackgroundCount = state => state.device.backgroundCount;
export const selectFreeBytes = state => state.device.freeBytes;
export const selectPermissions = state => state.device.permissions;
export const selectPreferences = state => state.device.preferences;
export const selectNotificationTarget = state =>
  state.device.notificationTarget;
