import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { DeviceError } from '../core/errors.js';

const POSITION_UNAVAILABLE = 2;

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  // Android's own LocationManager works without Google Play services.
  locationProvider: 'android',
});

/**
 * The timeout is native on both platforms, so it also fires while Android has
 * paused JavaScript timers. `maximumAge: 0` relies on the library's patch in
 * patches/: unpatched, both platforms can answer with a cached fix.
 */
function requestPosition({ timeoutMs, enableHighAccuracy }) {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(resolve, reject, {
      timeout: timeoutMs,
      enableHighAccuracy,
      maximumAge: 0,
      distanceFilter: 0,
    });
  });
}

async function requestBestPosition(timeoutMs) {
  try {
    return await requestPosition({ timeoutMs, enableHighAccuracy: true });
  } catch (error) {
    // With approximate access only, Android refuses high accuracy at once.
    if (Platform.OS === 'android' && error.code === POSITION_UNAVAILABLE) {
      return requestPosition({ timeoutMs, enableHighAccuracy: false });
    }
    throw error;
  }
}

export const geolocation = {
  async readPosition({ timeoutMs }) {
    try {
      const { coords, timestamp } = await requestBestPosition(timeoutMs);
      return {
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
        takenAt: new Date(timestamp).toISOString(),
      };
    } catch (error) {
      throw new DeviceError('position-unavailable', error.message);
    }
  },
};
