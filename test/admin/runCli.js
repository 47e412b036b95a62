import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const CLI_PATH = fileURLToPath(new URL('../../admin/cli.js', import.meta.url));

export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: process.env.GCLOUD_PROJECT,
  FIREBASE_AUTH_EMULATOR_HOST: process.env.FIREBASE_AUTH_EMULATOR_HOST,
  FIRESTORE_EMULATOR_HOST: process.env.FIRESTORE_EMULATOR_HOST,
};

/** Runs the CLI in a process that has only `environment`. Resolves to `{ exitCode, stdout, stderr }`. */
export function runCli(args, { environment = {}, input = '' } = {}) {
  const env = { ...environment, METADATA_SERVER_DETECTION: 'none' };
  return new Promise(resolve => {
    const child = execFile(
      process.execPath,
      [CLI_PATH, ...args],
      { env },
      (_error, stdout, stderr) =>
        resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
    child.stdin.end(input);
  });
}
