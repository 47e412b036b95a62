import { flushPromises } from '../../test/support/promises.js';
import { createOpenInterview } from '../../test/support/interviewScenario.js';
import { buildQuestion } from '../../test/support/questionBuilders.js';
import { SURVEY_ID } from '../../test/support/scenario.js';
import { FINISH_TAP_WINDOW_MS } from '../core/index.js';
import {
  selectInterviewId,
  selectInterviewStatus,
} from '../redux/interviewSelectors.js';
import { selectTotalCounts } from '../redux/responsesSlice.js';
import {
  deleteDraft,
  finishInterview,
  setDraftNote,
  startInterview,
} from './interview.js';
import { refreshSurveys } from './surveys.js';

const questions = [buildQuestion('name', 'text')];

describe('start and resume', () => {
  test('a double tap on Start opens one interview', async () => {
    const { phone, interview } = await createOpenInterview(questions);
    await interview.exit();
    const start = () => phone.dispatch(startInterview(SURVEY_ID));

    expect(await Promise.all([start(), start()])).toEqual([true, false]);
    expect(await start()).toBe(false);
  });

  test('keeps an interview that was left without Exit as a draft', async () => {
    const { phone, interview, responseId, listDrafts } =
      await createOpenInterview(questions);
    await interview.enter('House 14');

    await interview.start(SURVEY_ID);

    expect(phone.select(selectInterviewId)).not.toBe(responseId);
    expect(listDrafts()).toMatchObject([{ id: responseId, label: 'House 14' }]);
  });

  test.each([{ status: 'closed' }, { assigneeIds: [] }])(
    'a survey with %j allows no new interview, but its draft can be finished',
    async fields => {
      const { phone, office, interview, responseId, finishAndUpload } =
        await createOpenInterview(questions);
      await interview.answer('House 14');
      await interview.exit();
      await office.updateSurvey(SURVEY_ID, fields);
      await phone.dispatch(refreshSurveys());

      await expect(interview.start(SURVEY_ID)).rejects.toMatchObject({
        code: 'survey-unavailable',
      });
      await interview.resume(responseId);
      expect(await finishAndUpload()).toMatchObject({ id: responseId });
    },
  );

  test('a finished response cannot be resumed', async () => {
    const { interview, responseId } = await createOpenInterview(questions);
    await interview.answer('House 14');
    await interview.finish();

    await expect(interview.resume(responseId)).rejects.toMatchObject({
      code: 'draft-unavailable',
    });
  });

  test('keeps the version of an open interview that has no input yet', async () => {
    const { phone, interview, publishSurvey, restartAndResume } =
      await createOpenInterview(questions);
    await publishSurvey({
      version: 2,
      questions: [buildQuestion('age', 'number')],
    });
    await phone.dispatch(refreshSurveys());
    await interview.enter('House 14');

    await restartAndResume();

    expect(interview.getQuestionId()).toBe('name');
  });
});

describe('exit', () => {
  test('stores no draft when there was no input', async () => {
    const { interview, readStoredResponse } = await createOpenInterview(
      questions,
    );
    await interview.pressContinue();
    expect(await readStoredResponse()).toBeNull();

    await interview.exit();
    expect(await readStoredResponse()).toBeNull();
  });

  test('removes the draft when its input was cleared', async () => {
    const { interview, listDrafts, readStoredResponse } =
      await createOpenInterview(questions);
    await interview.enter('H');
    await interview.enter('');

    await interview.exit();

    expect(listDrafts()).toEqual([]);
    expect(await readStoredResponse()).toBeNull();
  });

  test('lists the draft with its last keystroke', async () => {
    const { interview, listDrafts } = await createOpenInterview(questions);
    await interview.enter('H');

    await Promise.all([interview.enter('House'), interview.exit()]);

    expect(listDrafts()).toMatchObject([{ label: 'House' }]);
  });

  test('stays open when the draft cannot be stored', async () => {
    const { phone, interview } = await createOpenInterview(questions);
    phone.failDatabaseWrites();

    const results = Promise.all([interview.enter('House'), interview.exit()]);

    await expect(results).rejects.toThrow('The disk is full');
    expect(phone.select(selectInterviewStatus)).toBe('open');
    expect(interview.getInput().value).toBe('House');
  });

  test('discarding unsaved input keeps the stored draft', async () => {
    const { phone, interview, listDrafts } = await createOpenInterview(
      questions,
    );
    await interview.enter('House');
    phone.failDatabaseWrites();
    await interview.enter('');

    expect(await interview.exit({ discardUnsaved: true })).toBe(true);
    expect(listDrafts()).toMatchObject([{ label: 'House' }]);
  });
});

describe('finish', () => {
  test('a slow second tap on the last Continue does not finish', async () => {
    const { phone, interview } = await createOpenInterview(questions);
    await interview.answer('House 14');
    await phone.clock.advance(600);

    expect(await phone.dispatch(finishInterview())).toBe(false);
  });

  test('a double tap finishes once', async () => {
    const { phone, interview } = await createOpenInterview(questions);
    await interview.answer('House 14');
    await phone.clock.advance(FINISH_TAP_WINDOW_MS);
    const finish = () => phone.dispatch(finishInterview());

    expect(await Promise.all([finish(), finish()])).toEqual([true, false]);
    await flushPromises();
    expect(phone.select(selectTotalCounts)).toMatchObject({
      draft: 0,
      synced: 1,
    });
  });

  test('a double tap on the last Continue does not finish', async () => {
    const { phone, interview } = await createOpenInterview(questions);
    await interview.answer('House 14');
    expect(await phone.dispatch(finishInterview())).toBe(false);
  });

  test('is refused while a question has not been asked', async () => {
    const { interview } = await createOpenInterview(questions);
    expect(await interview.finish()).toBe(false);
  });

  test('accepts an interview whose answers are all blank', async () => {
    const { interview, finishAndUpload } = await createOpenInterview(questions);
    await interview.pressContinue();
    expect(await finishAndUpload()).toMatchObject({
      path: ['name'],
      answers: [],
    });
  });
});

describe('notes and deletion', () => {
  test('a note alone keeps a draft', async () => {
    const { phone, interview, responseId, listDrafts } =
      await createOpenInterview(questions);
    await phone.dispatch(setDraftNote(responseId, ' blue gate '));
    await interview.exit();
    expect(listDrafts()).toMatchObject([{ note: 'blue gate' }]);
  });

  test('a note on a closed draft survives a restart', async () => {
    const { phone, interview, responseId, listDrafts } =
      await createOpenInterview(questions);
    await interview.enter('House');
    await interview.exit();

    await phone.dispatch(setDraftNote(responseId, 'back Tuesday'));
    await phone.restart();

    expect(listDrafts()).toMatchObject([
      { label: 'House', note: 'back Tuesday' },
    ]);
  });

  test('refuses a note above the limit', async () => {
    const { phone, responseId } = await createOpenInterview(questions);
    await expect(
      phone.dispatch(setDraftNote(responseId, 'x'.repeat(201))),
    ).rejects.toMatchObject({ code: 'note-too-long' });
  });

  test('a finished response cannot be deleted as a draft', async () => {
    const { phone, interview, responseId, readStoredResponse } =
      await createOpenInterview(questions);
    await phone.setOnline(false);
    await interview.answer('House 14');
    await interview.finish();
    await phone.restart();

    await expect(phone.dispatch(deleteDraft(responseId))).rejects.toMatchObject(
      { code: 'draft-unavailable' },
    );
    expect(await readStoredResponse()).toMatchObject({ status: 'completed' });
  });
});
