import { DeviceError } from '../../src/core/errors.js';
import { permissions } from './permissions.js';

/** Resolves with the chosen File, or null when cancelled. */
function chooseFile(mimeTypes) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mimeTypes.join(',');
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** Reads the content now: a File is only a reference to a path on disk. */
async function copyToCache(fileSystem, file) {
  const blob = new Blob([await file.arrayBuffer()], { type: file.type });
  return fileSystem.writeCacheFile(blob);
}

export function createPhotoPicker(fileSystem) {
  async function pickPhoto() {
    const file = await chooseFile(['image/*']);
    return file && { uri: await copyToCache(fileSystem, file) };
  }

  async function capturePhoto() {
    const status = await permissions.requestPermission('camera');
    if (status !== 'allowed') {
      throw new DeviceError('camera-denied', `Camera permission is ${status}`);
    }
    return pickPhoto();
  }

  return { capturePhoto, pickPhoto };
}

export function createDocumentPicker(fileSystem) {
  return {
    async pickDocument({ mimeTypes, maxBytes }) {
      const file = await chooseFile(mimeTypes);
      if (!file) {
        return null;
      }
      if (file.size > maxBytes) {
        throw new DeviceError(
          'file-too-large',
          `File size ${file.size} exceeds maxBytes ${maxBytes}`,
        );
      }
      return {
        uri: await copyToCache(fileSystem, file),
        fileName: file.name,
        mimeType: file.type || null,
        sizeBytes: file.size,
      };
    },
  };
}
