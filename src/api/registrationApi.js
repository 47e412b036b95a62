import {
  collection,
  deleteDoc,
  doc,
  getDocs,
  setDoc,
} from 'firebase/firestore/lite';

function getRegistration(firestore, { userId }) {
  return doc(firestore, 'deviceRegistrations', userId);
}

function getMessages(firestore, session) {
  return collection(getRegistration(firestore, session), 'messages');
}

export function createRegistrationApi(client) {
  return {
    registerDevice(session, { pushToken, platform }) {
      const { userId, workspaceId } = session;
      return client.runAsUser(firestore =>
        setDoc(getRegistration(firestore, session), {
          userId,
          workspaceId,
          pushToken,
          platform,
        }),
      );
    },

    unregisterDevice(session) {
      return client.runAsUser(firestore =>
        deleteDoc(getRegistration(firestore, session)),
      );
    },

    /** Returns `[{ messageId, type, id }]`; `id` names the survey or request. */
    fetchMessages(session) {
      return client.runAsUser(async firestore => {
        const { docs } = await getDocs(getMessages(firestore, session));
        return docs.map(snapshot => {
          const { type, id } = snapshot.data();
          return { messageId: snapshot.id, type, id };
        });
      });
    },

    deleteMessage(session, messageId) {
      return client.runAsUser(firestore =>
        deleteDoc(doc(getMessages(firestore, session), messageId)),
      );
    },
  };
}
