import {
  buildOptions,
  buildParsedQuestion,
} from '../../test/support/questionBuilders.js';
import { EMPTY_INPUT, mergeInput, parseInput, toInput } from './inputs.js';

const number = buildParsedQuestion('number');
const multi = buildParsedQuestion('multi', {
  options: buildOptions('a', 'b'),
  allowOther: true,
});

describe('mergeInput', () => {
  test('keeps a multiple choice in option order', () => {
    const input = mergeInput(multi, EMPTY_INPUT, { value: ['b', 'a'] });
    expect(input.value).toEqual(['a', 'b']);
  });

  test('keeps otherText only while Other is selected', () => {
    const input = { value: ['other'], otherText: 'Truck' };
    expect(mergeInput(multi, input, { value: ['a', 'other'] })).toEqual({
      value: ['a', 'other'],
      otherText: 'Truck',
    });
    expect(mergeInput(multi, input, { value: ['a'] })).toEqual({
      value: ['a'],
    });
  });

  test('drops the chosen meaning when the text changes', () => {
    const input = { value: '1.500', chosenNumber: 1.5 };
    expect(mergeInput(number, input, { value: '1,500' })).toEqual({
      value: '1,500',
    });
  });

  test('keeps a leading space while typing', () => {
    const text = buildParsedQuestion('text');
    expect(mergeInput(text, EMPTY_INPUT, { value: ' ' }).value).toBe(' ');
  });
});

describe('parseInput', () => {
  test('asks which of two meanings is meant', () => {
    expect(parseInput(number, { value: '50.000' }).error).toEqual({
      code: 'numberAmbiguous',
      params: { candidates: [50000, 50] },
    });
  });

  test.each([
    [{}, { value: '50.000', chosenNumber: 50 }, 50],
    [{ numberMax: 100 }, { value: '50.000' }, 50],
    [{ numberMin: 100 }, { value: '50.000' }, 50000],
    [{ isInteger: true }, { value: '1,234' }, 1234],
    [{}, { value: ' ' }, null],
  ])('with %j reads %j as %j', (fields, input, value) => {
    const question = buildParsedQuestion('number', fields);
    expect(parseInput(question, input)).toEqual({ answer: { value } });
  });

  test.each([
    ['five', 'numberInvalid'],
    ['12345678901234567890', 'numberTooLong'],
    ['50.000', 'numberTooLarge'],
  ])('refuses %j as %s', (value, code) => {
    const question = buildParsedQuestion('number', { numberMax: 10 });
    expect(parseInput(question, { value }).error.code).toBe(code);
  });

  test('does not ask again about a confirmed number', () => {
    const answer = { value: 1.234 };
    expect(parseInput(number, toInput(number, answer))).toEqual({ answer });
  });
});
