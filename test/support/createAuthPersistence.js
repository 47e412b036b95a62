/**
 * Stands in for `getReactNativePersistence`, which Firebase's Node
 * build does not export. Returns a class that Auth accepts as its `persistence`.
 */
export function createAuthPersistence(storage) {
  return class {
    type = 'LOCAL';

    async _isAvailable() {
      return true;
    }

    async _get(key) {
      return JSON.parse(await storage.getItem(key));
    }

    _set(key, value) {
      return storage.setItem(key, JSON.stringify(value));
    }

    _remove(key) {
      return storage.removeItem(key);
    }

    _addListener() {}

    _removeListener() {}
  };
}
