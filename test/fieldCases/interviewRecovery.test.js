import { attachPhoto } from '../../src/controllers/attachments.js';
import { deleteDraft } from '../../src/controllers/interview.js';
import { changeInput } from '../../src/controllers/interviewInput.js';
import { continueInterview } from '../../src/controllers/interviewNavigation.js';
import { selectFinishConfirmation } from '../../src/redux/responsesSlice.js';
import { flushPromises, waitForever } from '../support/promises.js';
import { createOpenInterview } from '../support/interviewScenario.js';
import { buildQuestion } from '../support/questionBuilders.js';

const name = buildQuestion('name', 'text');
const tank = buildQuestion('tank', 'photo');

test('a process end while the ninth answer is half typed leaves one draft there', async () => {
  const questions = Array.from({ length: 10 }, (_, index) =>
    buildQuestion(`q${index + 1}`, 'text'),
  );
  const { interview, listDrafts, restartAndResume } = await createOpenInterview(
    questions,
  );
  for (const { id } of questions.slice(0, 8)) {
    await interview.answer(`Answer to ${id}`);
  }
  await interview.enter('Half ty');

  await restartAndResume();

  expect(listDrafts()).toMatchObject([{ questionNumber: 9 }]);
  expect(interview.getQuestionId()).toBe('q9');
  expect(interview.getInput().value).toBe('Half ty');
});

test('a process end while the camera is open resumes on the photo question', async () => {
  const { phone, interview, restartAndResume } = await createOpenInterview([
    name,
    tank,
  ]);
  await interview.pressContinue();
  phone.devices.photoPicker.capturePhoto = waitForever;
  phone.dispatch(attachPhoto('tank', 'camera'));
  await flushPromises();

  await restartAndResume();

  expect(interview.getQuestionId()).toBe('tank');
  expect(interview.getInput().value).toBeNull();
});

test('a process end between copying a photo and saving leaves no orphan file', async () => {
  const { phone, listFileContents, restartAndResume } =
    await createOpenInterview([tank]);
  phone.interceptWrite = async (operation, execute) => {
    await execute();
    if (operation.name === 'copyFile') {
      await waitForever();
    }
  };
  phone.dispatch(attachPhoto('tank', 'camera'));
  await flushPromises();
  expect(listFileContents()).toHaveLength(1);

  await restartAndResume();

  expect(listFileContents()).toEqual([]);
});

test('a failed write on Finish is reported, keeps the draft and can be retried', async () => {
  const { phone, interview, readStoredResponse, finishAndUpload } =
    await createOpenInterview([name]);
  await interview.answer('House 14');
  const draft = await readStoredResponse();
  phone.failDatabaseWrites();

  await expect(interview.finish()).rejects.toThrow('The disk is full');
  expect(phone.select(selectFinishConfirmation)).toBeNull();
  expect(await readStoredResponse()).toEqual(draft);

  phone.clearFaults();
  expect((await finishAndUpload()).answers).toEqual([
    { questionId: 'name', value: 'House 14' },
  ]);
});

describe.each([
  ['Finish', ({ interview }) => interview.finish(), 'completed'],
  [
    'Delete',
    ({ phone, responseId }) => phone.dispatch(deleteDraft(responseId)),
    undefined,
  ],
])(
  'a delayed autosave does not undo %s',
  (actionName, closeDraft, expectedStatus) => {
    async function expectClosedAfterRestart({
      phone,
      listDrafts,
      readStoredResponse,
    }) {
      expect(listDrafts()).toEqual([]);
      await phone.restart();
      expect((await readStoredResponse())?.status).toBe(expectedStatus);
    }

    test('when its write is slow', async () => {
      const scenario = await createOpenInterview([name]);
      const { phone, interview } = scenario;
      await phone.setOnline(false);
      await interview.enter('House 14');
      phone.interceptWrite = (operation, execute) => {
        phone.clearFaults();
        return new Promise(resolve =>
          phone.clock.setTimeout(resolve, 5000),
        ).then(execute);
      };
      phone.dispatch(continueInterview('name'));
      await flushPromises();

      await Promise.all([closeDraft(scenario), phone.clock.advance(10_000)]);

      await expectClosedAfterRestart(scenario);
    });

    test('when a keystroke arrives afterwards', async () => {
      const scenario = await createOpenInterview([name]);
      const { phone, interview } = scenario;
      await phone.setOnline(false);
      await interview.answer('House 14');
      await closeDraft(scenario);

      await phone.dispatch(changeInput('name', { value: 'House 145' }));

      await expectClosedAfterRestart(scenario);
    });
  },
);

test.each([
  [
    "the picker's temporary file is deleted",
    fileSystem => fileSystem.deletePath('/cache'),
  ],
  [
    'the document directory moves',
    fileSystem => fileSystem.moveDocumentDirectory('/moved'),
  ],
])('an attachment uploads after %s', async (situation, changeFiles) => {
  const { phone, interview, restartAndResume, finishAndUpload } =
    await createOpenInterview([tank]);
  await phone.dispatch(attachPhoto('tank', 'camera'));
  await interview.pressContinue();

  await changeFiles(phone.devices.fileSystem);
  await restartAndResume();
  const { attachments } = await finishAndUpload();

  expect([...phone.mediaStore.files.keys()]).toEqual([
    attachments[0].remoteKey,
  ]);
});
