import { clock } from '../../src/device/clock.js';
import { createId } from '../../src/device/createId.js';
import { localization } from '../../src/device/localization.js';
import { openDatabase } from '../../src/device/openDatabase.js';
import { createStorageServices } from '../../src/storage/createStorageServices.js';
import { FakePush } from '../FakePush.js';
import { appState } from './appState.js';
import { backgroundTasks } from './backgroundTasks.js';
import { BrowserFileSystem } from './BrowserFileSystem.js';
import { colorScheme } from './colorScheme.js';
import { geolocation } from './geolocation.js';
import { createImageResizer } from './imageResizer.js';
import { keychain } from './keychain.js';
import { createMediaStore } from './mediaStore.js';
import { networkStatus } from './networkStatus.js';
import { notifications } from './notifications.js';
import { permissions } from './permissions.js';
import { createDocumentPicker, createPhotoPicker } from './pickers.js';
import { createShareSheet } from './shareSheet.js';

/** Every service of the app except the API adapters. */
export async function createBrowserServices() {
  const fileSystem = await BrowserFileSystem.open();
  return {
    ...createStorageServices({ openDatabase, fileSystem }),
    appState,
    backgroundTasks,
    clock,
    colorScheme,
    createId,
    deviceInfo: { appVersion: '1.0' },
    documentPicker: createDocumentPicker(fileSystem),
    fileSystem,
    geolocation,
    imageResizer: createImageResizer(fileSystem),
    keychain,
    localization,
    mediaStore: createMediaStore(),
    networkStatus,
    notifications,
    permissions,
    photoPicker: createPhotoPicker(fileSystem),
    pushService: new FakePush({ permissions, notifications }),
    shareSheet: createShareSheet(fileSystem),
  };
}
