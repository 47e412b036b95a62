import { attachPhoto } from '../../src/controllers/attachments.js';
import { END } from '../../src/core/index.js';
import { selectCurrentQuestion } from '../../src/redux/interviewSelectors.js';
import { flushPromises } from './promises.js';
import { InterviewDriver } from './InterviewDriver.js';
import { SURVEY_ID } from './scenario.js';

/** Returns `count` required photo questions: photo1, photo2 and so on. */
export function buildPhotoQuestions(count) {
  return Array.from({ length: count }, (_, index) => ({
    id: `photo${index + 1}`,
    type: 'photo',
    label: `Photo ${index + 1}`,
    required: true,
  }));
}

/** Finishes an interview of text and photo questions, and returns its id. */
export async function conductInterview(phone, surveyId = SURVEY_ID) {
  const driver = new InterviewDriver(phone);
  const responseId = await driver.start(surveyId);
  while (driver.getQuestionId() !== END) {
    const question = phone.select(selectCurrentQuestion);
    if (question.type === 'photo') {
      await phone.dispatch(attachPhoto(question.id, 'camera'));
      await driver.pressContinue();
    } else {
      await driver.answer('House 14');
    }
  }
  await driver.finish();
  await flushPromises();
  return responseId;
}

/** Takes the phone offline, finishes `count` interviews, and returns their ids. */
export async function queueInterviews(phone, count, surveyId = SURVEY_ID) {
  await phone.setOnline(false);
  const responseIds = [];
  while (responseIds.length < count) {
    responseIds.push(await conductInterview(phone, surveyId));
  }
  return responseIds;
}

/** Leaves a draft with `text` typed into its first question, and returns its id. */
export async function leaveDraft(phone, text = 'House 9') {
  const driver = new InterviewDriver(phone);
  const responseId = await driver.start(SURVEY_ID);
  await driver.enter(text);
  await driver.exit();
  return responseId;
}
