import { createStore, delMany, entries, set } from 'idb-keyval';
import { BYTES_PER_MEGABYTE } from '../../src/core/index.js';
import { getDeviceSettings } from './deviceSettings.js';

function convertToPath(pathOrUri) {
  return pathOrUri.replace(/^file:\/\//, '');
}

/** Files as blobs in IndexedDB, mirrored in memory because `getUri` is synchronous. */
export class BrowserFileSystem {
  documentDirectory = '/documents';
  cacheDirectory = '/cache';

  static async open() {
    const store = createStore('doorstep-files', 'files');
    return new BrowserFileSystem(store, new Map(await entries(store)));
  }

  constructor(store, blobsByPath) {
    this.store = store;
    this.blobsByPath = blobsByPath;
    this.urlsByBlob = new WeakMap();
  }

  readBlob(pathOrUri) {
    const blob = this.blobsByPath.get(convertToPath(pathOrUri));
    if (!blob) {
      throw new Error(`No such file: ${pathOrUri}`);
    }
    return blob;
  }

  async writeBlob(path, blob) {
    await set(path, blob, this.store);
    this.blobsByPath.set(path, blob);
  }

  /** Stores `blob` as a native picker would, and returns its file:// URI. */
  async writeCacheFile(blob) {
    const path = `${this.cacheDirectory}/${crypto.randomUUID()}`;
    await this.writeBlob(path, blob);
    return `file://${path}`;
  }

  async copyFile(source, destinationPath) {
    await this.writeBlob(destinationPath, this.readBlob(source));
  }

  async deletePath(pathOrUri) {
    const target = convertToPath(pathOrUri);
    const paths = [...this.blobsByPath.keys()].filter(
      path => path === target || path.startsWith(`${target}/`),
    );
    await delMany(paths, this.store);
    paths.forEach(path => this.blobsByPath.delete(path));
  }

  async hasFile(path) {
    return this.blobsByPath.has(path);
  }

  async getFileSize(pathOrUri) {
    return this.readBlob(pathOrUri).size;
  }

  async listFiles(directory) {
    const prefix = `${directory}/`;
    return [...this.blobsByPath]
      .filter(([path]) => path.startsWith(prefix))
      .map(([path, blob]) => ({
        name: path.slice(prefix.length),
        sizeBytes: blob.size,
      }))
      .filter(file => !file.name.includes('/'));
  }

  async readBase64(path, { offset, length }) {
    const slice = this.readBlob(path).slice(offset, offset + length);
    const bytes = new Uint8Array(await slice.arrayBuffer());
    return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
  }

  async appendText(path, text) {
    const content = this.blobsByPath.get(path) ?? '';
    await this.writeBlob(path, new Blob([content, text]));
  }

  getUri(path) {
    const blob = this.blobsByPath.get(path);
    if (!blob) {
      return `file://${path}`;
    }
    if (!this.urlsByBlob.has(blob)) {
      this.urlsByBlob.set(blob, URL.createObjectURL(blob));
    }
    return this.urlsByBlob.get(blob);
  }

  async getFreeBytes() {
    return getDeviceSettings().freeMegabytes * BYTES_PER_MEGABYTE;
  }
}
