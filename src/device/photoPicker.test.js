import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { createPhotoPicker } from './photoPicker.js';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const PHOTO = { uri: 'file:///cache/photo.jpg' };

const fileUris = new Set();
const photoPicker = createPhotoPicker({
  fileSystem: {
    cacheDirectory: '/cache',
    getUri: path => `file://${path}`,
    copyFile: async (source, path) => fileUris.add(`file://${path}`),
    deletePath: async uri => fileUris.delete(uri),
  },
});

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  request.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({ assets: [{ ...PHOTO, width: 4000 }] });
  launchImageLibrary.mockResolvedValue({ assets: [PHOTO] });
});

test('returns the URI of the captured photo', async () => {
  expect(await photoPicker.capturePhoto()).toEqual(PHOTO);
});

test('moves an iOS photo from the temporary directory to the cache', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const uri = 'file:///tmp/photo.jpg';
  fileUris.add(uri);
  launchImageLibrary.mockResolvedValue({ assets: [{ uri }] });
  expect(await photoPicker.pickPhoto()).toEqual(PHOTO);
  expect([...fileUris]).toEqual([PHOTO.uri]);
});

test('returns null when the picker is cancelled', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await photoPicker.pickPhoto()).toBeNull();
});

test('rejects a capture when the camera permission is blocked', async () => {
  request.mockResolvedValue('blocked');
  await expect(photoPicker.capturePhoto()).rejects.toMatchObject({
    code: 'camera-denied',
  });
});

test('opens the gallery when the camera permission is blocked', async () => {
  request.mockResolvedValue('blocked');
  expect(await photoPicker.pickPhoto()).toEqual(PHOTO);
});

test.each([
  [{ errorCode: 'camera_unavailable' }, 'camera-unavailable'],
  [{ errorCode: 'permission' }, 'camera-denied'],
  [{ errorCode: 'others', errorMessage: 'Activity error' }, 'picker-failed'],
  [{ assets: [] }, 'picker-failed'],
])('rejects the result %j with %s', async (result, code) => {
  launchCamera.mockResolvedValue(result);
  await expect(photoPicker.capturePhoto()).rejects.toMatchObject({ code });
});
