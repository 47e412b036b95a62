import { chooseFile } from '../preview/chooseFile.js';
import {
  buildHouseholdInputs,
  clickButton,
  CLINIC_SURVEY,
  PERMIT_SURVEY,
  signInWithSurveys,
  waitForText,
  WATER_SURVEY,
} from './shellFixtures.js';

async function finishInterviewWithFile({ app, page }) {
  await clickButton(page, /^Water point/);
  await clickButton(page, 'Start interview');
  await page.getByRole('button', { name: 'Continue' }).waitFor();
  await app.answerQuestions({ address: { value: 'School borehole' } });
  await chooseFile(page.getByRole('button', { name: /^Choose/ }), {
    name: 'permit.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(3 * 1024 * 1024),
  });
  await waitForText(page, 'permit.pdf');
  await clickButton(page, 'Continue');
  await app.skipDoubleTapWindow();
  await clickButton(page, 'Finish');
  await waitForText(page, 'Interview finished');
  await clickButton(page, 'Go back');
}

export const scenes = {
  async progress({ app, page, capture }) {
    await signInWithSurveys(app, [WATER_SURVEY, CLINIC_SURVEY]);
    await clickButton(page, 'Progress');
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
    await clickButton(page, 'Progress');
    await waitForText(page, 'Uploading 1 file');
  },

  async 'progress-missing-file'({ app, page, capture }) {
    await signInWithSurveys(app, [PERMIT_SURVEY]);
    await app.setDevice({ isAirplaneMode: true });
    await finishInterviewWithFile({ app, page });
    await clickButton(page, 'Progress');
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
    await clickButton(page, 'Progress');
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
    await clickButton(page, 'Settings');
    await capture('main');

    await clickButton(page, /^Appearance/);
    await capture('appearance');
    await clickButton(page, 'Close');
    await clickButton(page, /^Language/);
    await capture('language');
    await clickButton(page, 'Close');

    await app.setDevice({ isAirplaneMode: true });
    await clickButton(page, 'Sign out');
    await capture('sign-out');
    await app.finishInterviews('water', buildHouseholdInputs('House 5'), 3);
    await capture('guard-offline');
    await app.failRequests('writeResponse');
    await app.setDevice({ isAirplaneMode: false });
    await waitForText(page, 'See what went wrong');
    await capture('guard-failed');
    await clickButton(page, 'Not now');

    await app.setDevice({ freeMegabytes: 42 });
    await clickButton(page, /^Storage/);
    await waitForText(page, 'used by Doorstep');
    await capture('storage');
    await clickButton(page, 'Clear synced interviews');
    await capture('clear-synced');

    await clickButton(page, 'Clear');
    await waitForText(page, '0 on this phone');
    await clickButton(page, 'Go back');
    await clickButton(page, 'Go back');
    await clickButton(page, /^Household/);
    await clickButton(page, /^Finished interviews/);
    await waitForText(page, 'were cleared');
    await capture('cleared-list');
  },
};
