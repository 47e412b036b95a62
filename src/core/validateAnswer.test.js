import {
  buildOptions,
  buildParsedQuestion,
} from '../../test/support/questionBuilders.js';
import { validateAnswer } from './validateAnswer.js';

const options = buildOptions('a', 'b');
const choice = { options, allowOther: true };
const matrix = { options, rows: ['One', 'Two', 'Three'] };
const range = { numberMin: 0, numberMax: 7 };
const dates = { dateMin: '2026-01-01', dateMax: '2026-12-31' };
const cascade = { cascadeListId: 'list' };

const validateTypedAnswer = (type, fields, answer) =>
  validateAnswer(buildParsedQuestion(type, fields), answer);

test.each([
  ['text', {}, undefined],
  ['text', { maxLength: 2 }, { value: '𞥔𞥒' }],
  ['number', { ...range, required: true }, { value: 0 }],
  ['number', range, { value: 7 }],
  ['date', dates, { value: '2026-01-01' }],
  ['date', dates, { value: '2026-12-31' }],
  ['single', choice, { value: 'other', otherText: 'Truck' }],
  ['matrix', matrix, { value: { 1: 'a' } }],
  ['ranking', { options }, { value: ['b', 'a'] }],
  ['cascade', cascade, { value: ['x'], isLeaf: true }],
])('accepts %s answer %#', (type, fields, answer) => {
  expect(validateTypedAnswer(type, fields, answer)).toBeNull();
});

test.each([
  ['required', {}, 'text', { required: true }, { value: '  ' }],
  ['required', {}, 'photo', { required: true }, undefined],
  ['numberTooSmall', { min: 0 }, 'number', range, { value: -1 }],
  ['numberTooLarge', { max: 7 }, 'number', range, { value: 7.1 }],
  ['numberTooLarge', { max: 5 }, 'scale', {}, { value: 6 }],
  ['numberNotInteger', {}, 'number', { isInteger: true }, { value: 1.5 }],
  [
    'dateTooEarly',
    { min: '2026-01-01' },
    'date',
    dates,
    { value: '2025-12-31' },
  ],
  [
    'dateTooLate',
    { max: '2026-12-31' },
    'date',
    dates,
    { value: '2027-01-01' },
  ],
  [
    'textTooLong',
    { maxLength: 2, length: 3 },
    'text',
    { maxLength: 2 },
    { value: 'abc' },
  ],
  ['otherTextRequired', {}, 'single', choice, { value: 'other' }],
  [
    'otherTextRequired',
    {},
    'multi',
    choice,
    { value: ['other'], otherText: ' ' },
  ],
  [
    'otherTextTooLong',
    { maxLength: 1000, length: 1001 },
    'single',
    choice,
    { value: 'other', otherText: 'x'.repeat(1001) },
  ],
  ['rankingIncomplete', {}, 'ranking', { options }, { value: ['a'] }],
  [
    'matrixIncomplete',
    { rowIndexes: [0, 2], count: 2 },
    'matrix',
    { ...matrix, required: true },
    { value: { 1: 'a' } },
  ],
  [
    'matrixIncomplete',
    { rowIndexes: [0, 1, 2], count: 3 },
    'matrix',
    { ...matrix, required: true },
    undefined,
  ],
  [
    'cascadeIncomplete',
    {},
    'cascade',
    cascade,
    { value: ['x'], isLeaf: false },
  ],
])('reports %s %j for a %s question', (code, params, type, fields, answer) => {
  expect(validateTypedAnswer(type, fields, answer)).toEqual({ code, params });
});

test.each([
  ['single', 'z'],
  ['multi', ['a', 'a']],
  ['ranking', ['a', 'z']],
  ['matrix', { 3: 'a' }],
  ['number', '5'],
  ['number', NaN],
  ['date', '2026-02-30'],
  ['text', 5],
])('refuses the malformed %s value %j', (type, value) => {
  expect(validateTypedAnswer(type, matrix, { value }).code).toBe(
    'invalidAnswer',
  );
});
