import { AdminError } from './AdminError.js';
import { assertDocumentId } from './documentIds.js';

function getWorkspaceReference({ firestore }, workspaceId) {
  assertDocumentId(workspaceId, 'Workspace id');
  return firestore.collection('workspaces').doc(workspaceId);
}

export async function createWorkspace(connection, { workspaceId, name }) {
  const reference = getWorkspaceReference(connection, workspaceId);
  if (name.trim() === '') {
    throw new AdminError('The workspace name is blank.');
  }
  if ((await reference.get()).exists) {
    throw new AdminError(`Workspace "${workspaceId}" already exists.`);
  }
  await reference.create({ name: name.trim() });
}

export async function assertWorkspaceExists(connection, workspaceId) {
  const snapshot = await getWorkspaceReference(connection, workspaceId).get();
  if (!snapshot.exists) {
    throw new AdminError(
      `Workspace "${workspaceId}" does not exist. Create it with create-workspace.`,
    );
  }
}

/** Survey and list ids are global, so a write must not replace another workspace's document. */
export function assertAvailableToWorkspace(snapshot, workspaceId, description) {
  if (snapshot.exists && snapshot.get('workspaceId') !== workspaceId) {
    throw new AdminError(
      `${description} id "${snapshot.id}" belongs to another workspace. Choose another id.`,
    );
  }
}
