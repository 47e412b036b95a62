import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { getFreeDiskStorage } from 'react-native-device-info';
import { convertPathToUri, convertToPath } from './fileUri.js';

function createParentDirectory(path) {
  return fs.mkdir(path.slice(0, path.lastIndexOf('/')));
}

export const fileSystem = {
  // AppDelegate.swift and the Android manifest exclude it from backups.
  documentDirectory: fs.DocumentDirectoryPath,
  cacheDirectory: fs.CachesDirectoryPath,

  getUri: convertPathToUri,

  hasFile: path => fs.exists(path),

  async copyFile(source, destinationPath) {
    await createParentDirectory(destinationPath);
    await fs.copyFile(convertToPath(source), destinationPath);
  },

  /** Deletes a file or a directory tree. A missing path is not an error. */
  async deletePath(pathOrUri) {
    const path = convertToPath(pathOrUri);
    if (await fs.exists(path)) {
      await fs.unlink(path);
    }
  },

  async getFileSize(pathOrUri) {
    const { size } = await fs.stat(convertToPath(pathOrUri));
    return size;
  },

  async listFiles(directory) {
    if (!(await fs.exists(directory))) {
      return [];
    }
    const entries = await fs.readDir(directory);
    return entries
      .filter(entry => entry.isFile())
      .map(({ name, size }) => ({ name, sizeBytes: size }));
  },

  /** `offset` must be inside the file: Android rejects a read at its end. */
  readBase64: (path, { offset, length }) =>
    fs.read(path, length, offset, 'base64'),

  async appendText(path, text) {
    await createParentDirectory(path);
    await fs.appendFile(path, text, 'utf8');
  },

  async getFreeBytes() {
    // On iOS, 'important' includes the caches that the system purges on demand.
    const freeBytes = await getFreeDiskStorage('important');
    if (Platform.OS === 'ios') {
      return freeBytes;
    }
    // Both figures are too high on Android: device-info adds the read-only
    // system partition, and the fs library adds the reserved blocks.
    const { freeSpace } = await fs.getFSInfo();
    return Math.min(freeBytes, freeSpace);
  },
};
