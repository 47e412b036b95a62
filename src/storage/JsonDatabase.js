import chunk from 'lodash-es/chunk.js';
import { StorageError } from '../core/errors.js';
import { parseJson } from '../core/parseJson.js';
import { exceedsUtf8Bytes } from '../core/textLength.js';

/** SQLite binds at most 999 parameters in one statement. */
const MAX_BATCH_SIZE = 900;
/** Android stores a larger row, but cannot read it back. */
const MAX_VALUE_BYTES = 1_900_000;

/** Joins segments into a key. A segment can be any text. */
export function buildKey(...segments) {
  return segments.map(encodeURIComponent).join('/');
}

function serializeValue(key, value) {
  const text = JSON.stringify(value);
  if (exceedsUtf8Bytes(text, MAX_VALUE_BYTES)) {
    throw new StorageError(
      'value-too-large',
      `The value of key "${key}" exceeds ${MAX_VALUE_BYTES} bytes`,
    );
  }
  return text;
}

function throwStorageError(cause) {
  throw new StorageError('storage-failed', cause.message, { cause });
}

/** JSON values in one AsyncStorage database. */
export class JsonDatabase {
  constructor(asyncStorage) {
    this.asyncStorage = asyncStorage;
  }

  /** Returns the stored text of each key, or null, in the order of `keys`. */
  async readTexts(keys) {
    const texts = [];
    for (const batch of chunk(keys, MAX_BATCH_SIZE)) {
      const textsByKey = await this.asyncStorage
        .getMany(batch)
        .catch(throwStorageError);
      texts.push(...batch.map(key => textsByKey[key] ?? null));
    }
    return texts;
  }

  /** Returns null for a key that is absent or cannot be parsed. */
  async readValue(key) {
    const [text] = await this.readTexts([key]);
    return parseJson(text);
  }

  /** Writes all of `valuesByKey` or none. */
  async writeValues(valuesByKey) {
    const entries = Object.entries(valuesByKey).map(([key, value]) => [
      key,
      serializeValue(key, value),
    ]);
    await this.asyncStorage
      .setMany(Object.fromEntries(entries))
      .catch(throwStorageError);
  }

  async removeKeys(keys) {
    for (const batch of chunk(keys, MAX_BATCH_SIZE)) {
      await this.asyncStorage.removeMany(batch).catch(throwStorageError);
    }
  }

  /** Lists the keys below `segments`. It scans every key: avoid it at startup. */
  async listKeys(...segments) {
    const prefix = segments.length > 0 ? `${buildKey(...segments)}/` : '';
    const keys = await this.asyncStorage.getAllKeys().catch(throwStorageError);
    return keys.filter(key => key.startsWith(prefix));
  }

  /** Estimates the stored size as the length of all values. */
  async measureSize() {
    let characterCount = 0;
    for (const batch of chunk(await this.listKeys(), 100)) {
      for (const text of await this.readTexts(batch)) {
        characterCount += text?.length ?? 0;
      }
    }
    return characterCount;
  }
}
