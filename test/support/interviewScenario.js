import { selectDrafts } from '../../src/redux/responsesSlice.js';
import { flushPromises } from './promises.js';
import { InterviewDriver } from './InterviewDriver.js';
import { createSignedInPhone, SURVEY_ID } from './scenario.js';

/** As `createSignedInPhone`, with an interview open at its first question. */
export async function createOpenInterview(questions, options) {
  const scenario = await createSignedInPhone({ questions, ...options });
  const { phone, listResponses } = scenario;
  const { fileSystem } = phone.devices;
  const interview = new InterviewDriver(phone);
  const responseId = await interview.start(SURVEY_ID);
  return {
    ...scenario,
    interview,
    responseId,
    listDrafts: () => phone.select(selectDrafts, SURVEY_ID),
    readStoredResponse: () => phone.storage.responses.readResponse(responseId),

    /** Returns the content of each attachment file on the phone. */
    listFileContents: () =>
      fileSystem
        .listPaths(fileSystem.documentDirectory)
        .map(path => fileSystem.readFile(path).toString()),

    async restartAndResume() {
      await phone.restart();
      await interview.resume(responseId);
    },

    /** Resolves to the document that the office receives. */
    async finishAndUpload() {
      await interview.finish();
      await flushPromises();
      return (await listResponses())[0];
    },
  };
}
