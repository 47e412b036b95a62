import { Buffer } from 'node:buffer';
import { DeviceError } from '../../src/core/errors.js';

const toPath = pathOrUri => pathOrUri.replace(/^file:\/\//, '');

/** The `fileSystem` service in memory. */
export class MemoryFileSystem {
  documentDirectory = '/documents';
  cacheDirectory = '/cache';
  freeBytes = 2 * 1024 ** 3;
  /** A Buffer for each path. */
  files = new Map();

  /** Stores `content` (text or a Buffer) and returns the file's URI. */
  putFile(path, content) {
    this.files.set(path, Buffer.from(content));
    return this.getUri(path);
  }

  readFile(pathOrUri) {
    const content = this.files.get(toPath(pathOrUri));
    if (!content) {
      throw new DeviceError('file-failed', `${pathOrUri} does not exist`);
    }
    return content;
  }

  listPaths(directory) {
    return [...this.files.keys()].filter(path =>
      path.startsWith(`${directory}/`),
    );
  }

  /** Moves every document, as an iOS upgrade moves the app's container. */
  moveDocumentDirectory(directory) {
    for (const path of this.listPaths(this.documentDirectory)) {
      const nextPath = path.replace(this.documentDirectory, directory);
      this.files.set(nextPath, this.files.get(path));
      this.files.delete(path);
    }
    this.documentDirectory = directory;
  }

  getUri(path) {
    return `file://${path}`;
  }

  async copyFile(source, destinationPath) {
    this.files.set(destinationPath, this.readFile(source));
  }

  async deletePath(pathOrUri) {
    const path = toPath(pathOrUri);
    [path, ...this.listPaths(path)].forEach(key => this.files.delete(key));
  }

  async hasFile(path) {
    return this.files.has(path);
  }

  async getFileSize(pathOrUri) {
    return this.readFile(pathOrUri).length;
  }

  async listFiles(directory) {
    return this.listPaths(directory).map(path => ({
      name: path.slice(directory.length + 1),
      sizeBytes: this.files.get(path).length,
    }));
  }

  async readBase64(path, { offset, length }) {
    return this.readFile(path).toString('base64', offset, offset + length);
  }

  async appendText(path, text) {
    const previous = this.files.get(path) ?? Buffer.alloc(0);
    this.files.set(path, Buffer.concat([previous, Buffer.from(text)]));
  }

  async getFreeBytes() {
    return this.freeBytes;
  }
}
