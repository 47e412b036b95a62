import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { DEMO_PROJECT_ID } from '../../dev/emulatorConfig.js';
import {
  assertEmulatorToolsInstalled,
  FIREBASE_CLI_ENVIRONMENT,
} from '../../dev/firebaseCli.js';

const HOST = '127.0.0.1';
const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** The last four are started by the CLI for the first three. */
const EMULATOR_NAMES = [
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
];

/** Signing needs no store, so nothing listens here. `test:media` sets real values. */
const DEFAULT_MEDIA_SETTINGS = {
  MEDIA_BUCKET_URL: `http://${HOST}/doorstep`,
  MEDIA_REGION: 'us-east-1',
  MEDIA_ACCESS_KEY_ID: 'test',
  MEDIA_SECRET_ACCESS_KEY: 'test',
};

async function findFreePorts(count) {
  const servers = Array.from({ length: count }, () =>
    net.createServer().listen(0, HOST),
  );
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server => server.address().port);
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}

/** Writes a firebase.json with free ports to `directory`. Returns `emulators`. */
async function writeConfig(directory) {
  const [websocketPort, ...ports] = await findFreePorts(
    EMULATOR_NAMES.length + 1,
  );
  const emulators = Object.fromEntries(
    EMULATOR_NAMES.map((name, index) => [
      name,
      { host: HOST, port: ports[index] },
    ]),
  );
  emulators.firestore.websocketPort = websocketPort;
  const config = {
    firestore: { rules: path.join(ROOT_DIRECTORY, 'firestore.rules') },
    functions: {
      source: path.relative(directory, path.join(ROOT_DIRECTORY, 'functions')),
    },
    emulators: { ...emulators, ui: { enabled: false } },
  };
  fs.writeFileSync(
    path.join(directory, 'firebase.json'),
    JSON.stringify(config),
  );
  return emulators;
}

function quoteShellArgument(argument) {
  return `'${argument.replaceAll("'", "'\\''")}'`;
}

/**
 * Runs a command in the project's directory under one `firebase emulators:exec`,
 * on free ports, so that it works beside `npm run dev`. Resolves to its exit code.
 */
export async function execWithEmulators(commandArguments) {
  try {
    assertEmulatorToolsInstalled();
  } catch (error) {
    console.error(error.message);
    return 1;
  }
  const command = commandArguments.map(quoteShellArgument).join(' ');
  const buildDirectory = path.join(ROOT_DIRECTORY, 'build');
  fs.mkdirSync(buildDirectory, { recursive: true });
  const configDirectory = fs.mkdtempSync(
    path.join(buildDirectory, 'emulators-'),
  );
  const emulators = await writeConfig(configDirectory);

  const cli = spawn(
    'firebase',
    [
      'emulators:exec',
      '--only=auth,firestore,functions',
      `--project=${DEMO_PROJECT_ID}`,
      '--log-verbosity=QUIET',
      `cd ${quoteShellArgument(ROOT_DIRECTORY)} && ${command}`,
    ],
    {
      cwd: configDirectory,
      stdio: 'inherit',
      env: {
        ...DEFAULT_MEDIA_SETTINGS,
        ...process.env,
        ...FIREBASE_CLI_ENVIRONMENT,
        // The CLI sets the Auth and Firestore hosts and GCLOUD_PROJECT.
        FUNCTIONS_EMULATOR_HOST: `${HOST}:${emulators.functions.port}`,
      },
    },
  );
  // Ctrl-C also reaches the CLI, which stops the emulators before it exits.
  process.on('SIGINT', () => {});
  process.on('SIGTERM', () => cli.kill());
  const [exitCode] = await once(cli, 'exit');
  fs.rmSync(configDirectory, { recursive: true });
  return exitCode ?? 1;
}
