/* global XMLHttpRequest */
import { getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { createApi } from './api/createApi.js';
import { MediaStore } from './api/MediaStore.js';
import { PushService } from './api/PushService.js';
import { createXhrTransport } from './api/xhrTransport.js';
import { createDeviceServices } from './device/createDeviceServices.js';
import { createStorageServices } from './storage/createStorageServices.js';

/** Assembles `services` for the two phone entry points. `config` is that of `createApi`. */
export function createPhoneServices(config) {
  const devices = createDeviceServices();
  const transport = createXhrTransport({ XMLHttpRequest });
  const api = createApi({
    config,
    persistence: devices.keychain,
    createAuthPersistence: getReactNativePersistence,
    transport,
  });
  return {
    ...devices,
    ...api,
    ...createStorageServices(devices),
    pushService: new PushService({
      registrationApi: api.registrationApi,
      permissions: devices.permissions,
      notifications: devices.notifications,
      platform: Platform.OS,
    }),
    mediaStore: new MediaStore({ responseApi: api.responseApi, transport }),
  };
}
