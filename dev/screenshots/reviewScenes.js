import { chooseFile } from '../preview/chooseFile.js';
import { createSamplePhoto } from '../preview/samplePhoto.js';
import {
  closeSheet,
  openInterview,
  pressContinue,
} from './interviewActions.js';
import { buildQuestion, INPUTS, QUESTIONS } from './interviewFixtures.js';
import { pressButton } from './pageActions.js';

const ALL_QUESTIONS = Object.keys(QUESTIONS).map(type =>
  buildQuestion(type, { required: type !== 'file' }),
);

async function openReview(scene) {
  const { app, page } = scene;
  await openInterview(scene, ALL_QUESTIONS);
  await app.answerQuestions(INPUTS);
  await chooseFile(
    page.getByRole('button', { name: 'From gallery' }),
    await createSamplePhoto(page, { width: 1600, height: 1200 }),
  );
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  await pressContinue(scene);
  await pressContinue(scene);
  await page.getByRole('button', { name: 'Finish' }).waitFor();
  await app.skipDoubleTapWindow();
}

async function scrollToEnd(page) {
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 5000);
}

export const scenes = {
  async 'interview-sheet'(scene) {
    const { app, page, capture } = scene;
    const { text, cascade, single } = INPUTS;
    await openInterview(scene, ALL_QUESTIONS);
    await app.answerQuestions({ text, cascade, single });
    await pressButton(page, 'Questions so far');
    await capture('jump');
    await closeSheet(page);
    await pressButton(page, 'Exit');
    await capture('exit');
    await pressButton(page, 'Delete draft');
    await page.getByText('Delete this draft?').waitFor();
    await capture('delete');
    await closeSheet(page);

    await app.failStorage('saveDraft');
    await page.getByRole('checkbox', { name: 'Boiled' }).click();
    await capture('save-failed');
    await pressButton(page, 'Exit');
    await capture('exit-unsaved');
  },

  async review(scene) {
    const { app, page, capture } = scene;
    await openReview(scene);
    await capture('top');
    await scrollToEnd(page);
    await app.failStorage('completeDraft');
    await pressButton(page, 'Finish');
    await capture('finish-failed');

    await page.getByRole('button', { name: QUESTIONS.number.label }).click();
    await page.getByRole('textbox').fill('45000');
    await pressButton(page, 'Back');
    await pressButton(page, 'Finish');
    await capture('to-fix');
  },

  async 'finished-interview'(scene) {
    const { app, page, capture } = scene;
    await app.setDevice({ locationPermission: 'allowed' });
    await openReview(scene);
    await app.setDevice({ isAirplaneMode: true });
    await pressButton(page, 'Finish');
    await page.getByRole('button', { name: /^Finished interviews/ }).click();
    await page.getByRole('button', { name: /House 14/ }).click();
    await page.getByText(/^-?\d.*within/).waitFor();
    await capture('pending');
    await app.setDevice({ isAirplaneMode: false });
    await page.getByText('The office has this interview.').waitFor();
    await scrollToEnd(page);
    await capture('synced-answers');
  },
};
