import {
  errorCodes,
  isKnownType,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { DeviceError } from '../core/errors.js';

/** The original name can contain a slash, so the local copy does not use it. */
const COPY_FILE_NAME = 'document';

const CSV_MIME_TYPE = 'text/csv';
const ANDROID_CSV_MIME_TYPE = 'text/comma-separated-values';

/** iOS filters by uniform type identifier, Android by MIME type. */
function getPickerTypes(mimeTypes) {
  if (Platform.OS === 'ios') {
    return mimeTypes
      .map(value => isKnownType({ kind: 'mimeType', value }).UTType)
      .filter(Boolean);
  }
  return mimeTypes.includes(CSV_MIME_TYPE)
    ? [...mimeTypes, ANDROID_CSV_MIME_TYPE]
    : mimeTypes;
}

async function selectDocument(mimeTypes) {
  try {
    const [document] = await pick({ type: getPickerTypes(mimeTypes) });
    return document;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw new DeviceError('picker-failed', error.message, { cause: error });
  }
}

/** On Android, `uri` is a `content://` URI whose read grant is temporary. */
async function copyToCache(uri) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new DeviceError('picker-failed', copy.copyError);
  }
  return copy.localUri;
}

function createSizeError(sizeBytes, maxBytes) {
  return new DeviceError(
    'file-too-large',
    `The document has ${sizeBytes} bytes; maxBytes is ${maxBytes}`,
  );
}

export function createDocumentPicker({ fileSystem }) {
  return {
    async pickDocument({ mimeTypes, maxBytes }) {
      const document = await selectDocument(mimeTypes);
      if (!document) {
        return null;
      }
      if (document.size > maxBytes) {
        throw createSizeError(document.size, maxBytes);
      }

      // A cloud provider may report no size, so the copy is measured too.
      const uri = await copyToCache(document.uri);
      const sizeBytes = await fileSystem.getFileSize(uri);
      if (sizeBytes > maxBytes) {
        await fileSystem.deletePath(uri);
        throw createSizeError(sizeBytes, maxBytes);
      }

      const mimeType =
        document.type === ANDROID_CSV_MIME_TYPE ? CSV_MIME_TYPE : document.type;
      return {
        uri,
        fileName: document.name ?? COPY_FILE_NAME,
        mimeType: mimeType ?? null,
        sizeBytes,
      };
    },
  };
}
