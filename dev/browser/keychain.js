const KEY_PREFIX = 'doorstep.keychain.';

export const keychain = {
  async getItem(key) {
    return localStorage.getItem(KEY_PREFIX + key);
  },
  async setItem(key, text) {
    localStorage.setItem(KEY_PREFIX + key, text);
  },
  async removeItem(key) {
    localStorage.removeItem(KEY_PREFIX + key);
  },
};
