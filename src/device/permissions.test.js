import { Linking, Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import * as library from 'react-native-permissions';
import { permissions } from './permissions.js';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-device-info', () => ({ isLocationEnabled: jest.fn() }));

function setLocationResults(platform, results) {
  jest.replaceProperty(Platform, 'OS', platform);
  library.checkMultiple.mockResolvedValue(results);
  library.requestMultiple.mockResolvedValue(results);
}

function setAndroidLocation(fine, coarse) {
  setLocationResults('android', {
    'android.permission.ACCESS_FINE_LOCATION': fine,
    'android.permission.ACCESS_COARSE_LOCATION': coarse,
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  isLocationEnabled.mockResolvedValue(true);
});

test.each([
  ['granted', 'granted', 'allowed'],
  ['denied', 'granted', 'approximate'],
  ['denied', 'denied', 'notAsked'],
])(
  'checks Android fine %s and coarse %s as %s',
  async (fine, coarse, status) => {
    setAndroidLocation(fine, coarse);
    expect(await permissions.checkPermission('location')).toBe(status);
  },
);

test.each(['denied', 'blocked'])(
  'reports a %s Android request',
  async status => {
    setAndroidLocation(status, status);
    expect(await permissions.requestPermission('location')).toBe(status);
  },
);

test.each([
  ['granted', 'full', 'allowed'],
  ['granted', 'reduced', 'approximate'],
  ['denied', null, 'notAsked'],
  ['blocked', null, 'blocked'],
])('checks iOS %s with accuracy %s as %s', async (result, accuracy, status) => {
  setLocationResults('ios', { 'ios.permission.LOCATION_WHEN_IN_USE': result });
  library.checkLocationAccuracy.mockImplementation(
    async () => accuracy ?? Promise.reject(new Error('Access is not granted')),
  );
  expect(await permissions.checkPermission('location')).toBe(status);
});

test('reports location that is switched off on the phone', async () => {
  setAndroidLocation('granted', 'granted');
  isLocationEnabled.mockResolvedValue(false);
  expect(await permissions.checkPermission('location')).toBe('switchedOff');
});

test('shows no prompt for a check', async () => {
  setAndroidLocation('denied', 'denied');
  await permissions.checkPermission('location');
  await permissions.checkPermission('notifications');
  expect(library.requestMultiple).not.toHaveBeenCalled();
  expect(library.requestNotifications).not.toHaveBeenCalled();
});

test('reports the outcome of a notification request', async () => {
  library.requestNotifications.mockResolvedValue({ status: 'blocked' });
  expect(await permissions.requestPermission('notifications')).toBe('blocked');
});

test("opens Android's location settings while location is switched off", async () => {
  setAndroidLocation('granted', 'granted');
  isLocationEnabled.mockResolvedValue(false);
  await permissions.openSettings('location');
  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
});

test("opens the app's settings for the camera while location is switched off", async () => {
  setAndroidLocation('granted', 'granted');
  isLocationEnabled.mockResolvedValue(false);

  await permissions.openSettings('camera');

  expect(library.openSettings).toHaveBeenCalledWith('application');
});
