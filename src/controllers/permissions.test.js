import { flushPromises } from '../../test/support/promises.js';
import { conductInterview } from '../../test/support/interviews.js';
import { createSignedInPhone } from '../../test/support/scenario.js';
import { selectPermissions } from '../redux/deviceSlice.js';
import { requestPermission } from './permissions.js';

test('shows no system prompt at launch, at sign-in or in an interview', async () => {
  const { phone } = await createSignedInPhone();

  await phone.restart();
  await conductInterview(phone);

  expect(phone.devices.permissions.promptedNames).toEqual([]);
});

test('registers the device when notifications are granted', async () => {
  const { phone, office, userId } = await createSignedInPhone();

  await phone.dispatch(requestPermission('notifications'));
  await flushPromises();

  expect(await office.getDeviceRegistration(userId)).toMatchObject({
    pushToken: 'fake-push-token',
    platform: 'android',
  });
});

test('removes the registration when notifications are revoked in the system settings', async () => {
  const { phone, office, userId } = await createSignedInPhone({
    permissions: { notifications: 'allowed' },
  });
  expect(await office.getDeviceRegistration(userId)).not.toBeNull();
  phone.devices.permissions.statuses.notifications = 'blocked';

  await phone.setForeground(true);

  expect(await office.getDeviceRegistration(userId)).toBeNull();
});

test('reads the permissions again on foreground', async () => {
  const { phone } = await createSignedInPhone();
  phone.devices.permissions.statuses.location = 'approximate';

  await phone.setForeground(true);

  expect(phone.select(selectPermissions).location).toBe('approximate');
});

test('remembers a refusal that the system reports as not asked', async () => {
  const { phone } = await createSignedInPhone();
  const { permissions } = phone.devices;
  permissions.promptAnswers.location = 'blocked';
  await phone.dispatch(requestPermission('location'));
  permissions.statuses.location = 'notAsked';

  await phone.restart();

  expect(phone.select(selectPermissions).location).toBe('blocked');
});
