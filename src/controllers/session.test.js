import { flushPromises, waitForever } from '../../test/support/promises.js';
import { queueInterviews } from '../../test/support/interviews.js';
import {
  EMAIL,
  PASSWORD,
  createSignedInPhone,
  createSignedOutPhone,
} from '../../test/support/scenario.js';
import { DeviceError } from '../core/errors.js';
import { selectTotalCounts } from '../redux/responsesSlice.js';
import { selectSession, selectStartupStatus } from '../redux/sessionSlice.js';
import { selectSignInReason } from '../redux/syncSlice.js';
import { signIn, signOut, skipStoredSession } from './session.js';

const WITH_NOTIFICATIONS = { permissions: { notifications: 'allowed' } };

test('trims the email', async () => {
  const { phone } = await createSignedOutPhone();

  await phone.dispatch(signIn(`  ${EMAIL} `, PASSWORD));

  expect(phone.select(selectSession).email).toBe(EMAIL);
});

test('does not trim the password', async () => {
  const { phone } = await createSignedOutPhone();

  await expect(
    phone.dispatch(signIn(EMAIL, `${PASSWORD} `)),
  ).rejects.toMatchObject({ code: 'wrong-credentials' });
});

test('keeps the token and the password out of the databases and the store', async () => {
  const { phone } = await createSignedInPhone();
  const { accessToken } = JSON.parse(
    phone.devices.keychain.items.get('session'),
  );

  const exposedText = JSON.stringify([
    [...phone.databases.values()].map(database => [...database.values]),
    phone.store.getState(),
  ]);

  expect(exposedText).not.toContain(accessToken);
  expect(exposedText).not.toContain(PASSWORD);
});

test('starts signed out after a reinstall that kept the keychain', async () => {
  const { phone } = await createSignedInPhone();
  phone.databases.clear();

  await phone.restart();

  expect(phone.select(selectSession)).toBeNull();
  expect(phone.devices.keychain.items.size).toBe(0);
});

test('opens the session on foreground after the keychain was unreadable', async () => {
  const { phone } = await createSignedInPhone();
  const { keychain } = phone.devices;
  const { getItem } = keychain;
  keychain.getItem = () => Promise.reject(new Error('The phone is locked'));
  await phone.restart();
  expect(phone.select(selectStartupStatus)).toBe('failed');

  keychain.getItem = getItem;
  await phone.setForeground(true);

  expect(phone.select(selectSession).email).toBe(EMAIL);
});

function makeUnreadable({ devices: { keychain } }, unreadableKey) {
  const { getItem } = keychain;
  keychain.getItem = key =>
    key === unreadableKey
      ? Promise.reject(
          new DeviceError('keychain-unreadable', 'The key is lost'),
        )
      : getItem(key);
}

test('uploads the queue after a sign-in that replaces an unreadable Session', async () => {
  const { phone } = await createSignedInPhone();
  await queueInterviews(phone, 1);
  makeUnreadable(phone, 'session');
  await phone.restart();
  await phone.setOnline(true);

  phone.dispatch(skipStoredSession());
  await phone.dispatch(signIn(EMAIL, PASSWORD));
  await flushPromises();

  expect(phone.select(selectTotalCounts).synced).toBe(1);
});

test('asks for the password when the refresh token is unreadable', async () => {
  const { phone } = await createSignedInPhone();
  makeUnreadable(phone, 'firebaseUser');

  await phone.restart();

  expect(phone.select(selectSignInReason)).toBe('expired');
});

test('refuses sign-out while a finished response is not synced', async () => {
  const { phone } = await createSignedInPhone();
  await queueInterviews(phone, 1);

  await expect(phone.dispatch(signOut())).rejects.toMatchObject({
    code: 'unsynced-responses',
  });
});

test('clears the keychain on sign-out', async () => {
  const { phone } = await createSignedInPhone();

  await phone.dispatch(signOut());

  expect(phone.devices.keychain.items.size).toBe(0);
});

test('removes the device registration on sign-out', async () => {
  const { phone, office, userId } = await createSignedInPhone(
    WITH_NOTIFICATIONS,
  );
  expect(await office.getDeviceRegistration(userId)).not.toBeNull();

  await phone.dispatch(signOut());

  expect(await office.getDeviceRegistration(userId)).toBeNull();
});

test('signs out although the server does not answer', async () => {
  const { phone } = await createSignedInPhone(WITH_NOTIFICATIONS);
  phone.interceptRequest = waitForever;

  phone.dispatch(signOut());
  await phone.clock.advance(3000);
  await flushPromises();

  expect(phone.select(selectSession)).toBeNull();
});
