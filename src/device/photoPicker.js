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

/** A result's `uri` is a temporary file that still has its EXIF data. */
export const photoPicker = {
  async capturePhoto() {
    // Without the permission the picker fails on Android, and shows a black
    // viewfinder on iOS.
    const status = await request(
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.CAMERA
        : PERMISSIONS.ANDROID.CAMERA,
    );
    if (status !== RESULTS.GRANTED) {
      throw new DeviceError(
        'camera-denied',
        `The camera permission is ${status}`,
      );
    }
    return parseResult(await launchCamera(PICKER_OPTIONS));
  },

  /** The system photo picker needs no permission on either platform. */
  pickPhoto: async () => parseResult(await launchImageLibrary(PICKER_OPTIONS)),
};
