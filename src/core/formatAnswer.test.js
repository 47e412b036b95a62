import {
  buildOptions,
  buildParsedQuestion,
} from '../../test/support/questionBuilders.js';
import { formatAnswer } from './formatAnswer.js';

const fields = {
  options: buildOptions('a', 'b'),
  allowOther: true,
  rows: ['One', 'Two'],
  cascadeListId: 'list',
};
const locale = {
  otherLabel: 'Autre',
  formatNumber: value => String(value).replace('.', ','),
  formatDate: date => date.split('-').reverse().join('/'),
  formatScale: (value, { scaleMax }) => `${value} sur ${scaleMax}`,
  formatAttachment: attachmentId => `${attachmentId}.pdf`,
};

test.each([
  ['single', { value: null }, ''],
  ['single', { value: 'a' }, 'A'],
  ['multi', { value: ['a', 'other'], otherText: 'Puits' }, 'A, Autre: Puits'],
  ['ranking', { value: ['b', 'a'] }, '1. B\n2. A'],
  ['matrix', { value: { 1: 'a', 0: 'b' } }, 'One: B\nTwo: A'],
  ['scale', { value: 4 }, '4 sur 5'],
  ['number', { value: 2.5 }, '2,5'],
  ['date', { value: '2026-03-19' }, '19/03/2026'],
  ['text', { value: 'Maison 14' }, 'Maison 14'],
  ['file', { value: 'scan' }, 'scan.pdf'],
  ['cascade', { value: ['1', '2'], labels: ['Borno', 'Bama'] }, 'Borno › Bama'],
])('formats the %s answer %j', (type, answer, expected) => {
  const question = buildParsedQuestion(type, fields);
  expect(formatAnswer(question, answer, locale)).toBe(expected);
});
