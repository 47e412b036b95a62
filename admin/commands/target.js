import { readFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { once } from 'node:events';
import { AdminError } from '../AdminError.js';

const DEV_PROJECT_ID = 'demo-doorstep';
const FIREBASE_JSON_URL = new URL('../../firebase.json', import.meta.url);
const HOST_VARIABLES = {
  auth: 'FIREBASE_AUTH_EMULATOR_HOST',
  firestore: 'FIRESTORE_EMULATOR_HOST',
};

/** The Admin SDK would retry an unreachable emulator for minutes. */
async function assertListening(name, address) {
  const { hostname, port } = new URL(`http://${address}`);
  const socket = connect(Number(port), hostname.replace(/^\[|\]$/g, ''));
  try {
    await once(socket, 'connect');
  } catch {
    throw new AdminError(
      `The ${name} emulator is not running at ${address}. Start it with "npm run dev".`,
    );
  } finally {
    socket.destroy();
  }
}

async function setDevEmulatorHosts(environment) {
  const { emulators } = JSON.parse(await readFile(FIREBASE_JSON_URL, 'utf8'));
  for (const [name, variable] of Object.entries(HOST_VARIABLES)) {
    environment[variable] = `${emulators[name].host}:${emulators[name].port}`;
  }
}

/**
 * Chooses between the emulators and a real project, and returns the project id.
 * With `emulators`, sets the Admin SDK's emulator variables in `environment`.
 */
export async function selectTarget({ project, emulators }, environment) {
  if (emulators) {
    await setDevEmulatorHosts(environment);
  }
  const variables = Object.values(HOST_VARIABLES);
  const unsetVariables = variables.filter(variable => !environment[variable]);

  if (unsetVariables.length === 0) {
    for (const [name, variable] of Object.entries(HOST_VARIABLES)) {
      await assertListening(name, environment[variable]);
    }
    return emulators
      ? DEV_PROJECT_ID
      : project ?? environment.GCLOUD_PROJECT ?? DEV_PROJECT_ID;
  }
  if (unsetVariables.length < variables.length) {
    throw new AdminError(
      `Set both ${variables.join(
        ' and ',
      )}, or neither: ${unsetVariables} is not set.`,
    );
  }
  if (!project || project.startsWith('demo-')) {
    throw new AdminError(
      'No target: pass --emulators for the emulators of "npm run dev", or --project with the id of a real Firebase project.',
    );
  }
  return project;
}
