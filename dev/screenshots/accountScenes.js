import { pressButton, waitForText } from './pageActions.js';
import { SCENE_ACCOUNT } from './sceneAccount.js';
import {
  buildHouseholdInputs,
  signInWithSurveys,
  WATER_SURVEY,
} from './surveyFixtures.js';

/** Makes reading the preferences hang, or reject with the error code `code`. */
function breakStartup(page, code) {
  return page.evaluate(async errorCode => {
    const { services } = await window.sceneDriver;
    const error = Object.assign(new Error(errorCode), { code: errorCode });
    services.preferenceStorage.readFields = () =>
      errorCode ? Promise.reject(error) : new Promise(() => {});
  }, code);
}

export const scenes = {
  async 'sign-in'({ app, page, capture }) {
    await app.launch();
    await waitForText(page, 'Your administrator');
    await capture('empty');
    await pressButton(page, 'Sign in');
    await capture('missing-fields');

    await page.getByLabel('Email', { exact: true }).fill(SCENE_ACCOUNT.email);
    await page.getByLabel('Password', { exact: true }).fill('not-the-password');
    await pressButton(page, 'Sign in');
    await pressButton(page, 'Show password');
    await waitForText(page, 'Wrong email');
    await capture('wrong-password');

    await pressButton(page, 'Hide password');
    await app.failRequests('signIn');
    await pressButton(page, 'Sign in');
    await waitForText(page, 'Connection needed');
    await capture('offline');

    await app.clearFaults();
    await app.holdRequests('signIn');
    await pressButton(page, 'Sign in');
    await capture('busy');
  },

  async 'sign-in-again'({ app, page, capture }) {
    await signInWithSurveys(app, [WATER_SURVEY]);
    await page.evaluate(async () => {
      const { office, backend, userId } = await window.sceneDriver;
      await office.setPassword(userId, 'changed-password');
      backend.expireTokens();
    });
    await app.finishInterviews('water', buildHouseholdInputs('House 3'));
    await waitForText(page, 'Uploads are waiting');
    await capture('banner');
    await pressButton(page, 'Sign in again');
    await capture('form');
  },

  async permissions({ app, page, capture }) {
    await app.setDevice({
      locationPermission: 'notAsked',
      notificationsPermission: 'notAsked',
    });
    await app.signIn({ showsPermissions: true });
    await waitForText(page, 'Two optional extras');
    await capture('not-asked');
    await app.setDevice({
      locationPermission: 'allowed',
      notificationsPermission: 'denied',
    });
    await app.dispatch('refreshPermissions');
    await capture('answered');
    await app.setDevice({
      locationPermission: 'switchedOff',
      notificationsPermission: 'blocked',
    });
    await app.dispatch('refreshPermissions');
    await capture('blocked');
  },

  async 'startup-loading'({ app, page }) {
    await breakStartup(page, null);
    await app.launch();
  },

  async 'startup-newer-format'({ app, page }) {
    await breakStartup(page, 'newer-format');
    await app.launch();
    await waitForText(page, 'Update Doorstep');
  },

  async 'startup-failed'({ app, page }) {
    await breakStartup(page, 'storage-failed');
    await app.launch();
    await waitForText(page, 'could not open');
  },

  async 'startup-configuration'({ app }) {
    await app.launchConfigurationError(['apiKey', 'projectId', 'appId']);
  },

  async 'startup-crash'({ app, page }) {
    await signInWithSurveys(app, [WATER_SURVEY]);
    await page.evaluate(async () => {
      const { store } = await window.sceneDriver;
      // An invalid date makes the header's formatter throw during render.
      const payload = { lastSyncAt: 'invalid', runError: null };
      store.dispatch({ type: 'sync/syncEnded', payload });
    });
    await waitForText(page, 'Restart Doorstep');
  },
};
