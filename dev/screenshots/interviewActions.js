import { AREA_LIST } from './interviewFixtures.js';
import { pressButton } from './pageActions.js';

const SURVEY = { id: 'water', title: 'Household water use' };

export function chooseOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export async function pressContinue({ app, page }) {
  await app.skipDoubleTapWindow();
  await pressButton(page, 'Continue');
}

export async function closeSheet(page) {
  await pressButton(page, 'Close');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Publishes a survey of `questions` and opens its first question. */
export async function openInterview({ app, page }, questions) {
  await app.publishCascadeList(AREA_LIST);
  await app.publishSurvey({ ...SURVEY, questions });
  await app.signIn();
  await app.dispatch('refreshSurveys');
  await page.getByRole('button', { name: SURVEY.title }).click();
  await pressButton(page, 'Start interview');
  await page.getByRole('button', { name: 'Continue' }).waitFor();
}

/** Captures the question on screen before and after a refused Continue. */
export async function captureEmptyAndError(scene, name) {
  await scene.capture(`${name}-empty`);
  await pressContinue(scene);
  await scene.capture(`${name}-error`);
}
