import { attachFile, attachPhoto } from '../../src/controllers/attachments.js';
import { selectCascadeNode } from '../../src/controllers/cascade.js';
import {
  editFromReview,
  goBack,
} from '../../src/controllers/interviewNavigation.js';
import {
  selectReviewCounts,
  selectReviewItems,
} from '../../src/redux/interviewSelectors.js';
import { evaluateInTimeZone } from '../support/evaluateInTimeZone.js';
import { createOpenInterview } from '../support/interviewScenario.js';
import {
  buildOptions,
  buildQuestion,
  buildRule,
} from '../support/questionBuilders.js';

const options = buildOptions('a', 'b');

test('all 11 types have identical answers after exit, restart and resume', async () => {
  const node = { id: 'north', label: 'North' };
  const manyOptions = buildOptions(
    ...Array.from({ length: 259 }, (_, index) => `option${index + 1}`),
  );
  const { phone, interview, restartAndResume } = await createOpenInterview(
    [
      buildQuestion('single', 'single', { options: manyOptions }),
      buildQuestion('multi', 'multi', { options, allowOther: true }),
      buildQuestion('scale', 'scale', { scaleMin: 0, scaleMax: 10 }),
      buildQuestion('matrix', 'matrix', { options, rows: ['One', 'Two'] }),
      buildQuestion('ranking', 'ranking', { options }),
      ...['date', 'number', 'text', 'photo', 'file'].map(type =>
        buildQuestion(type, type),
      ),
      buildQuestion('cascade', 'cascade', { cascadeListId: 'areas' }),
    ],
    { lists: [{ id: 'areas', levels: ['Region'], nodes: [node] }] },
  );
  await interview.answer('option200');
  await interview.answer(['a', 'other'], 'Truck');
  for (const value of [
    0,
    { 0: 'b', 1: 'a' },
    ['b', 'a'],
    '2026-03-19',
    '2,5',
    'بيت\n14',
  ]) {
    await interview.answer(value);
  }
  for (const action of [
    attachPhoto('photo', 'camera'),
    attachFile('file'),
    selectCascadeNode('cascade', 0, node),
  ]) {
    await phone.dispatch(action);
    await interview.pressContinue();
  }
  const expectedItems = phone.select(selectReviewItems);

  await interview.exit();
  await restartAndResume();

  expect(phone.select(selectReviewCounts).answered).toBe(11);
  expect(phone.select(selectReviewItems)).toEqual(expectedItems);
  expect(interview.getInput('single').value).toBe('option200');
});

test.each([
  ['2,5', 2.5],
  ['2.5', 2.5],
  ['४२', 42],
  ['٤٢', 42],
  ['٣٫٥', 3.5],
  ['1.234,5', 1234.5],
  ['0', 0],
])('%s is %d, also after Back', async (text, value) => {
  const { phone, interview, finishAndUpload } = await createOpenInterview([
    buildQuestion('cost', 'number', { required: true }),
  ]);
  await interview.answer(text);

  await phone.dispatch(goBack());
  expect(interview.getInput().value).toBe(String(value));
  await interview.pressContinue();

  expect((await finishAndUpload()).answers).toEqual([
    { questionId: 'cost', value },
  ]);
});

const DATE_MODULE_PATH = 'src/core/calendarDate.js';

test.each([
  ['23:30', 'Pacific/Honolulu', 'Pacific/Kiritimati'],
  ['00:30', 'Pacific/Kiritimati', 'Pacific/Honolulu'],
])(
  'a date chosen at %s in %s is the same day in %s',
  async (time, firstZone, secondZone) => {
    const { interview, finishAndUpload } = await createOpenInterview([
      buildQuestion('visit', 'date'),
    ]);
    await interview.answer(
      evaluateInTimeZone(
        firstZone,
        DATE_MODULE_PATH,
        `dates.toCalendarDate(new Date('2026-03-19T${time}'))`,
      ),
    );

    const [{ value }] = (await finishAndUpload()).answers;

    expect(value).toBe('2026-03-19');
    expect(
      evaluateInTimeZone(
        secondZone,
        DATE_MODULE_PATH,
        `dates.fromCalendarDate('${value}').toDateString()`,
      ),
    ).toBe('Thu Mar 19 2026');
  },
);

test('a photo that an edit skips neither uploads nor affects a rule', async () => {
  const { phone, interview, finishAndUpload, listFileContents } =
    await createOpenInterview([
      buildQuestion('hasTank', 'single', {
        options,
        skipRules: [buildRule('hasTank', 'equals', 'b', 'remark')],
      }),
      buildQuestion('tank', 'photo'),
      buildQuestion('remark', 'text', {
        skipRules: [buildRule('tank', 'answered', null, 'END')],
      }),
      buildQuestion('reason', 'text'),
    ]);
  await interview.answer('a');
  await phone.dispatch(attachPhoto('tank', 'camera'));
  await interview.pressContinue();
  await interview.answer('Dry');

  await phone.dispatch(editFromReview('hasTank'));
  await interview.answer('b');
  await interview.answer('Sold');
  const document = await finishAndUpload();

  const expectedIds = ['hasTank', 'remark', 'reason'];
  expect(document.answers.map(({ questionId }) => questionId)).toEqual(
    expectedIds,
  );
  expect(document).toMatchObject({ path: expectedIds, attachments: [] });
  expect(phone.mediaStore.files.size).toBe(0);
  expect(listFileContents()).toEqual([]);
});

test('Other with only spaces is refused on an optional question', async () => {
  const { interview } = await createOpenInterview([
    buildQuestion('source', 'single', { options, allowOther: true }),
  ]);
  await interview.answer('other', '   ');
  expect(interview.getErrorCode()).toBe('otherTextRequired');
  expect(interview.getQuestionId()).toBe('source');
});
