import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { sendPushMessages } from './pushMessages.js';
import {
  findCompletedRequests,
  getActiveAssigneeIds,
} from './recipientRules.js';

/** The limit of `Auth.getUsers`. */
const USER_BATCH_SIZE = 100;

/** A query cannot match a missing `handledAt`, so the newest requests are read. */
const RECENT_REQUEST_COUNT = 50;

function getRequestCollection() {
  return getFirestore().collection('syncRequests');
}

/** Returns the enabled members who are assigned an active survey. */
async function findRecipientIds(workspaceId) {
  const surveys = await getFirestore()
    .collection('surveys')
    .where('workspaceId', '==', workspaceId)
    .select('status', 'assigneeIds')
    .get();
  const assigneeIds = [
    ...new Set(
      surveys.docs.flatMap(survey => getActiveAssigneeIds(survey.data())),
    ),
  ];
  const users = [];
  for (let index = 0; index < assigneeIds.length; index += USER_BATCH_SIZE) {
    const userIds = assigneeIds.slice(index, index + USER_BATCH_SIZE);
    const result = await getAuth().getUsers(userIds.map(uid => ({ uid })));
    users.push(...result.users);
  }
  return users
    .filter(
      user => !user.disabled && user.customClaims?.workspaceId === workspaceId,
    )
    .map(user => user.uid)
    .sort();
}

/** Returns the recent requests, newest first, down to the oldest unhandled one. */
async function readRecentRequests(workspaceId) {
  const { docs } = await getRequestCollection()
    .where('workspaceId', '==', workspaceId)
    .orderBy('requestedAt', 'desc')
    .limit(RECENT_REQUEST_COUNT)
    .get();
  const lastIndex = docs.findLastIndex(request => !request.get('handledAt'));
  return Promise.all(
    docs.slice(0, lastIndex + 1).map(async request => {
      const acknowledgements = await request.ref
        .collection('acknowledgements')
        .select()
        .get();
      return {
        ...request.data(),
        reference: request.ref,
        acknowledgedUserIds: acknowledgements.docs.map(({ id }) => id),
      };
    }),
  );
}

/** Keeps the first value when invocations overlap. */
function setFieldOnce(reference, field, value) {
  return getFirestore().runTransaction(async transaction => {
    const snapshot = await transaction.get(reference);
    if (snapshot.exists && !snapshot.get(field)) {
      transaction.update(reference, field, value);
    }
  });
}

async function markCompletedRequests(workspaceId) {
  const requests = findCompletedRequests(await readRecentRequests(workspaceId));
  await Promise.all(
    requests.map(({ reference }) =>
      setFieldOnce(reference, 'handledAt', FieldValue.serverTimestamp()),
    ),
  );
}

/** Records the recipients of a new request and notifies them. */
export async function dispatchSyncRequest(requestId) {
  const request = await getRequestCollection().doc(requestId).get();
  if (!request.exists) {
    return;
  }
  const workspaceId = request.get('workspaceId');
  const recipientIds =
    request.get('recipientIds') ?? (await findRecipientIds(workspaceId));
  await setFieldOnce(request.ref, 'recipientIds', recipientIds);
  await sendPushMessages(workspaceId, recipientIds, {
    type: 'syncRequest',
    id: requestId,
  });
  // A phone that polls can acknowledge before the recipients are recorded.
  await markCompletedRequests(workspaceId);
}

export async function recordAcknowledgement(requestId) {
  const request = await getRequestCollection().doc(requestId).get();
  if (request.exists) {
    await markCompletedRequests(request.get('workspaceId'));
  }
}
