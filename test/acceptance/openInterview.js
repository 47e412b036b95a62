import { waitFor } from '@testing-library/react-native';
import {
  InterviewPage,
  passDoubleTapWindow,
} from '../support/pages/InterviewPage.js';
import { ReviewPage } from '../support/pages/ReviewPage.js';
import { SurveyDetailPage } from '../support/pages/SurveyDetailPage.js';
import { SurveyListPage } from '../support/pages/SurveyListPage.js';
import { renderApp } from '../support/renderApp.js';
import { createSignedInPhone } from '../support/scenario.js';

/**
 * Renders the app at the first of `questions`. `preparePhone(phone)` runs after
 * the download. Adds `finishAndUpload()`, which resolves to the document that
 * the office receives, to the result of `createSignedInPhone`.
 */
export async function openInterview(
  questions,
  { preparePhone, ...scenarioOptions } = {},
) {
  const scenario = await createSignedInPhone({ questions, ...scenarioOptions });
  const { phone, listResponses } = scenario;
  await preparePhone?.(phone);
  await renderApp(phone);
  await SurveyListPage.openSurvey('Household water use');
  await SurveyDetailPage.startInterview();
  await InterviewPage.findQuestion(questions[0].label);
  await passDoubleTapWindow(phone);

  async function finishAndUpload() {
    await ReviewPage.finish(phone);
    await waitFor(async () => expect(await listResponses()).toHaveLength(1));
    const [document] = await listResponses();
    return document;
  }

  /** Confirms the last question, and resolves to the uploaded answer values. */
  async function submitValues() {
    await InterviewPage.pressContinue();
    const { answers } = await finishAndUpload();
    return answers.map(answer => answer.value);
  }

  return { ...scenario, finishAndUpload, submitValues };
}
