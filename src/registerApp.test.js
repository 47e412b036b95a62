import { AppRegistry } from 'react-native';
import { render, screen } from '@testing-library/react-native';
import { flushPromises } from '../test/support/promises.js';
import { createSignedInPhone } from '../test/support/scenario.js';
import { setPreferences } from './controllers/preferences.js';
import { registerApp, registerConfigurationError } from './registerApp.js';

/** Registers the app on the storage of a signed-in phone, with no UI mounted. */
async function registerOnPhone(preferences) {
  const { phone } = await createSignedInPhone({
    permissions: { notifications: 'allowed' },
  });
  await phone.dispatch(setPreferences(preferences));
  phone.endProcess();
  const native = { appearance: null, backgroundTask: null };
  const services = {
    ...phone.assembleServices({ isRunning: true }),
    colorScheme: { setPreference: value => (native.appearance = value) },
    backgroundTasks: { register: task => (native.backgroundTask = task) },
  };
  const runtime = registerApp({ services });
  await flushPromises();
  return { native, runtime, services };
}

test('a notification without a UI is in the stored language', async () => {
  const { services } = await registerOnPhone({ language: 'es' });

  await services.pushService.fireMessage({ type: 'assignment', id: 'water' });

  expect(services.notifications.shown).toMatchObject([
    { title: 'Nueva encuesta asignada' },
  ]);
});

test('native dialogs get the stored appearance', async () => {
  const { native } = await registerOnPhone({ appearance: 'dark' });

  expect(native.appearance).toBe('dark');
});

test('the background task shares the runtime of the UI', async () => {
  const { native, runtime } = await registerOnPhone({});

  expect(native.backgroundTask).toBe(runtime.runBackgroundTask);
});

test('a build without settings names the missing keys', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  registerConfigurationError({ missingKeys: ['apiKey', 'appId'] });
  const [, getRoot] = registerComponent.mock.lastCall;
  const Root = getRoot();

  render(<Root />);

  expect(await screen.findByText(/: apiKey, appId$/)).toBeOnTheScreen();
});
