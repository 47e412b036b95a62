import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';
import cloneDeepWith from 'lodash-es/cloneDeepWith.js';
import { buildListDocuments } from './buildListDocuments.js';
import { getEmulatorConfig } from './emulatorConfig.js';

/** Returns the data of a snapshot with Dates for its timestamps, or null. */
function toData(snapshot) {
  return snapshot.exists
    ? cloneDeepWith(snapshot.data(), value =>
        value instanceof Timestamp ? new Date(value.toMillis()) : undefined,
      )
    : null;
}

/**
 * The administrator's side of the emulators, with the interface of
 * `FakeBackend.office`. Triggers run after a method has resolved. Call `close()`
 * when done.
 */
export function createEmulatorOffice() {
  const { projectId } = getEmulatorConfig();
  const app = initializeApp({ projectId }, `office-${Math.random()}`);
  const auth = getAuth(app);
  const firestore = getFirestore(app);

  async function readData(path) {
    return toData(await firestore.doc(path).get());
  }

  return {
    async createWorkspace({ id, name }) {
      await firestore.doc(`workspaces/${id}`).set({ name });
    },

    async createUser({ email, password, workspaceId }) {
      const { uid } = await auth.createUser({ email, password });
      await auth.setCustomUserClaims(uid, { workspaceId });
      return uid;
    },

    /** Unlike production, the Auth emulator still accepts the old refresh token. */
    async setPassword(userId, password) {
      await auth.updateUser(userId, { password });
    },

    async disableUser(userId) {
      await auth.updateUser(userId, { disabled: true });
    },

    async setWorkspaceClaim(userId, workspaceId) {
      await auth.setCustomUserClaims(
        userId,
        workspaceId ? { workspaceId } : {},
      );
    },

    async putSurvey({ id, ...fields }) {
      await firestore
        .doc(`surveys/${id}`)
        .set({ ...fields, updatedAt: FieldValue.serverTimestamp() });
    },

    async updateSurvey(id, fields) {
      await firestore
        .doc(`surveys/${id}`)
        .update({ ...fields, updatedAt: FieldValue.serverTimestamp() });
    },

    async deleteSurvey(id) {
      await firestore.doc(`surveys/${id}`).delete();
    },

    async putCascadeList(list) {
      for (const [path, data] of buildListDocuments(list)) {
        await firestore.doc(path).set(data);
      }
    },

    async requestSync(workspaceId) {
      const { id } = await firestore
        .collection('syncRequests')
        .add({ workspaceId, requestedAt: FieldValue.serverTimestamp() });
      return id;
    },

    async listResponses(workspaceId) {
      const { docs } = await firestore
        .collection('responses')
        .where('workspaceId', '==', workspaceId)
        .get();
      return docs.map(snapshot => ({ ...toData(snapshot), id: snapshot.id }));
    },

    async getSyncRequest(id) {
      return { ...(await readData(`syncRequests/${id}`)), id };
    },

    getAcknowledgement(requestId, userId) {
      return readData(`syncRequests/${requestId}/acknowledgements/${userId}`);
    },

    getDeviceRegistration(userId) {
      return readData(`deviceRegistrations/${userId}`);
    },

    close() {
      return firestore.terminate();
    },
  };
}
