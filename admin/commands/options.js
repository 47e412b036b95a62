import path from 'node:path';
import { Option } from 'commander';
import { AdminError } from '../AdminError.js';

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
