import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { geolocation } from './geolocation.js';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const POSITION = {
  coords: { latitude: 11.8, longitude: 13.2, accuracy: 9, altitude: 300 },
  timestamp: Date.UTC(2026, 2, 1, 9, 30),
};

const readPosition = () => geolocation.readPosition({ timeoutMs: 15000 });

function failHighAccuracyRequests(code) {
  Geolocation.getCurrentPosition.mockImplementation(
    (resolve, reject, options) =>
      options.enableHighAccuracy
        ? reject({ code, message: 'No fix' })
        : resolve(POSITION),
  );
}

beforeEach(() => {
  Geolocation.getCurrentPosition.mockImplementation(resolve =>
    resolve(POSITION),
  );
});

test('never prompts and does not use Google Play services', () => {
  expect(Geolocation.setRNConfiguration.mock.lastCall[0]).toMatchObject({
    skipPermissionRequests: true,
    locationProvider: 'android',
  });
});

test('converts a fix to the stored shape', async () => {
  expect(await readPosition()).toEqual({
    lat: 11.8,
    lng: 13.2,
    accuracyM: 9,
    takenAt: '2026-03-01T09:30:00.000Z',
  });
});

test('requests a fresh high-accuracy fix with a native timeout', async () => {
  await readPosition();
  expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toMatchObject({
    enableHighAccuracy: true,
    maximumAge: 0,
    timeout: 15000,
  });
});

test('reads a position on Android with approximate access only', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  failHighAccuracyRequests(2);
  expect(await readPosition()).toMatchObject({ lat: 11.8 });
});

test('does not start a second request after a timeout', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  failHighAccuracyRequests(3);
  await expect(readPosition()).rejects.toMatchObject({
    code: 'position-unavailable',
  });
});
