import { chooseFile } from '../preview/chooseFile.js';
import { pressButton, waitForText } from './pageActions.js';
import {
  buildHouseholdInputs,
  CLINIC_SURVEY,
  PERMIT_SURVEY,
  signInWithSurveys,
  WATER_SURVEY,
} from './surveyFixtures.js';

async function finishInterviewWithFile({ app, page }) {
  await pressButton(page, /^Water point/);
  await pressButton(page, 'Start interview');
  await page.getByRole('button', { name: 'Continue' }).waitFor();
  await app.answerQuestions({ address: { value: 'School borehole' } });
  await chooseFile(page.getByRole('button', { name: /^Choose/ }), {
    name: 'permit.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(3 * 1024 * 1024),
  });
  await waitForText(page, 'permit.pdf');
  await pressButton(page, 'Continue');
  await app.skipDoubleTapWindow();
  await pressButton(page, 'Finish');
  await waitForText(page, 'Interview finished');
  await pressButton(page, 'Go back');
}

export const scenes = {
  async progress({ app, page, capture }) {
    await signInWithSurveys(app, [WATER_SURVEY, CLINIC_SURVEY]);
    await pressButton(page, 'Progress');
    await capture('new');

    await app.finishInterviews('water', buildHouseholdInputs('House 2'), 6);
    await app.createDraft('water', { address: { value: 'House 14' } });
    await app.failRequests('fetchNewestSyncRequest', { code: 'timeout' });
    await app.dispatch('syncNow');
    await capture('run-failed');

    await app.clearFaults();
    await app.failRequests('writeResponse', { code: 'timeout' });
    await app.finishInterviews('water', buildHouseholdInputs('House 7'));
    await app.dispatch('syncNow');
    await capture('retrying');

    await app.clearFaults();
    await app.failRequests('writeResponse', { code: 'permission-denied' });
    await app.dispatch('syncNow');
    await page
      .getByRole('button', { name: /^Export/ })
      .scrollIntoViewIfNeeded();
    await capture('refused');

    await app.finishInterviews('water', buildHouseholdInputs('House 8'), 11);
    await page.getByText('Show all 12').scrollIntoViewIfNeeded();
    await capture('many-failures');
  },

  async 'progress-uploading'({ app, page }) {
    await signInWithSurveys(app, [PERMIT_SURVEY]);
    await app.holdUploads(0.4);
    await finishInterviewWithFile({ app, page });
    await pressButton(page, 'Progress');
    await waitForText(page, 'Uploading 1 file');
  },

  async 'progress-missing-file'({ app, page, capture }) {
    await signInWithSurveys(app, [PERMIT_SURVEY]);
    await app.setDevice({ isAirplaneMode: true });
    await finishInterviewWithFile({ app, page });
    await pressButton(page, 'Progress');
    await capture('offline');
    await page.evaluate(async () => {
      const { fileSystem } = (await window.sceneDriver).services;
      await fileSystem.deletePath(fileSystem.documentDirectory);
    });
    await app.setDevice({ isAirplaneMode: false });
    await page
      .getByRole('button', { name: /^Export/ })
      .scrollIntoViewIfNeeded();
    await capture('attach-again');
  },

  async 'progress-unreadable'({ app, page }) {
    await signInWithSurveys(app, [WATER_SURVEY]);
    await page.evaluate(async () => {
      const { services, store } = await window.sceneDriver;
      const storage = services.getAccountStorage(
        store.getState().session.session,
      );
      const storedData = await storage.load();
      storage.load = async () => ({ ...storedData, unreadableCount: 2 });
    });
    await app.dispatch('restoreSession');
    await pressButton(page, 'Progress');
  },

  async settings({ app, page, capture }) {
    await app.setDevice({
      locationPermission: 'allowed',
      notificationsPermission: 'blocked',
    });
    await signInWithSurveys(app, [WATER_SURVEY]);
    await app.finishInterviews('water', buildHouseholdInputs('House 2'), 3);
    await app.createDraft('water', { address: { value: 'House 14' } });
    await app.dispatch('syncNow');
    await pressButton(page, 'Settings');
    await capture('main');

    await pressButton(page, /^Appearance/);
    await capture('appearance');
    await pressButton(page, 'Close');
    await pressButton(page, /^Language/);
    await capture('language');
    await pressButton(page, 'Close');

    await app.setDevice({ isAirplaneMode: true });
    await pressButton(page, 'Sign out');
    await capture('sign-out');
    await app.finishInterviews('water', buildHouseholdInputs('House 5'), 3);
    await capture('guard-offline');
    await app.failRequests('writeResponse');
    await app.setDevice({ isAirplaneMode: false });
    await waitForText(page, 'See what went wrong');
    await capture('guard-failed');
    await pressButton(page, 'Not now');

    await app.setDevice({ freeMegabytes: 42 });
    await pressButton(page, /^Storage/);
    await waitForText(page, 'used by Doorstep');
    await capture('storage');
    await pressButton(page, 'Clear synced interviews');
    await capture('clear-synced');

    await pressButton(page, 'Clear');
    await waitForText(page, '0 on this phone');
    await pressButton(page, 'Go back');
    await pressButton(page, 'Go back');
    await pressButton(page, /^Household/);
    await pressButton(page, /^Finished interviews/);
    await waitForText(page, 'were cleared');
    await capture('cleared-list');
  },
};
