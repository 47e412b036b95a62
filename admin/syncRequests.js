import { FieldValue } from 'firebase-admin/firestore';
import { assertWorkspaceExists } from './workspaces.js';

/** Creates a sync request and returns its id. A Cloud Function adds the recipients and notifies them. */
export async function requestSync(connection, { workspaceId }) {
  await assertWorkspaceExists(connection, workspaceId);
  const reference = await connection.firestore
    .collection('syncRequests')
    .add({ workspaceId, requestedAt: FieldValue.serverTimestamp() });
  return reference.id;
}
