import express from 'express';
import { Timestamp } from 'firebase-admin/firestore';
import cloneDeepWith from 'lodash-es/cloneDeepWith.js';
import {
  AdminError,
  assignSurvey,
  publishSurvey,
  requestSync,
  setPassword,
  setSurveyStatus,
  setUserDisabled,
  unassignSurvey,
} from '../../admin/index.js';
import { fetchSurvey } from '../../admin/surveys/surveyDocuments.js';
import { fetchUsers } from '../../admin/users.js';

const LISTED_RESPONSE_COUNT = 20;

/** Changes the first question's hint, so that the new version shows at once. */
async function publishNewVersion(connection, { surveyId }) {
  const survey = (await fetchSurvey(connection, surveyId)).data();
  const [firstQuestion, ...otherQuestions] = survey.questions;
  const hint = `Revised in version ${survey.version + 1}.`;
  await publishSurvey(connection, {
    workspaceId: survey.workspaceId,
    definition: {
      ...survey,
      id: surveyId,
      questions: [{ ...firstQuestion, hint }, ...otherQuestions],
    },
  });
}

const ACTIONS = {
  assignSurvey,
  publishNewVersion,
  requestSync,
  setPassword,
  setSurveyStatus,
  setUserDisabled,
  unassignSurvey,
};

function formatResponse(snapshot) {
  return cloneDeepWith({ id: snapshot.id, ...snapshot.data() }, value =>
    value instanceof Timestamp ? value.toDate() : undefined,
  );
}

/** What the office holds in the workspace of the account `email`. */
async function fetchOverview(connection, email) {
  const [user] = await fetchUsers(connection, [email]);
  const { workspaceId } = user.customClaims;
  const queryWorkspace = name =>
    connection.firestore
      .collection(name)
      .where('workspaceId', '==', workspaceId);
  const [{ users }, surveys, responses, responseCount, messages] =
    await Promise.all([
      connection.auth.listUsers(),
      queryWorkspace('surveys')
        .select('title', 'version', 'status', 'assigneeIds')
        .get(),
      queryWorkspace('responses')
        .orderBy('receivedAt', 'desc')
        .limit(LISTED_RESPONSE_COUNT)
        .get(),
      queryWorkspace('responses').count().get(),
      connection.firestore.collectionGroup('messages').limit(1).get(),
    ]);
  return {
    email: user.email,
    userId: user.uid,
    isDisabled: user.disabled,
    workspaceId,
    emails: users.map(account => account.email).sort(),
    surveys: surveys.docs.map(survey => ({ id: survey.id, ...survey.data() })),
    responses: responses.docs.map(formatResponse),
    hasPushMessages: !messages.empty,
    responseCount: responseCount.data().count,
  };
}

/** The panel's endpoints: GET /?email= and POST /<action>, on the admin/ functions. */
export function createOfficeRouter(connection) {
  const router = express.Router();
  router.get('/', async (request, response) => {
    response.json(await fetchOverview(connection, String(request.query.email)));
  });
  for (const [name, runAction] of Object.entries(ACTIONS)) {
    router.post(`/${name}`, express.json(), async (request, response) => {
      await runAction(connection, request.body);
      response.json({});
    });
  }
  router.use((error, request, response, _next) => {
    response
      .status(error instanceof AdminError ? 400 : error.status ?? 500)
      .json({ message: error.message });
  });
  return router;
}
