import { FieldValue } from 'firebase-admin/firestore';
import { assertNoProblems } from '../AdminError.js';
import { fetchUsers, isMember } from '../users.js';
import { fetchSurvey, withUpdatedAt } from './surveyDocuments.js';

/** Assigns the survey to all of the accounts or none. */
export async function assignSurvey(connection, { surveyId, emails }) {
  const survey = await fetchSurvey(connection, surveyId);
  const workspaceId = survey.get('workspaceId');
  const users = await fetchUsers(connection, emails);
  assertNoProblems(
    'Nothing was changed',
    users
      .filter(user => !isMember(user, workspaceId))
      .map(user => `${user.email} is not in workspace "${workspaceId}"`),
  );
  const assigneeIds = FieldValue.arrayUnion(...users.map(user => user.uid));
  await survey.ref.update(withUpdatedAt({ assigneeIds }));
}

export async function unassignSurvey(connection, { surveyId, emails }) {
  const survey = await fetchSurvey(connection, surveyId);
  const users = await fetchUsers(connection, emails);
  const assigneeIds = FieldValue.arrayRemove(...users.map(user => user.uid));
  await survey.ref.update(withUpdatedAt({ assigneeIds }));
}

/** `status` is 'active' or 'closed'. */
export async function setSurveyStatus(connection, { surveyId, status }) {
  const survey = await fetchSurvey(connection, surveyId);
  await survey.ref.update(withUpdatedAt({ status }));
}
