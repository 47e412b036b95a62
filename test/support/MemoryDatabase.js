import { Buffer } from 'node:buffer';

const MAX_VALUE_BYTES = 2 * 1024 * 1024;
const MAX_BATCH_SIZE = 999;

function assertBatchSize(keys) {
  if (keys.length > MAX_BATCH_SIZE) {
    throw new Error(`A batch of ${keys.length} keys exceeds ${MAX_BATCH_SIZE}`);
  }
}

/** An AsyncStorage database in memory, with the limits that it has on Android. */
export class MemoryDatabase {
  values = new Map();

  async getMany(keys) {
    assertBatchSize(keys);
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  async setMany(textsByKey) {
    const entries = Object.entries(textsByKey);
    assertBatchSize(entries);
    for (const [key, text] of entries) {
      if (Buffer.byteLength(text) > MAX_VALUE_BYTES) {
        throw new Error(
          `The value of "${key}" exceeds ${MAX_VALUE_BYTES} bytes`,
        );
      }
    }
    entries.forEach(([key, text]) => this.values.set(key, text));
  }

  async removeMany(keys) {
    assertBatchSize(keys);
    keys.forEach(key => this.values.delete(key));
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }
}
