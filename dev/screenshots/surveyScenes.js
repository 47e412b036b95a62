import { pressButton, waitForText } from './pageActions.js';
import { SCENE_ACCOUNT } from './sceneAccount.js';
import {
  buildHouseholdInputs,
  CLINIC_SURVEY,
  MARKET_LIST,
  MARKET_SURVEY,
  signInWithSurveys,
  WATER_SURVEY,
} from './surveyFixtures.js';

const BROKEN_SURVEY = {
  id: 'nutrition',
  title:
    'Infant and young child feeding practices in displaced households, second round',
  questions: [
    {
      id: 'consent',
      type: 'text',
      label: 'Consent',
      skipRules: [
        {
          questionId: 'consent',
          operator: 'answered',
          targetQuestionId: 'meals',
        },
      ],
    },
  ],
};

async function captureDetail({ page, capture }, title, name) {
  await pressButton(page, new RegExp(`^${title}`));
  await capture(name);
  await pressButton(page, 'Go back');
}

export const scenes = {
  async 'survey-list-loading'({ app }) {
    await app.holdRequests('fetchSurveyPage');
    await app.signIn();
  },

  async 'survey-list-empty'({ app, page, capture }) {
    await app.failRequests('fetchSurveyPage', { code: 'timeout' });
    await signInWithSurveys(app, []);
    await capture('failed');
    await app.clearFaults();
    await app.dispatch('refreshSurveys');
    await capture('none-assigned');
    await pressButton(page, 'Check again');
    await waitForText(page, 'up to date');
    await capture('toast');
  },

  async 'survey-list'({ app, page, capture }) {
    await signInWithSurveys(app, [WATER_SURVEY, CLINIC_SURVEY]);
    await app.finishInterviews('water', buildHouseholdInputs('House 2'), 4);
    await app.dispatch('syncNow');
    await capture('ready');

    await app.failRequests('fetchSurveyPage');
    await app.dispatch('refreshSurveys');
    await capture('refresh-failed');

    await app.clearFaults();
    await app.failRequests('writeResponse');
    await app.finishInterviews('water', buildHouseholdInputs('House 5'));
    await app.callOffice('requestSync', SCENE_ACCOUNT.workspaceId);
    await app.dispatch('syncNow');
    await capture('sync-request');

    await app.setDevice({ isAirplaneMode: true, freeMegabytes: 180 });
    await app.createDraft('water', { address: { value: 'House 14' } });
    await waitForText(page, 'You are offline');
    await capture('offline');
  },

  async download({ app, page, capture }) {
    const scene = { page, capture };
    await app.publishCascadeList(MARKET_LIST);
    await app.failRequests('fetchCascadeChunk', { afterCount: 4 });
    await signInWithSurveys(app, [MARKET_SURVEY, BROKEN_SURVEY]);
    await capture('list-paused');
    await captureDetail(scene, 'Market prices', 'detail-paused');
    await captureDetail(scene, 'Infant', 'detail-needs-fix');

    await app.clearFaults();
    await app.failRequests('fetchCascadeChunk', { code: 'permission-denied' });
    await app.dispatch('refreshSurveys');
    await capture('list-failed');
    await captureDetail(scene, 'Market prices', 'detail-failed');

    await app.clearFaults();
    await app.holdRequests('fetchCascadeChunk', { afterCount: 1 });
    await pressButton(page, 'Retry download');
    await waitForText(page, '5 of 7');
    await capture('list-running');
    await captureDetail(scene, 'Market prices', 'detail-running');
  },

  async 'survey-changes'({ app, page, capture }) {
    const scene = { page, capture };
    await app.publishCascadeList(MARKET_LIST);
    await signInWithSurveys(app, [WATER_SURVEY, CLINIC_SURVEY, MARKET_SURVEY]);
    await app.createDraft('clinic', { q0: { value: 'Outpatient 12' } });
    await app.finishInterviews('water', buildHouseholdInputs('House 2'), 2);
    await app.callOffice('updateSurvey', 'water', { status: 'closed' });
    await app.callOffice('updateSurvey', 'clinic', { assigneeIds: [] });
    await app.publishCascadeList({ ...MARKET_LIST, version: 2 });
    await app.callOffice('updateSurvey', 'market', { version: 2 });
    await app.holdRequests('fetchCascadeChunk', { afterCount: 2 });
    await pressButton(page, 'Check for new surveys');
    await waitForText(page, '2 of 7');
    await capture('list');
    await captureDetail(scene, 'Market prices', 'updating');
    await captureDetail(scene, 'Household', 'closed');
    await captureDetail(scene, 'Clinic', 'unassigned');

    await page.evaluate(async () => {
      const { store } = await window.sceneDriver;
      const payload = { type: 'assignment', id: 'unknown' };
      store.dispatch({ type: 'device/notificationTapped', payload });
    });
    await capture('missing');
  },

  async 'survey-detail'({ app, page, capture }) {
    await app.setDevice({ locationPermission: 'allowed' });
    await signInWithSurveys(app, [WATER_SURVEY]);
    await pressButton(page, /^Household/);
    await capture('new');

    await app.finishInterviews('water', buildHouseholdInputs('House 2'), 3);
    await waitForText(page, 'reached the office');
    await app.setDevice({ isAirplaneMode: true });
    await app.createDraft('water', { address: { value: 'House 14, Cibiru' } });
    const draftId = await app.createDraft('water', {
      address: { value: 'House 9, Sukamaju' },
    });
    await app.dispatch('setDraftNote', draftId, 'Blue gate, back Tuesday');
    await app.finishInterviews('water', buildHouseholdInputs('House 21'));
    await waitForText(page, 'Position saved');
    await capture('finished');

    await pressButton(page, /^Add a note or delete: House 14/);
    await capture('draft-sheet');
    await pressButton(page, 'Delete draft');
    await capture('delete-sheet');
    await pressButton(page, 'Keep draft');

    await pressButton(page, /^Finished interviews/);
    await waitForText(page, 'House 21');
    await capture('finished-list');
  },
};
