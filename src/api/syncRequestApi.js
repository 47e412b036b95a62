import {
  collection,
  doc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore/lite';

function toSyncRequest(snapshot) {
  const { requestedAt, handledAt } = snapshot.data();
  return {
    id: snapshot.id,
    requestedAt: requestedAt.toDate().toISOString(),
    isHandled: Boolean(handledAt),
  };
}

export function createSyncRequestApi(client) {
  return {
    /** `isHandled` is true once every recipient has acknowledged the request. */
    fetchNewestSyncRequest({ workspaceId }) {
      return client.runAsUser(async firestore => {
        const { docs } = await getDocs(
          query(
            collection(firestore, 'syncRequests'),
            where('workspaceId', '==', workspaceId),
            orderBy('requestedAt', 'desc'),
            limit(1),
          ),
        );
        return docs.length > 0 ? toSyncRequest(docs[0]) : null;
      });
    },

    acknowledgeSyncRequest({ userId }, requestId, { draftCount }) {
      return client.runAsUser(firestore =>
        setDoc(
          doc(firestore, 'syncRequests', requestId, 'acknowledgements', userId),
          { handledAt: serverTimestamp(), draftCount },
        ),
      );
    },
  };
}
