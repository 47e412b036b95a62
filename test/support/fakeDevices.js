import { DeviceError } from '../../src/core/errors.js';
import { MemoryFileSystem } from './MemoryFileSystem.js';

function createEventSource() {
  const handlers = new Set();
  return {
    subscribe(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emit: value => [...handlers].forEach(handler => handler(value)),
  };
}

function createKeychain() {
  const items = new Map();
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    async setItem(key, text) {
      items.set(key, text);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}

function createPermissions() {
  return {
    statuses: { location: 'notAsked', notifications: 'notAsked' },
    /** What the interviewer answers to each system prompt. */
    promptAnswers: { location: 'allowed', notifications: 'allowed' },
    promptedNames: [],
    openedSettingsNames: [],
    async checkPermission(name) {
      return this.statuses[name];
    },
    async requestPermission(name) {
      this.promptedNames.push(name);
      this.statuses[name] = this.promptAnswers[name];
      return this.statuses[name];
    },
    async openSettings(name) {
      this.openedSettingsNames.push(name);
    },
  };
}

function createNotifications() {
  const presses = createEventSource();
  return {
    shown: [],
    /** Set before a start: the message whose tap launched the app. */
    launchMessage: null,
    async showNotification(notification) {
      this.shown.push(notification);
    },
    onPress(handler) {
      if (this.launchMessage) {
        handler(this.launchMessage);
        this.launchMessage = null;
      }
      return presses.subscribe(handler);
    },
    press: presses.emit,
  };
}

/** The pickers and the resizer write to the cache, as the native ones do. */
function createMediaDevices(fileSystem) {
  let fileCount = 0;
  function putCacheFile(content) {
    fileCount += 1;
    return fileSystem.putFile(`/cache/picked-${fileCount}`, content);
  }
  const photoPicker = {
    /** The next photo's content, or null to cancel. */
    nextPhoto: 'photo',
    async pickPhoto() {
      return this.nextPhoto && { uri: putCacheFile(this.nextPhoto) };
    },
    capturePhoto() {
      return this.pickPhoto();
    },
  };
  const documentPicker = {
    /** The next document, or null to cancel. */
    nextDocument: {
      fileName: 'permit.pdf',
      mimeType: 'application/pdf',
      content: 'document',
    },
    async pickDocument({ maxBytes }) {
      if (this.nextDocument === null) {
        return null;
      }
      const { fileName, mimeType, content } = this.nextDocument;
      if (content.length > maxBytes) {
        throw new DeviceError('file-too-large', `${fileName} is too large`);
      }
      const uri = putCacheFile(content);
      return { uri, fileName, mimeType, sizeBytes: content.length };
    },
  };
  const imageResizer = {
    resizePhoto: async uri => ({ uri: putCacheFile(fileSystem.readFile(uri)) }),
  };
  return { photoPicker, documentPicker, imageResizer };
}

/** Stateful stand-ins for the device adapters. Their state outlives a restart. */
export function createFakeDevices(clock) {
  const fileSystem = new MemoryFileSystem();
  return {
    fileSystem,
    ...createMediaDevices(fileSystem),
    keychain: createKeychain(),
    permissions: createPermissions(),
    notifications: createNotifications(),
    geolocation: {
      position: { lat: -6.9175, lng: 107.6191, accuracyM: 8 },
      async readPosition() {
        const takenAt = new Date(clock.now()).toISOString();
        return { ...this.position, takenAt };
      },
    },
    networkStatus: {
      ...createEventSource(),
      isOnline: true,
      async fetchIsOnline() {
        return this.isOnline;
      },
    },
    appState: {
      ...createEventSource(),
      isActive: true,
      isForeground() {
        return this.isActive;
      },
    },
    shareSheet: {
      sharedPaths: [],
      async shareFile(path) {
        this.sharedPaths.push(path);
      },
    },
    deviceInfo: { appVersion: '1.0.0' },
    localization: { getLanguageTags: () => ['en-US'] },
  };
}
