import {
  conductInterview,
  queueInterviews,
} from '../../test/support/interviews.js';
import { SURVEY_ID, createSignedInPhone } from '../../test/support/scenario.js';
import {
  selectFinishedCount,
  selectTotalCounts,
} from '../redux/responsesSlice.js';
import {
  loadFinishedResponse,
  loadFinishedResponses,
} from './finishedResponses.js';
import { clearSyncedResponses } from './storageUsage.js';

test('lists synced and pending responses, newest first', async () => {
  const { phone } = await createSignedInPhone();
  await conductInterview(phone);
  await queueInterviews(phone, 1);

  const summaries = await phone.dispatch(loadFinishedResponses(SURVEY_ID));

  expect(summaries.map(({ status }) => status)).toEqual([
    'completed',
    'synced',
  ]);
});

test('opens a synced response with its own survey version', async () => {
  const { phone, publishSurvey } = await createSignedInPhone();
  const responseId = await conductInterview(phone);
  await publishSurvey({ version: 2 });
  await phone.restart();
  await phone.restart();

  const { survey } = await phone.dispatch(loadFinishedResponse(responseId));

  expect(survey.version).toBe(1);
});

test('clearing synced responses keeps the pending ones and the counts', async () => {
  const { phone } = await createSignedInPhone();
  await conductInterview(phone);
  const [queuedId] = await queueInterviews(phone, 1);

  await phone.dispatch(clearSyncedResponses());
  await phone.restart();

  expect(await phone.dispatch(loadFinishedResponses(SURVEY_ID))).toMatchObject([
    { id: queuedId },
  ]);
  expect(phone.select(selectTotalCounts).synced).toBe(1);
});

test("counts today's finished interviews, and none of them tomorrow", async () => {
  const { phone } = await createSignedInPhone();
  await conductInterview(phone);
  await phone.restart();
  const nowMs = phone.clock.now();

  expect(phone.select(selectFinishedCount, nowMs)).toBe(1);
  expect(phone.select(selectFinishedCount, nowMs + 25 * 3_600_000)).toBe(0);
});
