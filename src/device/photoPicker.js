import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { DeviceError } from '../core/errors.js';

/** No size or quality option, so that the photo is encoded once, by the resizer. */
const PICKER_OPTIONS = { mediaType: 'photo' };

const ERROR_CODES = {
  camera_unavailable: 'camera-unavailable',
  permission: 'camera-denied',
};

/** The picker resolves in every case, with the outcome in its result. */
function parseResult({ didCancel, errorCode, errorMessage, assets }) {
  if (didCancel) {
    return null;
  }
  if (errorCode || !assets?.length) {
    throw new DeviceError(
      ERROR_CODES[errorCode] ?? 'picker-failed',
      errorMessage ?? `The image picker returned no photo (${errorCode})`,
    );
  }
  return { uri: assets[0].uri };
}

/** Without access the picker fails on Android, and stays black on iOS. */
async function requestCameraAccess() {
  const status = await request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  );
  if (status !== RESULTS.GRANTED) {
    throw new DeviceError(
      'camera-denied',
      `The camera permission is ${status}`,
    );
  }
}

/** A result's `uri` still has its EXIF data; the caller deletes it from the cache. */
export function createPhotoPicker({ fileSystem }) {
  /** The library writes to the cache on Android, but to tmp/ on iOS. */
  async function moveToCache(photo) {
    if (photo === null || Platform.OS !== 'ios') {
      return photo;
    }
    const path = `${fileSystem.cacheDirectory}/${photo.uri.split('/').pop()}`;
    try {
      await fileSystem.copyFile(photo.uri, path);
    } finally {
      await fileSystem.deletePath(photo.uri);
    }
    return { uri: fileSystem.getUri(path) };
  }

  return {
    async capturePhoto() {
      await requestCameraAccess();
      return moveToCache(parseResult(await launchCamera(PICKER_OPTIONS)));
    },

    /** The system photo picker needs no permission on either platform. */
    async pickPhoto() {
      return moveToCache(parseResult(await launchImageLibrary(PICKER_OPTIONS)));
    },
  };
}
