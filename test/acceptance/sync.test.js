import { screen } from '@testing-library/react-native';
import { selectTotalCounts } from '../../src/redux/responsesSlice.js';
import { waitForever } from '../support/promises.js';
import {
  buildPhotoQuestions,
  conductInterview,
  queueInterviews,
} from '../support/interviews.js';
import {
  listButtonNames,
  pressButton,
  runAndSettle,
} from '../support/pages/actions.js';
import { InterviewPage } from '../support/pages/InterviewPage.js';
import { ProgressPage } from '../support/pages/ProgressPage.js';
import { ReviewPage } from '../support/pages/ReviewPage.js';
import { SurveyDetailPage } from '../support/pages/SurveyDetailPage.js';
import { SurveyListPage } from '../support/pages/SurveyListPage.js';
import { renderApp } from '../support/renderApp.js';
import { createSignedInPhone, WORKSPACE_ID } from '../support/scenario.js';

const MINUTE_MS = 60_000;

async function completeInterviewOnScreen(phone) {
  await SurveyListPage.openSurvey('Household water use');
  await SurveyDetailPage.startInterview();
  await InterviewPage.submitAnswer('Name', 'Amina');
  await ReviewPage.finish(phone);
}

async function openProgress(phone) {
  await renderApp(phone);
  await SurveyListPage.openProgress();
}

test('acceptance 3: an offline interview is completed and raises the pending count', async () => {
  const { phone, listResponses } = await createSignedInPhone();
  await phone.setOnline(false);
  await openProgress(phone);
  expect(ProgressPage.getCount('Pending')).toBe(0);
  await ProgressPage.goBack();

  await completeInterviewOnScreen(phone);
  expect(screen.getByText('It uploads when you reconnect.')).toBeOnTheScreen();
  await SurveyDetailPage.goBack();
  await SurveyListPage.openProgress();

  expect(ProgressPage.getCount('Pending')).toBe(1);
  expect(phone.select(selectTotalCounts).completed).toBe(1);
  expect(await listResponses()).toEqual([]);
});

test('acceptance 4: a pending response syncs within 60 s of reconnecting', async () => {
  const { phone, listResponses } = await createSignedInPhone();
  const [responseId] = await queueInterviews(phone, 1);
  await openProgress(phone);

  await runAndSettle(async () => {
    await phone.setOnline(true);
    await phone.clock.advance(MINUTE_MS);
  });

  expect(ProgressPage.getCount('Pending')).toBe(0);
  expect(ProgressPage.getCount('Synced')).toBe(1);
  expect(await listResponses()).toMatchObject([{ id: responseId }]);
});

test('acceptance 8: Finish stores gps with location allowed, and none and no error with it denied', async () => {
  const { phone, listResponses } = await createSignedInPhone({
    permissions: { location: 'allowed' },
  });
  await renderApp(phone);
  await completeInterviewOnScreen(phone);
  expect(screen.getByText(/Position saved\.$/)).toBeOnTheScreen();
  const [allowedResponse] = await listResponses();
  expect(allowedResponse.gps).toMatchObject(phone.devices.geolocation.position);

  await SurveyDetailPage.goBack();
  phone.devices.permissions.statuses.location = 'denied';
  await completeInterviewOnScreen(phone);

  const responses = await listResponses();
  const deniedResponse = responses.find(({ id }) => id !== allowedResponse.id);
  expect(deniedResponse).not.toHaveProperty('gps');
  expect(screen.getAllByRole('alert')).toHaveLength(1);
  expect(screen.getByText('It has reached the office.')).toBeOnTheScreen();
});

test('acceptance 10: a sync request shows a notification, syncs and updates the last sync time', async () => {
  const { phone, office, listResponses } = await createSignedInPhone({
    permissions: { notifications: 'allowed' },
  });
  phone.failRequests('writeResponse');
  await conductInterview(phone);
  await phone.clock.advance(5 * MINUTE_MS);
  phone.clearFaults();
  await openProgress(phone);
  const previousLastSync = ProgressPage.getLastSyncText();
  phone.clock.shiftWallClock(MINUTE_MS);
  expect(await listResponses()).toEqual([]);

  const message = {
    type: 'syncRequest',
    id: await office.requestSync(WORKSPACE_ID),
  };
  await runAndSettle(() => phone.services.pushService.fireMessage(message));

  expect(phone.devices.notifications.shown).toMatchObject([{ message }]);
  expect(await listResponses()).toHaveLength(1);
  expect(ProgressPage.getCount('Synced')).toBe(1);
  expect(ProgressPage.getLastSyncText()).not.toBe(previousLastSync);
});

describe('Progress', () => {
  test('says that a failed interview is safe, why it failed and when it is retried', async () => {
    const { phone } = await createSignedInPhone();
    phone.failRequests('writeResponse', 'timeout');
    await conductInterview(phone);
    await openProgress(phone);

    await ProgressPage.syncNow();

    expect(screen.getByText('The connection was too slow.')).toBeOnTheScreen();
    expect(
      screen.getByText('It is safe on this phone. Next try in 2 minutes.'),
    ).toBeOnTheScreen();
  });

  test('lists three of many failures, and renders only a window of them all', async () => {
    const { phone } = await createSignedInPhone();
    await queueInterviews(phone, 100);
    phone.failRequests('writeResponse', 'invalid-argument');
    await phone.setOnline(true);
    await openProgress(phone);
    const countCards = () => screen.getAllByText('House 14').length;
    expect(countCards()).toBe(3);

    await pressButton('Show all 100');

    expect(countCards()).toBeGreaterThan(3);
    expect(countCards()).toBeLessThan(30);
  });

  test('"Sync now" says so when the phone is offline', async () => {
    const { phone } = await createSignedInPhone();
    await phone.setOnline(false);
    await openProgress(phone);

    await ProgressPage.syncNow();

    expect(screen.getByText(/syncs when you reconnect/)).toBeOnTheScreen();
  });

  test('shows the bytes of an upload in progress', async () => {
    const { phone } = await createSignedInPhone({
      questions: buildPhotoQuestions(1),
    });
    phone.devices.photoPicker.nextPhoto = 'x'.repeat(20 * 1024);
    phone.mediaStore.beforeUpload = ({ onProgress }) => {
      onProgress(5 * 1024);
      return waitForever();
    };
    await conductInterview(phone);

    await openProgress(phone);

    expect(screen.getByText(/^5\sKB of 20\sKB$/)).toBeOnTheScreen();
  });

  test('a refused interview offers a new sign-in and the recovery export', async () => {
    const { phone } = await createSignedInPhone();
    phone.failRequests('writeResponse', 'permission-denied');
    await conductInterview(phone);
    await openProgress(phone);

    await pressButton('Export recovery file');

    expect(listButtonNames()).toContain('Sign in again');
    expect(phone.devices.shareSheet.sharedPaths).toHaveLength(1);
  });

  test('"Attach again" uploads an interview whose file went missing', async () => {
    const { phone, listResponses } = await createSignedInPhone({
      questions: buildPhotoQuestions(1),
    });
    const { fileSystem } = phone.devices;
    await queueInterviews(phone, 1);
    await fileSystem.deletePath(fileSystem.documentDirectory);
    await phone.setOnline(true);
    await openProgress(phone);

    expect(screen.getByText('Question: Photo 1')).toBeOnTheScreen();
    await pressButton('Attach again');

    expect(await listResponses()).toHaveLength(1);
    expect(ProgressPage.getCount('Failed')).toBe(0);
  });
});
