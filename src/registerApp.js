import { AppRegistry } from 'react-native';
import { App, ConfigurationErrorApp } from './App.js';
import { createRuntime } from './createRuntime.js';
import {
  followLanguagePreference,
  observePreference,
} from './followPreferences.js';
import { createI18n } from './locales/createI18n.js';

/** The component name that the Android and iOS projects load. */
const APP_NAME = 'Doorstep';

/** Starts the runtime, which the UI and the background task share, and returns it. */
export function registerApp({ services, DatePicker }) {
  const i18n = createI18n();
  const runtime = createRuntime({ ...services, translate: i18n.t });
  const { store } = runtime;
  const platform = {
    DatePicker,
    appVersion: services.deviceInfo.appVersion,
    clock: services.clock,
  };

  followLanguagePreference({ i18n, store, services });
  observePreference(store, 'appearance', services.colorScheme.setPreference);
  runtime.start();
  services.backgroundTasks.register(runtime.runBackgroundTask);
  AppRegistry.registerComponent(APP_NAME, () => () => (
    <App store={store} i18n={i18n} platform={platform} />
  ));
  return runtime;
}

/** `missingKeys` are the empty fields of firebase.config.json. */
export function registerConfigurationError({ missingKeys }) {
  const i18n = createI18n();
  AppRegistry.registerComponent(APP_NAME, () => () => (
    <ConfigurationErrorApp i18n={i18n} missingKeys={missingKeys} />
  ));
}
