import {
  buildOptions,
  buildQuestion,
  buildRule,
} from '../../test/support/questionBuilders.js';
import { parseSurvey } from './parseSurvey.js';

const options = buildOptions('a', 'b');
const parseQuestions = (...questions) =>
  parseSurvey({ id: 's', title: 'S', questions });
const getCodes = ({ errors }) => errors.map(({ code }) => code);

describe('defaults', () => {
  test('fills in the optional fields of a survey and its questions', () => {
    const question = buildQuestion('q', 'text', { maxLength: null, rows: [] });
    expect(parseQuestions(question).survey).toEqual({
      id: 's',
      workspaceId: null,
      title: 'S',
      description: '',
      version: 1,
      status: 'active',
      questions: [
        {
          id: 'q',
          type: 'text',
          label: 'Question q',
          hint: '',
          required: false,
          maxLength: 10000,
          skipRules: [],
        },
      ],
    });
  });

  test.each([
    ['adds an Other option', options, ['a', 'b', 'other']],
    ['reuses an option with that id', buildOptions('other'), ['other']],
    ['keeps a marked one', [{ id: 'x', label: 'X', isOther: true }], ['x']],
  ])('allowOther %s', (name, givenOptions, expectedIds) => {
    const { survey } = parseQuestions(
      buildQuestion('q', 'single', { options: givenOptions, allowOther: true }),
    );
    const parsedOptions = survey.questions[0].options;
    expect(parsedOptions.map(({ id }) => id)).toEqual(expectedIds);
    expect(parsedOptions.at(-1).isOther).toBe(true);
  });

  test('a rule can name the added Other option', () => {
    const skipRules = [buildRule('q', 'equals', 'other', 'END')];
    const result = parseQuestions(
      buildQuestion('q', 'single', { options, allowOther: true, skipRules }),
    );
    expect(result.errors).toEqual([]);
  });
});

describe('refusals', () => {
  test('an error names the question and the cause, and gives no survey', () => {
    expect(parseQuestions(buildQuestion('q', 'slider'))).toEqual({
      survey: null,
      errors: [
        {
          questionId: 'q',
          code: 'unknownType',
          params: { type: 'slider' },
          message: 'Question "q": type "slider" is unknown',
        },
      ],
    });
  });

  test.each([
    ['id', undefined],
    ['id', 'a/b'],
    ['id', '..'],
    ['title', ' '],
    ['version', 1.5],
    ['status', 'paused'],
  ])('refuses a survey whose %s is %j', (field, value) => {
    const questions = [buildQuestion('q', 'text')];
    const document = { id: 's', title: 'S', questions, [field]: value };
    expect(parseSurvey(document).errors).toMatchObject([
      { questionId: null, code: 'invalidSurvey', params: { field } },
    ]);
  });

  test('refuses a survey without questions', () => {
    expect(getCodes(parseQuestions())).toEqual(['noQuestions']);
  });

  test('accepts 2,000 questions and refuses 2,001', () => {
    const questions = Array.from({ length: 2001 }, (_, index) =>
      buildQuestion(String(index), 'text'),
    );
    expect(getCodes(parseQuestions(...questions.slice(1)))).toEqual([]);
    expect(getCodes(parseQuestions(...questions))).toEqual([
      'tooManyQuestions',
    ]);
  });

  test.each([7, '', '__proto__', 'END', 'x'.repeat(129)])(
    'refuses the question id %j',
    id => {
      const result = parseQuestions(buildQuestion(id, 'text'));
      expect(getCodes(result)).toEqual(['invalidQuestionId']);
    },
  );

  test('refuses a duplicate question id', () => {
    const question = buildQuestion('q', 'text');
    const result = parseQuestions(question, question);
    expect(getCodes(result)).toEqual(['duplicateQuestionId']);
  });

  test.each([
    ['constructor', {}, 'unknownType'],
    ['text', { label: '' }, 'invalidField'],
    ['text', { required: 'yes' }, 'invalidField'],
    ['text', { maxLength: 0 }, 'invalidField'],
    ['text', { skipRules: [null] }, 'invalidField'],
    ['single', {}, 'noOptions'],
    ['multi', { options: [] }, 'noOptions'],
    ['ranking', {}, 'noOptions'],
    ['matrix', { rows: ['Row'] }, 'noOptions'],
    ['matrix', { options }, 'noRows'],
    ['matrix', { options, rows: [1] }, 'invalidField'],
    ['single', { options: [{ id: 1, label: 'One' }] }, 'invalidOption'],
    ['single', { options: buildOptions('a', 'a') }, 'duplicateOptionId'],
    ['cascade', {}, 'noCascadeList'],
    ['scale', { scaleMin: 6, scaleMax: 5 }, 'minAboveMax'],
    ['scale', { scaleMin: 0, scaleMax: 101 }, 'scaleTooWide'],
    ['scale', { scaleMax: 4.5 }, 'invalidField'],
    ['number', { numberMin: 2, numberMax: 1 }, 'minAboveMax'],
    [
      'number',
      { numberMin: 0.2, numberMax: 0.8, isInteger: true },
      'minAboveMax',
    ],
    ['number', { numberMax: '7' }, 'invalidField'],
    ['date', { dateMin: '2026-02-01', dateMax: '2026-01-31' }, 'minAboveMax'],
    ['date', { dateMin: '2026-02-30' }, 'invalidField'],
  ])('refuses a %s question with %j', (type, fields, expectedCode) => {
    const result = parseQuestions(buildQuestion('q', type, fields));
    expect(getCodes(result)).toEqual([expectedCode]);
  });

  test.each([
    ['single', ['q', 'matches', 'a', 'END'], 'unknownOperator'],
    ['single', ['missing', 'equals', 'a', 'END'], 'unknownRuleQuestion'],
    ['single', ['q', 'equals', 'a', 'missing'], 'unknownRuleTarget'],
    ['single', ['q', 'equals', 'a', 'q'], 'targetNotLater'],
    ['single', ['q', 'equals', 'a', 'first'], 'targetNotLater'],
    ['single', ['q', 'notEquals', 'z', 'END'], 'unknownRuleOption'],
    ['multi', ['q', 'includes', 'z', 'END'], 'unknownRuleOption'],
    ['ranking', ['q', 'equals', 'a', 'END'], 'operatorNotAllowed'],
    ['number', ['q', 'includes', 1, 'END'], 'operatorNotAllowed'],
    ['text', ['q', 'greaterThan', 1, 'END'], 'operatorNotAllowed'],
    ['photo', ['q', 'equals', 'a', 'END'], 'operatorNotAllowed'],
    ['number', ['q', 'equals', '', 'END'], 'invalidRuleValue'],
    ['single', ['q', 'lessThan', 'a', 'END'], 'invalidRuleValue'],
    ['date', ['q', 'lessThan', '1 May', 'END'], 'invalidRuleValue'],
    ['text', ['q', 'equals', null, 'END'], 'invalidRuleValue'],
  ])('refuses a %s question with the rule %j', (type, rule, expectedCode) => {
    const result = parseQuestions(
      buildQuestion('first', 'text'),
      buildQuestion('q', type, { options, skipRules: [buildRule(...rule)] }),
    );
    expect(getCodes(result)).toEqual([expectedCode]);
  });
});
