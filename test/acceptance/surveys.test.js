import { screen } from '@testing-library/react-native';
import { refreshSurveys } from '../../src/controllers/surveys.js';
import { selectDrafts } from '../../src/redux/responsesSlice.js';
import { syncEnded } from '../../src/redux/syncSlice.js';
import { conductInterview, leaveDraft } from '../support/interviews.js';
import {
  hasHeading,
  listButtonNames,
  pressButton,
  runAndSettle,
  typeText,
} from '../support/pages/actions.js';
import { InterviewPage } from '../support/pages/InterviewPage.js';
import { ProgressPage } from '../support/pages/ProgressPage.js';
import { SurveyDetailPage } from '../support/pages/SurveyDetailPage.js';
import { SurveyListPage } from '../support/pages/SurveyListPage.js';
import { renderApp } from '../support/renderApp.js';
import { createSignedInPhone, SURVEY_ID } from '../support/scenario.js';

const TITLE = 'Household water use';

const CASCADE_QUESTIONS = [
  { id: 'area', type: 'cascade', label: 'Area', cascadeListId: 'areas' },
];

async function openSurvey(phone) {
  await renderApp(phone);
  await SurveyListPage.openSurvey(TITLE);
}

const getStartButton = () =>
  screen.getByRole('button', { name: 'Start interview' });

describe('download states', () => {
  test('a paused download shows its progress, and Retry completes it', async () => {
    const { phone, publishList, publishSurvey } = await createSignedInPhone({
      questions: null,
    });
    const chunks = ['a', 'b'].map(id => [{ id, parentId: null, label: id }]);
    await publishList({ id: 'areas', levels: ['Area'], nodes: [], chunks });
    await publishSurvey({ questions: CASCADE_QUESTIONS });
    phone.failRequests('fetchCascadeChunk');
    await phone.dispatch(refreshSurveys());
    await openSurvey(phone);
    expect(
      screen.getByText('Download paused · 0 of 2 parts'),
    ).toBeOnTheScreen();
    expect(getStartButton()).toBeDisabled();

    phone.clearFaults();
    await pressButton('Retry download');

    expect(screen.getByText('Ready offline')).toBeOnTheScreen();
    expect(getStartButton()).toBeEnabled();
  });

  test('a survey that needs a fix gives the cause and cannot start', async () => {
    const { phone } = await createSignedInPhone({
      questions: CASCADE_QUESTIONS,
    });

    await openSurvey(phone);

    expect(screen.getByText(/^A location list is missing/)).toBeOnTheScreen();
    expect(getStartButton()).toBeDisabled();
  });

  test('a closed survey offers its draft but no new interview', async () => {
    const { phone, office } = await createSignedInPhone();
    await leaveDraft(phone, 'House 9');
    await office.updateSurvey(SURVEY_ID, { status: 'closed' });
    await phone.dispatch(refreshSurveys());
    await openSurvey(phone);
    expect(listButtonNames()).not.toContain('Start interview');

    await SurveyDetailPage.resumeDraft('House 9');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('House 9');
  });
});

describe('Survey detail', () => {
  async function openDraftOptions() {
    const { phone } = await createSignedInPhone();
    await leaveDraft(phone, 'House 9');
    await openSurvey(phone);
    await SurveyDetailPage.openDraftOptions('House 9');
    return phone;
  }

  test.each(['Save note', 'Close'])(
    'a typed note names the draft after "%s"',
    async buttonName => {
      await openDraftOptions();

      await typeText('Note', 'Blue gate');
      await pressButton(buttonName);

      expect(listButtonNames()).toContain('Add a note or delete: Blue gate');
    },
  );

  test('a note that cannot be saved stays in its field', async () => {
    const phone = await openDraftOptions();
    phone.failDatabaseWrites();

    await typeText('Note', 'Blue gate');
    await pressButton('Save note');

    expect(screen.getByText(/^The note could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Blue gate');
  });

  test('a draft is deleted only after the confirmation', async () => {
    const phone = await openDraftOptions();

    await pressButton('Delete draft');
    expect(phone.select(selectDrafts, SURVEY_ID)).toHaveLength(1);
    await pressButton('Delete');

    expect(phone.select(selectDrafts, SURVEY_ID)).toEqual([]);
    expect(hasHeading('Resume draft')).toBe(false);
  });

  test('the list of finished interviews follows an upload', async () => {
    const { phone } = await createSignedInPhone();
    await phone.setOnline(false);
    await conductInterview(phone);
    await openSurvey(phone);
    await SurveyDetailPage.openFinishedInterviews();
    expect(screen.getByText(/^Pending · Finished/)).toBeOnTheScreen();

    await runAndSettle(() => phone.setOnline(true));

    expect(screen.getByText(/^Synced · Finished/)).toBeOnTheScreen();
  });

  test('is not updated by the autosaves of the interview that covers it', async () => {
    const { phone } = await createSignedInPhone();
    await openSurvey(phone);
    await SurveyDetailPage.startInterview();
    const findDraftsTitle = () =>
      screen.queryByText('Resume draft', { includeHiddenElements: true });

    await InterviewPage.typeAnswer('Name', 'Amina');
    expect(phone.select(selectDrafts, SURVEY_ID)).toHaveLength(1);
    expect(findDraftsTitle()).toBeNull();

    await InterviewPage.saveAndExit();
    expect(findDraftsTitle()).toBeOnTheScreen();
  });
});

describe('a notification tap', () => {
  const assignment = { type: 'assignment', id: SURVEY_ID };
  const syncRequest = { type: 'syncRequest', id: 'request' };

  test('opens Progress for a sync request', async () => {
    const { phone } = await createSignedInPhone();
    await openSurvey(phone);

    await runAndSettle(() => phone.devices.notifications.press(syncRequest));

    expect(ProgressPage.isShown()).toBe(true);
  });

  test('opens the assigned survey from a cold start, above Survey list', async () => {
    const { phone } = await createSignedInPhone();
    phone.devices.notifications.launchMessage = assignment;
    await phone.restart();

    await renderApp(phone);
    expect(hasHeading(TITLE)).toBe(true);
    await SurveyDetailPage.goBack();

    expect(SurveyListPage.isShown()).toBe(true);
  });

  test('does not interrupt an interview', async () => {
    const { phone } = await createSignedInPhone();
    await openSurvey(phone);
    await SurveyDetailPage.startInterview();

    await runAndSettle(() => phone.devices.notifications.press(syncRequest));

    expect(hasHeading('Name')).toBe(true);
    expect(ProgressPage.isShown()).toBe(false);
  });
});

describe('recovery of the UI', () => {
  test('an open interview returns when the activity is recreated', async () => {
    const { phone } = await createSignedInPhone();
    await openSurvey(phone);
    await SurveyDetailPage.startInterview();
    await InterviewPage.typeAnswer('Name', 'Amina');

    screen.unmount();
    await renderApp(phone);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Amina');
  });

  test('a render error says that the interviews are safe, and restarts', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const { phone } = await createSignedInPhone();
    await renderApp(phone);
    const setLastSyncAt = lastSyncAt =>
      runAndSettle(() => phone.dispatch(syncEnded({ lastSyncAt })));

    await setLastSyncAt('not a date');
    expect(
      screen.getByText(/interviews and drafts are safe/),
    ).toBeOnTheScreen();
    await setLastSyncAt(new Date().toISOString());
    await pressButton('Restart Doorstep');

    expect(SurveyListPage.listSurveyTitles()).toEqual([TITLE]);
    consoleError.mockRestore();
  });
});
