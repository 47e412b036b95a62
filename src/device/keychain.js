import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { DeviceError } from '../core/errors.js';

/** Readable in a background run on a locked phone, with no biometric prompt. */
const WRITE_OPTIONS = {
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

/** Android refuses an empty username. Entries are told apart by service. */
const USERNAME = 'doorstep';

export const keychain = {
  /** Rejects before the first unlock, and for good if Android has lost its key. */
  async getItem(key) {
    const credentials = await getGenericPassword({ service: key }).catch(
      cause => {
        throw new DeviceError('keychain-unreadable', cause.message, { cause });
      },
    );
    return credentials ? credentials.password : null;
  },

  async setItem(key, text) {
    await setGenericPassword(USERNAME, text, {
      ...WRITE_OPTIONS,
      service: key,
    });
  },

  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
};
