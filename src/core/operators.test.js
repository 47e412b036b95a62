import {
  buildOptions,
  buildParsedQuestion,
} from '../../test/support/questionBuilders.js';
import { evaluateRule } from './operators.js';

const options = buildOptions('a', 'b', '2', '10');

function evaluateOperator(type, value, operator, ruleValue, fields) {
  const question = buildParsedQuestion(type, {
    options,
    rows: ['First', 'Second'],
    cascadeListId: 'list',
    ...fields,
  });
  return evaluateRule({ operator, value: ruleValue }, question, { value });
}

test.each([
  ['number', 0, 'answered', null, true],
  ['text', ' ', 'answered', null, false],
  ['multi', [], 'answered', null, false],
  ['matrix', {}, 'answered', null, false],
  ['photo', 'id', 'answered', null, true],
  ['number', 5, 'equals', '5', true],
  ['scale', 4, 'equals', 5, false],
  ['number', null, 'equals', 0, false],
  ['text', ' YES ', 'equals', 'yes', true],
  ['single', 'a', 'equals', 'a', true],
  ['single', 'a', 'equals', 'A', true],
  ['single', '2', 'equals', 2, true],
  ['single', 'b', 'equals', 'a', false],
  ['date', '2026-03-01', 'equals', '2026-03-01', true],
  ['multi', ['a'], 'equals', 'a', true],
  ['multi', ['a', 'b'], 'equals', 'a', false],
  ['cascade', ['x', 'y'], 'equals', 'y', true],
  ['cascade', ['x', 'y'], 'equals', 'x', false],
  ['single', 'a', 'notEquals', 'a', false],
  ['single', 'b', 'notEquals', 'a', true],
  ['single', null, 'notEquals', 'a', true],
  ['multi', ['a', 'b'], 'includes', 'B', true],
  ['multi', ['a'], 'includes', 'b', false],
  ['ranking', ['b', 'a'], 'includes', 'a', true],
  ['cascade', ['x', 'y'], 'includes', 'x', true],
  ['matrix', { 1: 'b' }, 'includes', 'b', true],
  ['single', 'a', 'includes', 'a', true],
  ['text', 'Water Truck', 'includes', 'r tr', true],
  ['number', 10, 'greaterThan', '9', true],
  ['number', 9, 'greaterThan', 9, false],
  ['scale', 1, 'lessThan', 2, true],
  ['single', '10', 'greaterThan', '2', true],
  ['single', 'a', 'lessThan', 2, false],
  ['date', '2026-02-28', 'lessThan', '2026-03-01', true],
  ['number', null, 'lessThan', 1, false],
  ['number', null, 'greaterThan', -1, false],
])('%s answer %j, %s %j: %s', (type, value, operator, ruleValue, expected) => {
  expect(evaluateOperator(type, value, operator, ruleValue)).toBe(expected);
});

test("an option id takes precedence over another option's label", () => {
  const fields = {
    options: [
      { id: '1', label: '2' },
      { id: '2', label: '3' },
    ],
  };
  expect(evaluateOperator('single', '1', 'equals', '2', fields)).toBe(false);
});

test('a label stands for its numeric id in a comparison', () => {
  const fields = {
    options: [
      { id: '1', label: 'Rarely' },
      { id: '2', label: 'Often' },
    ],
  };
  expect(evaluateOperator('single', '2', 'greaterThan', 'Rarely', fields)).toBe(
    true,
  );
});
