import path from 'node:path';
import { Option } from 'commander';
import throttle from 'lodash-es/throttle.js';
import { AdminError } from '../AdminError.js';
import { selectTarget } from './target.js';

const PROGRESS_INTERVAL_MS = 2000;

export function createWorkspaceOption() {
  return new Option('-w, --workspace <id>', 'workspace id').env(
    'DOORSTEP_WORKSPACE',
  );
}

export function getWorkspaceId(options) {
  if (!options.workspace) {
    throw new AdminError('Pass --workspace <id>, or set DOORSTEP_WORKSPACE.');
  }
  return options.workspace;
}

/** `npm run` changes to the package root, and keeps the caller's directory in INIT_CWD. */
export function resolvePath(file) {
  return path.resolve(process.env.INIT_CWD ?? '.', file);
}

/** Returns an `onProgress(count, totalCount?)` that prints to standard error. */
export function createProgressReporter(description) {
  const report = (count, totalCount) =>
    console.error(
      `${description}: ${count}${totalCount ? ` of ${totalCount}` : ''}`,
    );
  return throttle(report, PROGRESS_INTERVAL_MS, { trailing: false });
}

/**
 * Runs `operation(admin, connection)` against the command's target. The Admin SDK
 * is imported only here, so that --help and --dry-run start without it.
 */
export async function runConnected(command, operation) {
  const projectId = await selectTarget(command.optsWithGlobals(), process.env);
  const admin = await import('../index.js');
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    await admin.assertCredentials();
  }
  const connection = admin.openConnection({ projectId });
  try {
    return await operation(admin, connection);
  } finally {
    await connection.close();
  }
}
