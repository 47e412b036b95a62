import { ApiError } from '../../src/core/errors.js';
import { getDeviceSettings } from './deviceSettings.js';

export function throwIfAirplaneMode() {
  if (getDeviceSettings().isAirplaneMode) {
    throw new ApiError('network', 'The connection failed.');
  }
}

/** Fails requests in airplane mode, and loses the replies of those in flight. */
export function withAirplaneMode(transport) {
  return async (...args) => {
    throwIfAirplaneMode();
    const reply = await transport(...args);
    throwIfAirplaneMode();
    return reply;
  };
}
