import { ApiError } from '../../src/core/errors.js';
import { FakeMediaStore } from '../FakeMediaStore.js';
import { throwIfAirplaneMode } from './airplaneMode.js';
import { getDeviceSettings } from './deviceSettings.js';
import { waitForDelay } from './waitForDelay.js';

const SLOW_STEP_COUNT = 40;
const SLOW_STEP_MS = 500;

function throwIfInterrupted(signal) {
  throwIfAirplaneMode();
  if (signal?.aborted) {
    throw new ApiError('aborted', 'The upload was aborted');
  }
  if (getDeviceSettings().mediaMode === 'failing') {
    throw new ApiError('upload-failed', 'The media store answered HTTP 500');
  }
}

/** A FakeMediaStore that follows airplane mode and the `mediaMode` setting. */
export function createMediaStore() {
  const mediaStore = new FakeMediaStore();
  mediaStore.beforeUpload = async ({ sizeBytes, onProgress, signal }) => {
    throwIfInterrupted(signal);
    for (
      let step = 1;
      step <= SLOW_STEP_COUNT && getDeviceSettings().mediaMode === 'slow';
      step++
    ) {
      await waitForDelay(SLOW_STEP_MS);
      throwIfInterrupted(signal);
      onProgress(Math.round((sizeBytes * step) / SLOW_STEP_COUNT));
    }
  };
  return mediaStore;
}
