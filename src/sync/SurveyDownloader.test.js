import { flushPromises, waitForever } from '../../test/support/promises.js';
import { leaveDraft } from '../../test/support/interviews.js';
import { SURVEY_ID, createSignedInPhone } from '../../test/support/scenario.js';
import { refreshSurveys } from '../controllers/surveys.js';
import { syncNow } from '../controllers/sync.js';
import { ApiError } from '../core/errors.js';
import { selectSurvey, selectSurveys } from '../redux/surveySelectors.js';
import { selectSurveyListStatus } from '../redux/surveysSlice.js';

const CASCADE_QUESTIONS = [
  { id: 'area', type: 'cascade', label: 'Area', cascadeListId: 'areas' },
];
const LIST = {
  id: 'areas',
  levels: ['Region'],
  nodes: [],
  chunks: [
    [{ id: 'north', label: 'North' }],
    [{ id: 'south', label: 'South' }],
  ],
};

const getSurvey = phone => phone.select(selectSurvey, SURVEY_ID);
const listSurveyIds = phone => phone.select(selectSurveys).map(({ id }) => id);

async function publishVersionWithList() {
  const scenario = await createSignedInPhone({ lists: [LIST] });
  await scenario.publishSurvey({ version: 2, questions: CASCADE_QUESTIONS });
  return scenario;
}

test('finds a new assignment on an ordinary sync', async () => {
  const { phone, publishSurvey } = await createSignedInPhone();
  await publishSurvey({ id: 'clinic', title: 'Clinic' });

  await phone.dispatch(syncNow());

  expect(listSurveyIds(phone)).toEqual(['clinic', SURVEY_ID]);
});

test('notices an unassignment that a new assignment hides from the count', async () => {
  const { phone, office, publishSurvey } = await createSignedInPhone();
  await publishSurvey({ id: 'clinic' });
  await office.updateSurvey(SURVEY_ID, { assigneeIds: [] });

  await phone.dispatch(syncNow());

  expect(listSurveyIds(phone)).toEqual(['clinic']);
});

test('marks nothing as unassigned when a later page fails', async () => {
  const { phone, publishSurvey } = await createSignedInPhone();
  for (const id of 'abcdefgh') {
    await publishSurvey({ id });
  }
  await phone.dispatch(refreshSurveys());
  phone.interceptRequest = ({ name, args }, execute) =>
    name === 'fetchSurveyPage' && args[1] !== null
      ? Promise.reject(new ApiError('timeout', 'The page timed out'))
      : execute();

  await phone.dispatch(refreshSurveys());

  expect(listSurveyIds(phone)).toHaveLength(9);
  expect(phone.select(selectSurveyListStatus).error.code).toBe('timeout');
});

test('lists an unassigned survey while it has a draft', async () => {
  const { phone, office } = await createSignedInPhone();
  await leaveDraft(phone);
  await office.deleteSurvey(SURVEY_ID);

  await phone.dispatch(refreshSurveys());

  expect(phone.select(selectSurveys)).toMatchObject([
    { state: 'unassigned', canStart: false },
  ]);
});

test('allows no new interview on a closed survey', async () => {
  const { phone, office } = await createSignedInPhone();
  await office.updateSurvey(SURVEY_ID, { status: 'closed' });

  await phone.dispatch(syncNow());

  expect(getSurvey(phone)).toMatchObject({ state: 'closed', canStart: false });
});

test('never changes the questions of a stored version', async () => {
  const { phone, publishSurvey } = await createSignedInPhone();
  await publishSurvey({
    questions: [{ id: 'age', type: 'number', label: 'Age' }],
  });

  await phone.dispatch(refreshSurveys());

  const survey = await phone.storage.surveys.readVersion(SURVEY_ID, 1);
  expect(survey.questions).toMatchObject([{ id: 'name' }]);
});

test('keeps the previous version in use while an update downloads', async () => {
  const { phone } = await publishVersionWithList();
  phone.interceptRequest = ({ name }, execute) =>
    name === 'fetchCascadeChunk' ? waitForever() : execute();

  phone.dispatch(refreshSurveys());
  await flushPromises();

  expect(getSurvey(phone)).toMatchObject({
    state: 'updating',
    readyVersion: 1,
    canStart: true,
  });
});

test('keeps the previous version in use when the update is refused', async () => {
  const { phone, publishSurvey } = await createSignedInPhone();
  await publishSurvey({ version: 2, questions: [] });

  await phone.dispatch(refreshSurveys());

  expect(getSurvey(phone)).toMatchObject({
    state: 'needsFix',
    readyVersion: 1,
  });
});

test('resumes a paused download within a minute while the app is open', async () => {
  const { phone } = await publishVersionWithList();
  phone.failRequests('fetchCascadeChunk');
  await phone.dispatch(refreshSurveys());

  phone.clearFaults();
  await phone.clock.advance(60_000);

  expect(getSurvey(phone)).toMatchObject({ state: 'ready', readyVersion: 2 });
});

test('shows the cause when a list cannot be stored', async () => {
  const { phone, publishList } = await publishVersionWithList();
  await publishList({ ...LIST, chunks: [[{ id: 7 }]] });

  await phone.dispatch(refreshSurveys());

  expect(getSurvey(phone)).toMatchObject({
    state: 'failed',
    error: { code: 'invalid-list' },
  });
});

test('fetches the chunks of a shared list once', async () => {
  const { phone, publishSurvey } = await publishVersionWithList();
  await publishSurvey({ id: 'clinic', questions: CASCADE_QUESTIONS });

  await phone.dispatch(refreshSurveys());

  expect(phone.listRequests('fetchCascadeChunk')).toHaveLength(2);
});

test('becomes ready once the office publishes a missing list', async () => {
  const { phone, publishList } = await createSignedInPhone({
    questions: CASCADE_QUESTIONS,
  });
  await publishList(LIST);

  await phone.dispatch(syncNow());
  await flushPromises();

  expect(getSurvey(phone).state).toBe('ready');
});

test('ends Sync now without waiting for a list', async () => {
  const { phone } = await publishVersionWithList();
  phone.interceptRequest = ({ name }, execute) =>
    name === 'fetchCascadeList' ? waitForever() : execute();

  await phone.dispatch(syncNow());

  expect(getSurvey(phone).state).toBe('updating');
});

test('does not download a list that cannot be stored every minute', async () => {
  const { phone, publishList } = await publishVersionWithList();
  await publishList({ ...LIST, chunks: [[{ id: 7 }]] });
  await phone.dispatch(refreshSurveys());

  await phone.clock.advance(600_000);

  expect(phone.listRequests('fetchCascadeChunk')).toHaveLength(1);
});

test('repeats a query that the connection cut within a minute', async () => {
  const { phone, publishSurvey } = await createSignedInPhone();
  await publishSurvey({ id: 'clinic' });
  phone.failRequests('fetchSurveyPage');
  await phone.dispatch(syncNow());

  phone.clearFaults();
  await phone.clock.advance(60_000);

  expect(listSurveyIds(phone)).toContain('clinic');
});

test("replaces the surveys with a new workspace's older ones", async () => {
  const { phone, backend, office, userId, publishSurvey } =
    await createSignedInPhone();
  await publishSurvey({ id: 'clinic', workspaceId: 'hillside' });
  await publishSurvey();
  await phone.dispatch(syncNow());
  await office.setWorkspaceClaim(userId, 'hillside');
  backend.expireTokens();

  await phone.dispatch(syncNow());
  await phone.dispatch(syncNow());

  expect(listSurveyIds(phone)).toEqual(['clinic']);
});

test('shows a survey that waits for the rest of the query as downloading', async () => {
  const { phone, publishSurvey } = await createSignedInPhone({ lists: [LIST] });
  await publishSurvey({ id: 'clinic', questions: CASCADE_QUESTIONS });
  phone.interceptRequest = ({ name }, execute) =>
    name === 'countSurveys' ? waitForever() : execute();

  phone.dispatch(syncNow());
  await flushPromises();

  expect(phone.select(selectSurvey, 'clinic').state).toBe('downloading');
});
