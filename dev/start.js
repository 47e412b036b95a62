import { mkdirSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openConnection } from '../admin/index.js';
import { getEmulatorConfig } from '../test/support/emulatorConfig.js';
import { DEMO_PROJECT_ID } from './emulatorConfig.js';
import {
  assertEmulatorToolsInstalled,
  FIREBASE_CLI_ENVIRONMENT,
} from './firebaseCli.js';
import {
  fetchBundle,
  METRO_PORT,
  PROJECT_DIRECTORY,
  REACT_NATIVE_CLI,
} from './preview/bundles.js';
import { createOfficeRouter } from './preview/officeRouter.js';
import { LOOPBACK_HOST, startPreviewServer } from './preview/server.js';
import { seedDemoData } from './seed.js';
import { ChildService } from './start/ChildService.js';
import { assertPortsFree } from './start/assertPortsFree.js';
import { TEST_LOGINS } from './testLogins.js';

const PREVIEW_PORT = 8090;
/** Kept between runs, because phones and the preview keep their sessions. */
const EMULATOR_DATA_DIRECTORY = 'build/emulator-data';

/** Each write runs a function, and these lines would push the logins out of view. */
const ROUTINE_LOG_PATTERN = /Beginning execution of|Finished "/;

const BUNDLES = {
  'app.js': () => fetchBundle('dev/index.web.js'),
  'panel.js': () => fetchBundle('dev/panel/index.js'),
};

const { emulators } = JSON.parse(
  readFileSync(path.join(PROJECT_DIRECTORY, 'firebase.json')),
);

function startEmulators() {
  // The export finds its emulators through a file in TMPDIR, which the emulators
  // of `npm test` would otherwise replace.
  const temporaryDirectory = path.join(tmpdir(), 'doorstep-dev');
  mkdirSync(temporaryDirectory, { recursive: true });
  return new ChildService({
    name: 'The Firebase CLI',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${DEMO_PROJECT_ID}`,
      `--import=${EMULATOR_DATA_DIRECTORY}`,
      '--export-on-exit',
    ],
    env: {
      ...FIREBASE_CLI_ENVIRONMENT,
      TMPDIR: temporaryDirectory,
    },
    readyText: 'All emulators ready',
  });
}

function startMetro() {
  return new ChildService({
    name: 'Metro',
    command: process.execPath,
    args: [
      REACT_NATIVE_CLI,
      'start',
      `--host=${LOOPBACK_HOST}`,
      `--port=${METRO_PORT}`,
      '--no-interactive',
    ],
    readyText: 'Welcome to Metro',
  });
}

async function servePreview() {
  console.log('Building the preview (about a minute the first time)...');
  // The page reports a bundling error itself, and a reload retries it.
  const builds = Promise.allSettled(Object.values(BUNDLES).map(load => load()));
  await seedDemoData();
  await builds;
  const { url } = await startPreviewServer({
    port: PREVIEW_PORT,
    bundles: BUNDLES,
    firebaseConfig: getEmulatorConfig(),
    officeRouter: createOfficeRouter(
      openConnection({ projectId: DEMO_PROJECT_ID }),
    ),
  });
  console.log(`\nPreview: ${url}`);
  console.log(`Metro for phones: port ${METRO_PORT}\n\nTest logins:`);
  for (const { email, password, description } of TEST_LOGINS) {
    console.log(`  ${email.padEnd(25)}${password}  (${description})`);
  }
  console.log('\nPress Ctrl-C to stop.');
}

function waitForStopSignal() {
  return new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, resolve);
    }
  });
}

async function runUntilFailure(services) {
  const failure = Promise.race(services.map(service => service.exited)).then(
    error => Promise.reject(error),
  );
  await Promise.race([
    failure,
    Promise.all(services.map(service => service.ready)),
  ]);
  await servePreview();
  services.forEach(service => service.forwardOutput(ROUTINE_LOG_PATTERN));
  await failure;
}

async function runDevEnvironment() {
  assertEmulatorToolsInstalled();
  await assertPortsFree({
    'the preview': PREVIEW_PORT,
    Metro: METRO_PORT,
    'the Auth emulator': emulators.auth.port,
    'the Firestore emulator': emulators.firestore.port,
    'the Functions emulator': emulators.functions.port,
  });
  Object.assign(process.env, {
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${emulators.auth.port}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${emulators.firestore.port}`,
    FUNCTIONS_EMULATOR_HOST: `${LOOPBACK_HOST}:${emulators.functions.port}`,
    GCLOUD_PROJECT: DEMO_PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
  });

  console.log('Starting the Firebase emulators and Metro...');
  const services = [startEmulators(), startMetro()];
  try {
    await Promise.race([waitForStopSignal(), runUntilFailure(services)]);
  } finally {
    await Promise.all(services.map(service => service.stop()));
  }
}

try {
  await runDevEnvironment();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
// Ends the preview server and the Admin SDK's connections.
process.exit();
