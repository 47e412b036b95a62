import { appState } from './appState.js';
import { backgroundTasks } from './backgroundTasks.js';
import { clock } from './clock.js';
import { colorScheme } from './colorScheme.js';
import { createId } from './createId.js';
import { deviceInfo } from './deviceInfo.js';
import { createDocumentPicker } from './documentPicker.js';
import { fileSystem } from './fileSystem.js';
import { geolocation } from './geolocation.js';
import { imageResizer } from './imageResizer.js';
import { keychain } from './keychain.js';
import { localization } from './localization.js';
import { networkStatus } from './networkStatus.js';
import { createNotifications } from './notifications.js';
import { openDatabase } from './openDatabase.js';
import { permissions } from './permissions.js';
import { createPhotoPicker } from './photoPicker.js';
import { shareSheet } from './shareSheet.js';

/** Every device adapter of a phone. An entry point calls it once. */
export function createDeviceServices() {
  return {
    appState,
    backgroundTasks,
    clock,
    colorScheme,
    createId,
    deviceInfo,
    documentPicker: createDocumentPicker({ fileSystem }),
    fileSystem,
    geolocation,
    imageResizer,
    keychain,
    localization,
    networkStatus,
    notifications: createNotifications(),
    openDatabase,
    permissions,
    photoPicker: createPhotoPicker({ fileSystem }),
    shareSheet,
  };
}
