import sortBy from 'lodash-es/sortBy.js';
import sumBy from 'lodash-es/sumBy.js';
import pLimit from 'p-limit';
import { fetchSurvey } from './surveys/surveyDocuments.js';
import { listMembers } from './users.js';
import {
  assertAvailableToWorkspace,
  assertWorkspaceExists,
} from './workspaces.js';

const QUERY_CONCURRENCY = 8;

async function countDocuments(query) {
  return (await query.count().get()).data().count;
}

async function fetchNewestSyncRequest({ firestore }, workspaceId) {
  const { docs } = await firestore
    .collection('syncRequests')
    .where('workspaceId', '==', workspaceId)
    .orderBy('requestedAt', 'desc')
    .limit(1)
    .get();
  return docs[0];
}

async function fetchInterviewerStatus(user, responses, request) {
  const acknowledgement = await request?.ref
    .collection('acknowledgements')
    .doc(user.uid)
    .get();
  return {
    userId: user.uid,
    email: user.email,
    isDisabled: user.disabled,
    responseCount: await countDocuments(
      responses.where('interviewerId', '==', user.uid),
    ),
    isRecipient: request?.get('recipientIds')?.includes(user.uid) ?? false,
    handledAt: acknowledgement?.get('handledAt')?.toDate() ?? null,
    draftCount: acknowledgement?.get('draftCount') ?? null,
  };
}

/**
 * Returns the responses received per interviewer (of one survey, given
 * `surveyId`), and each one's acknowledgement of the newest sync request.
 */
export async function getStatus(connection, { workspaceId, surveyId }) {
  await assertWorkspaceExists(connection, workspaceId);
  let responses = connection.firestore
    .collection('responses')
    .where('workspaceId', '==', workspaceId);
  if (surveyId !== undefined) {
    const survey = await fetchSurvey(connection, surveyId);
    assertAvailableToWorkspace(survey, workspaceId, 'Survey');
    responses = responses.where('surveyId', '==', surveyId);
  }
  // The total is read first, so a response that arrives meanwhile is not attributed to a former member.
  const totalCount = await countDocuments(responses);
  const request = await fetchNewestSyncRequest(connection, workspaceId);
  const members = sortBy(await listMembers(connection, workspaceId), 'email');
  const interviewers = await pLimit(QUERY_CONCURRENCY).map(members, user =>
    fetchInterviewerStatus(user, responses, request),
  );
  return {
    interviewers,
    formerMemberResponseCount: Math.max(
      0,
      totalCount - sumBy(interviewers, 'responseCount'),
    ),
    syncRequest: request
      ? {
          id: request.id,
          requestedAt: request.get('requestedAt').toDate(),
          handledAt: request.get('handledAt')?.toDate() ?? null,
        }
      : null,
  };
}
