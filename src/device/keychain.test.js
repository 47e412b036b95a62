import { getGenericPassword } from 'react-native-keychain';
import { keychain } from './keychain.js';

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
        'AccessibleAfterFirstUnlockThisDeviceOnly',
    },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    setGenericPassword: async (username, password, options) =>
      entries.set(options.service, { username, password, options }),
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    resetGenericPassword: async ({ service }) => entries.delete(service),
  };
});

test('keeps one value per key', async () => {
  await keychain.setItem('session', 'first');
  await keychain.setItem('firebase:authUser:[DEFAULT]', 'second');
  expect(await keychain.getItem('session')).toBe('first');
});

test('returns null for a removed key', async () => {
  await keychain.setItem('session', 'first');
  await keychain.removeItem('session');
  expect(await keychain.getItem('session')).toBeNull();
});

test('stores for this device only, after first unlock, with no prompt', async () => {
  await keychain.setItem('session', 'first');
  const { options } = await getGenericPassword({ service: 'session' });
  expect(options).toEqual({
    service: 'session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});
