import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { BYTES_PER_MEGABYTE, DeviceError } from '../../src/core/index.js';
import { pressButton, typeText } from '../support/pages/actions.js';
import { InterviewPage } from '../support/pages/InterviewPage.js';
import { ReviewPage } from '../support/pages/ReviewPage.js';
import { SurveyDetailPage } from '../support/pages/SurveyDetailPage.js';
import { buildQuestion } from '../support/questionBuilders.js';
import { openInterview } from './openInterview.js';

const QUESTIONS = ['a', 'b', 'c'].map(id => buildQuestion(id, 'text'));

const findStartButton = () =>
  screen.findByRole('button', { name: 'Start interview' });

/** Answers the first question and leaves the second blank. */
async function openReview() {
  const scenario = await openInterview(QUESTIONS.slice(0, 2));
  await InterviewPage.submitAnswer('Question a', 'Ana');
  await InterviewPage.skipQuestion(scenario.phone);
  await ReviewPage.findTitle();
  return scenario;
}

afterEach(() => jest.restoreAllMocks());

describe('navigation', () => {
  test('advances once on a double tap, and announces the question', async () => {
    await openInterview(QUESTIONS);
    await InterviewPage.pressContinue();
    await InterviewPage.pressContinue();
    expect(await InterviewPage.findQuestion('Question b')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Question 2. Question b',
    );
  });

  test("treats Android's back button as Back", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openInterview(QUESTIONS);
    await InterviewPage.pressContinue();
    const [, handleBack] = addListener.mock.lastCall;
    await act(async () => handleBack());
    expect(await InterviewPage.findQuestion('Question a')).toBeOnTheScreen();
  });

  test('jumps to an earlier question from the header', async () => {
    await openInterview(QUESTIONS);
    await InterviewPage.submitAnswer('Question a', 'Ana');
    await InterviewPage.submitAnswer('Question b', 'Ben');
    await pressButton('Questions so far');
    await pressButton(/Question a/);
    expect(await screen.findByDisplayValue('Ana')).toBeOnTheScreen();
  });
});

describe('drafts', () => {
  test('resumes a draft by its note, with the unconfirmed input', async () => {
    await openInterview(QUESTIONS);
    await InterviewPage.typeAnswer('Question a', 'An');
    await pressButton('Exit');
    await typeText('Note to yourself (never uploaded)', 'Blue gate');
    await pressButton('Save and exit');
    await SurveyDetailPage.resumeDraft('Blue gate');
    expect(await screen.findByDisplayValue('An')).toBeOnTheScreen();
  });

  test('deletes the draft after a confirmation', async () => {
    await openInterview(QUESTIONS);
    await InterviewPage.submitAnswer('Question a', 'Ana');
    await pressButton('Exit');
    await pressButton('Delete draft');
    await pressButton('Delete');
    await findStartButton();
    expect(screen.queryByText('Resume draft')).toBeNull();
  });

  test('resumes at Review a draft that was left there', async () => {
    await openReview();
    await InterviewPage.saveAndExit();
    await SurveyDetailPage.resumeDraft('Ana');
    expect(await ReviewPage.findTitle()).toBeOnTheScreen();
  });

  test('shows a failed save, keeps the answer, and saves on retry', async () => {
    const { phone } = await openInterview(QUESTIONS);
    phone.failDatabaseWrites();
    await InterviewPage.typeAnswer('Question a', 'Ana');
    await screen.findByText('The last change is not saved');
    expect(screen.getByDisplayValue('Ana')).toBeOnTheScreen();
    phone.clearFaults();
    await pressButton('Try again');
    expect(await screen.findByText('Saved on this phone')).toBeOnTheScreen();
  });

  test('asks before an exit that would lose unsaved answers', async () => {
    const { phone } = await openInterview(QUESTIONS);
    phone.failDatabaseWrites();
    await InterviewPage.typeAnswer('Question a', 'Ana');
    await pressButton('Exit');
    await pressButton('Exit without saving');
    expect(await findStartButton()).toBeOnTheScreen();
  });
});

describe('attachments', () => {
  const photoQuestion = buildQuestion('q', 'photo');

  test('keeps the gallery available when the camera is denied', async () => {
    const { phone } = await openInterview([photoQuestion]);
    phone.devices.photoPicker.capturePhoto = () =>
      Promise.reject(new DeviceError('camera-denied', 'Access is denied'));
    await pressButton('Take photo');
    await screen.findByText('The camera is not allowed');
    await pressButton('From gallery');
    expect(await screen.findByLabelText('Attached photo')).toBeOnTheScreen();
  });

  test('removes a photo after a confirmation', async () => {
    const { submitValues } = await openInterview([photoQuestion]);
    await InterviewPage.takePhoto();
    await pressButton('Remove photo');
    await pressButton('Remove');
    await screen.findByRole('button', { name: 'Take photo' });
    expect(await submitValues()).toEqual([]);
  });

  test('lists as to fix a confirmed photo that was then removed', async () => {
    await openInterview([photoQuestion]);
    await InterviewPage.takePhoto();
    await InterviewPage.pressContinue();
    await ReviewPage.editAnswer(/Question q/);
    await pressButton('Remove photo');
    await pressButton('Remove');
    await screen.findByRole('button', { name: 'Take photo' });
    await InterviewPage.pressBack();
    expect(await screen.findByLabelText('To fix: 1')).toBeOnTheScreen();
  });

  test('blocks the camera below 50 MB of free storage', async () => {
    await openInterview([photoQuestion], {
      preparePhone: ({ devices }) => {
        devices.fileSystem.freeBytes = 49 * BYTES_PER_MEGABYTE;
      },
    });
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent(/49 MB/);
  });

  test('keeps the attached file when its replacement is refused', async () => {
    const { phone } = await openInterview([buildQuestion('q', 'file')]);
    await pressButton('Choose file');
    await screen.findByText('permit.pdf');
    phone.devices.documentPicker.nextDocument = {
      fileName: 'backup.zip',
      mimeType: 'application/zip',
      content: 'archive',
    };
    await pressButton('Replace file');
    expect(await screen.findByRole('alert')).toHaveTextContent(/a PDF/);
    expect(screen.getByText('permit.pdf')).toBeOnTheScreen();
  });
});

describe('Review', () => {
  test('counts the answers, and returns after an edit', async () => {
    await openReview();
    expect(screen.getByLabelText('Left blank: 1')).toBeOnTheScreen();
    await ReviewPage.editAnswer(/Question b/);
    await InterviewPage.submitAnswer('Question b', 'Ben');
    expect(await screen.findByLabelText('Answered: 2')).toBeOnTheScreen();
  });

  test('refuses Finish while a change is unconfirmed', async () => {
    const { phone } = await openReview();
    await ReviewPage.editAnswer(/Question b/);
    await InterviewPage.typeAnswer('Question b', 'Ben');
    await InterviewPage.pressBack();
    await ReviewPage.pressFinish(phone);
    expect(screen.getByRole('alert')).toHaveTextContent(
      /Fix the marked answer/,
    );
  });

  test('shows a failed Finish, and finishes on retry', async () => {
    const { phone, finishAndUpload } = await openReview();
    phone.failDatabaseWrites();
    await ReviewPage.pressFinish(phone);
    expect(await screen.findByRole('alert')).toHaveTextContent(/Not finished/);
    phone.clearFaults();
    const { answers } = await finishAndUpload();
    expect(answers).toEqual([{ questionId: 'a', value: 'Ana' }]);
  });

  test('opens a finished interview read-only', async () => {
    const { finishAndUpload } = await openReview();
    await finishAndUpload();
    await pressButton(/^Finished interviews/);
    await pressButton(/Ana/);
    await screen.findByText('The office has this interview.');
    expect(screen.getByText('Question a')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Question a/ })).toBeNull();
  });
});
