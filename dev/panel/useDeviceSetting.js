import { useCallback, useSyncExternalStore } from 'react';
import {
  getDeviceSettings,
  subscribeToSetting,
  updateDeviceSettings,
} from '../browser/deviceSettings.js';

/** Returns `{ value, onChange }` for one setting of the simulated phone. */
export function useDeviceSetting(name) {
  const subscribe = useCallback(
    handler => subscribeToSetting(name, handler),
    [name],
  );
  return {
    value: useSyncExternalStore(subscribe, () => getDeviceSettings()[name]),
    onChange: value => updateDeviceSettings({ [name]: value }),
  };
}
