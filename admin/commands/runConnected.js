import { selectTarget } from './target.js';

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
