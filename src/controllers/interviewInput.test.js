import { createOpenInterview } from '../../test/support/interviewScenario.js';
import {
  buildOptions,
  buildQuestion,
} from '../../test/support/questionBuilders.js';
import * as selectors from '../redux/interviewSelectors.js';
import { saveInterview } from './interviewAutosave.js';
import { selectMatrixCell, toggleOption } from './interviewInput.js';
import { goBack } from './interviewNavigation.js';

const options = buildOptions('a', 'b');
const text = buildQuestion('name', 'text');

test('choosing an option does not advance', async () => {
  const { interview } = await createOpenInterview([
    buildQuestion('source', 'single', { options }),
    text,
  ]);
  await interview.enter('a');
  expect(interview.getQuestionId()).toBe('source');
});

test('toggles options that are tapped in quick succession', async () => {
  const { phone, interview } = await createOpenInterview([
    buildQuestion('uses', 'multi', { options }),
  ]);
  await Promise.all(
    ['b', 'a', 'b'].map(id => phone.dispatch(toggleOption('uses', id))),
  );
  expect(interview.getInput().value).toEqual(['a']);
});

test('a matrix marks its missing rows until each is answered', async () => {
  const { phone, interview } = await createOpenInterview([
    buildQuestion('grid', 'matrix', {
      options,
      rows: ['One', 'Two'],
      required: true,
    }),
  ]);
  await interview.pressContinue();

  await phone.dispatch(selectMatrixCell('grid', 0, 'a'));
  expect(phone.select(selectors.selectInputError).params.rowIndexes).toEqual([
    1,
  ]);
  await phone.dispatch(selectMatrixCell('grid', 1, 'b'));
  expect(interview.getErrorCode()).toBeNull();
});

test('clearing the last matrix row clears the input', async () => {
  const { phone, interview } = await createOpenInterview([
    buildQuestion('grid', 'matrix', { options, rows: ['One'] }),
  ]);
  await phone.dispatch(selectMatrixCell('grid', 0, 'a'));
  await phone.dispatch(selectMatrixCell('grid', 0, null));
  expect(interview.getInput()).toEqual({ value: null });
});

test('a failed save is shown, and a retry stores the input', async () => {
  const { phone, interview, restartAndResume } = await createOpenInterview([
    text,
  ]);
  phone.failDatabaseWrites();
  await interview.enter('House 14');
  expect(phone.select(selectors.selectSaveStatus)).toBe('failed');
  expect(await phone.dispatch(saveInterview())).toBe(false);

  phone.clearFaults();
  await phone.dispatch(saveInterview());

  expect(phone.select(selectors.selectSaveStatus)).toBe('saved');
  await restartAndResume();
  expect(interview.getInput().value).toBe('House 14');
});

test('keeps text above maxLength in the field, and refuses it on Continue', async () => {
  const { interview } = await createOpenInterview([{ ...text, maxLength: 3 }]);
  await interview.answer('House');
  expect(interview.getErrorCode()).toBe('textTooLong');
  expect(interview.getInput().value).toBe('House');
});

test('refuses a paste that is too large to store, and keeps the earlier text', async () => {
  const { interview } = await createOpenInterview([text]);
  await interview.enter('House');
  await interview.enter('x'.repeat(1_000_000));
  expect(interview.getErrorCode()).toBe('responseTooLarge');
  expect(interview.getInput().value).toBe('House');
});

test('Continue refuses an answer that makes the response too large', async () => {
  const { interview } = await createOpenInterview(
    ['first', 'second'].map(id =>
      buildQuestion(id, 'text', { maxLength: 900_000 }),
    ),
  );
  await interview.answer('x'.repeat(890_000));
  await interview.answer('x'.repeat(20_000));
  expect(interview.getErrorCode()).toBe('responseTooLarge');
  expect(interview.getQuestionId()).toBe('second');
});

test('a keystroke changes nothing that the rest of the screen selects', async () => {
  const { phone, interview } = await createOpenInterview([
    buildQuestion('age', 'number'),
    text,
  ]);
  await interview.answer('5');
  await interview.enter('H');
  const selectScreenValues = state => [
    selectors.selectInterviewSurvey(state),
    selectors.selectCurrentQuestion(state),
    selectors.selectInterviewAttachments(state),
    selectors.selectSaveStatus(state),
    selectors.selectInput(state, 'age'),
    state.responses,
  ];
  const previousValues = phone.select(selectScreenValues);

  await interview.enter('Ho');

  phone
    .select(selectScreenValues)
    .forEach((value, index) => expect(value).toBe(previousValues[index]));
});

test('question ids that name Object members work as any other', async () => {
  const { phone, interview, finishAndUpload, restartAndResume } =
    await createOpenInterview(
      ['constructor', 'toString', 'a.b'].map(id => buildQuestion(id, 'text')),
    );
  expect(interview.getInput()).toEqual({ value: null });
  await interview.answer('first');
  await phone.dispatch(goBack());
  await restartAndResume();
  await interview.pressContinue();
  await interview.pressContinue();
  await interview.answer('third');

  expect((await finishAndUpload()).answers).toEqual([
    { questionId: 'constructor', value: 'first' },
    { questionId: 'a.b', value: 'third' },
  ]);
});
