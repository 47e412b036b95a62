import { flushPromises, waitForever } from '../test/support/promises.js';
import {
  buildPhotoQuestions,
  queueInterviews,
} from '../test/support/interviews.js';
import {
  SURVEY_ID,
  WORKSPACE_ID,
  createSignedInPhone,
} from '../test/support/scenario.js';
import { PushService } from './api/PushService.js';
import { refreshSurveys } from './controllers/surveys.js';
import { selectNotificationTarget } from './redux/deviceSlice.js';
import {
  selectQueuedResponses,
  selectTotalCounts,
} from './redux/responsesSlice.js';
import { selectSurveys } from './redux/surveySelectors.js';

const createPhoneWithPush = () =>
  createSignedInPhone({
    permissions: { notifications: 'allowed' },
    createServices: services => ({
      pushService: new PushService({ ...services, platform: 'android' }),
    }),
  });

/** Starts a process without UI, as Android's headless task does. */
async function startInBackground(phone) {
  phone.devices.appState.isActive = false;
  phone.devices.networkStatus.isOnline = true;
  await phone.restart();
}

const runBackgroundTask = (phone, controller = new AbortController()) =>
  phone.runtime.runBackgroundTask({ signal: controller.signal });

async function queuePhotoAndTextInterviews() {
  const { phone, publishSurvey } = await createSignedInPhone();
  await publishSurvey({ id: 'photos', questions: buildPhotoQuestions(1) });
  await phone.dispatch(refreshSurveys());
  await queueInterviews(phone, 1, 'photos');
  await queueInterviews(phone, 1);
  await startInBackground(phone);
  return phone;
}

test('a background run uploads the queue of an app that was closed', async () => {
  const phone = await queuePhotoAndTextInterviews();

  await runBackgroundTask(phone);

  expect(phone.select(selectTotalCounts).synced).toBe(2);
});

test('a background run sends no media before the documents are sent', async () => {
  const phone = await queuePhotoAndTextInterviews();
  phone.interceptRequest = waitForever;

  runBackgroundTask(phone);
  await flushPromises();

  expect(phone.listRequests('writeResponse')).toHaveLength(1);
  expect(phone.listRequests('uploadMedia')).toEqual([]);
});

test.each([
  ['its 25 s are over', phone => phone.clock.advance(25_000)],
  ['the system ends it', (phone, controller) => controller.abort()],
])('a background run counts no failed attempt when %s', async (_, endRun) => {
  const phone = await queuePhotoAndTextInterviews();
  phone.mediaStore.beforeUpload = waitForever;
  const controller = new AbortController();
  const run = runBackgroundTask(phone, controller);
  await flushPromises();

  await endRun(phone, controller);
  await run;
  await flushPromises();

  expect(phone.select(selectQueuedResponses)).toMatchObject([
    { status: 'completed', attempts: 0 },
  ]);
});

test('a file that outlasted one background run is not resent by the next', async () => {
  const phone = await queuePhotoAndTextInterviews();
  phone.mediaStore.beforeUpload = waitForever;
  runBackgroundTask(phone);
  await phone.clock.advance(25_000);
  await startInBackground(phone);

  await runBackgroundTask(phone);

  expect(phone.listRequests('uploadMedia')).toHaveLength(1);
});

test('an open app shows and downloads a new assignment within a minute', async () => {
  const { phone, publishSurvey } = await createPhoneWithPush();
  await publishSurvey({ id: 'clinic' });

  await phone.clock.advance(60_000);

  expect(phone.devices.notifications.shown).toMatchObject([
    { message: { type: 'assignment', id: 'clinic' } },
  ]);
  expect(phone.select(selectSurveys)).toHaveLength(2);
});

test('a closed app shows a sync request at its next background run', async () => {
  const { phone, office } = await createPhoneWithPush();
  await startInBackground(phone);
  const id = await office.requestSync(WORKSPACE_ID);

  await runBackgroundTask(phone);

  expect(phone.devices.notifications.shown).toMatchObject([
    { message: { type: 'syncRequest', id } },
  ]);
});

test('the notification that launched the app outlasts the startup', async () => {
  const { phone } = await createPhoneWithPush();
  const message = { type: 'assignment', id: SURVEY_ID };
  phone.devices.notifications.launchMessage = message;

  await phone.restart();

  expect(phone.select(selectNotificationTarget)).toEqual(message);
});
