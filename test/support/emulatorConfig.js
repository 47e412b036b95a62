import { buildEmulatorConfig } from '../../dev/emulatorConfig.js';

function readVariable(name) {
  if (!process.env[name]) {
    throw new Error(`${name} is not set: use \`npm run test:integration\`.`);
  }
  return process.env[name];
}

/** The `config` of `createApi` for the emulators that the environment names. */
export function getEmulatorConfig() {
  return buildEmulatorConfig(readVariable('GCLOUD_PROJECT'), {
    auth: readVariable('FIREBASE_AUTH_EMULATOR_HOST'),
    firestore: readVariable('FIRESTORE_EMULATOR_HOST'),
    functions: readVariable('FUNCTIONS_EMULATOR_HOST'),
  });
}
