// The entry point of release builds.
import firebaseConfig from './firebase.config.json';
import { createPhoneServices } from './src/createPhoneServices.js';
import { DatePicker } from './src/device/DatePicker.js';
import { registerApp, registerConfigurationError } from './src/registerApp.js';

// Only these keys are read, so that no setting can select an emulator and HTTP.
const { apiKey, projectId, appId, functionsRegion } = firebaseConfig;
const config = { apiKey, projectId, appId, functionsRegion };
const missingKeys = Object.keys(config).filter(key => !config[key]);

if (missingKeys.length > 0) {
  registerConfigurationError({ missingKeys });
} else {
  registerApp({ services: createPhoneServices(config), DatePicker });
}
