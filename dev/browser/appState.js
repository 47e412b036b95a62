import { appState as pageState } from '../../src/device/appState.js';
import { subscribeToSetting } from './deviceSettings.js';

/** On a phone, the interviewer leaves the app and returns to change these. */
const SYSTEM_SETTINGS = [
  'locationPermission',
  'notificationsPermission',
  'freeMegabytes',
];

export const appState = {
  isForeground: pageState.isForeground,
  subscribe(handler) {
    const unsubscribers = [
      pageState.subscribe(handler),
      ...SYSTEM_SETTINGS.map(name =>
        subscribeToSetting(name, () => {
          handler(false);
          handler(true);
        }),
      ),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  },
};
