// The entry point of debug builds on a phone. The emulators listen on the
// computer's loopback address: the iOS simulator shares it, and
// `npm run android` forwards their ports to the Android device.
import { Platform } from 'react-native';
import firebaseSettings from '../firebase.json';
import { createPhoneServices } from '../src/createPhoneServices.js';
import { DatePicker } from '../src/device/DatePicker.js';
import { registerApp } from '../src/registerApp.js';
import { buildEmulatorConfig, DEMO_PROJECT_ID } from './emulatorConfig.js';
import { FakeMediaStore } from './FakeMediaStore.js';
import { FakePush } from './FakePush.js';

function getEmulatorAddress(name) {
  const { host, port } = firebaseSettings.emulators[name];
  return `${host}:${port}`;
}

const services = createPhoneServices(
  buildEmulatorConfig(DEMO_PROJECT_ID, {
    auth: getEmulatorAddress('auth'),
    firestore: getEmulatorAddress('firestore'),
    functions: getEmulatorAddress('functions'),
  }),
);

registerApp({
  services: {
    ...services,
    pushService: new FakePush({
      permissions: services.permissions,
      notifications: services.notifications,
      platform: Platform.OS,
    }),
    mediaStore: new FakeMediaStore(),
  },
  DatePicker,
});
