const STORAGE_KEY = 'doorstep.deviceSettings';

const DEFAULT_SETTINGS = {
  isAirplaneMode: false,
  locationPermission: 'notAsked',
  notificationsPermission: 'notAsked',
  cameraPermission: 'notAsked',
  hasGpsFix: true,
  freeMegabytes: 12000,
  /** 'normal', 'slow' or 'failing'. */
  mediaMode: 'normal',
  revokedUserId: null,
  fontScale: 1,
  /** A CSS color-scheme; 'light dark' follows the computer. */
  colorScheme: 'light dark',
};

/**
 * The state of the simulated phone. It lives in localStorage, so the panel and
 * the app's frame share it and it survives a reload.
 */
export function getDeviceSettings() {
  return {
    ...DEFAULT_SETTINGS,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY)),
  };
}

export function updateDeviceSettings(changes) {
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ ...getDeviceSettings(), ...changes }),
  );
  // The browser notifies other documents only.
  window.dispatchEvent(new StorageEvent('storage', { key: STORAGE_KEY }));
}

/** Calls `handler(value)` when the setting changes. Returns an unsubscribe function. */
export function subscribeToSetting(name, handler) {
  let value = getDeviceSettings()[name];
  function handleStorageEvent() {
    const previousValue = value;
    value = getDeviceSettings()[name];
    if (value !== previousValue) {
      handler(value);
    }
  }
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
}
