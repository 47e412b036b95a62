import { getFirestore, Timestamp } from 'firebase-admin/firestore';

const MESSAGE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * Writes `{ type, id }` for each of `userIds` whose device is registered in the
 * workspace. The document id is deterministic, since a trigger can fire twice.
 */
export async function sendPushMessages(workspaceId, userIds, { type, id }) {
  const registrations = getFirestore().collection('deviceRegistrations');
  const expiresAt = Timestamp.fromMillis(Date.now() + MESSAGE_LIFETIME_MS);
  await Promise.all(
    userIds.map(async userId => {
      const registration = await registrations.doc(userId).get();
      if (
        registration.exists &&
        registration.get('workspaceId') === workspaceId
      ) {
        await registration.ref
          .collection('messages')
          .doc(`${type}-${id}`)
          .set({ type, id, expiresAt });
      }
    }),
  );
}
