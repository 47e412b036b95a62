import { DeviceError } from '../../src/core/errors.js';
import { getDeviceSettings } from './deviceSettings.js';
import { waitForDelay } from './waitForDelay.js';

const FIX_DELAY_MS = 800;

export const geolocation = {
  async readPosition({ timeoutMs }) {
    const { hasGpsFix, locationPermission } = getDeviceSettings();
    await waitForDelay(hasGpsFix ? FIX_DELAY_MS : timeoutMs);
    if (!hasGpsFix) {
      throw new DeviceError(
        'position-unavailable',
        `No fix within ${timeoutMs} ms`,
      );
    }
    return {
      lat: -0.0917,
      lng: 34.768,
      accuracyM: locationPermission === 'approximate' ? 2000 : 8,
      takenAt: new Date().toISOString(),
    };
  },
};
