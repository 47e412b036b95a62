function readVariable(name) {
  if (!process.env[name]) {
    throw new Error(`${name} is not set: use \`npm run test:integration\`.`);
  }
  return process.env[name];
}

/** The `config` of `createApi` for the emulators that the environment names. */
export function getEmulatorConfig() {
  return {
    apiKey: 'demo-api-key',
    appId: 'demo-app-id',
    projectId: readVariable('GCLOUD_PROJECT'),
    functionsRegion: 'us-central1',
    emulators: {
      auth: readVariable('FIREBASE_AUTH_EMULATOR_HOST'),
      firestore: readVariable('FIRESTORE_EMULATOR_HOST'),
      functions: readVariable('FUNCTIONS_EMULATOR_HOST'),
    },
  };
}
