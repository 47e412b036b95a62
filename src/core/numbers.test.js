import { formatPlainNumber, parseNumberCandidates } from './numbers.js';

describe('parseNumberCandidates', () => {
  test.each([
    ['0', 0],
    ['-0', 0],
    ['007', 7],
    [' 12 ', 12],
    ['2,5', 2.5],
    ['2.5', 2.5],
    ['.5', 0.5],
    ['5.', 5],
    ['0.500', 0.5],
    ['1234.567', 1234.567],
    ['1.234,5', 1234.5],
    ['1,234.5', 1234.5],
    ['1,234,567', 1234567],
    ['12,34,567', 1234567],
    ['1\u202f234,5', 1234.5],
    ["1'234", 1234],
    ['-3', -3],
    ['\u22123', -3],
    ['+3', 3],
    ['४२', 42],
    ['٤٢', 42],
    ['۴۲', 42],
    ['৪২', 42],
    ['၄၂', 42],
    ['４２．５', 42.5],
    ['𞥔𞥒', 42],
    ['𝟜𝟚', 42],
    ['٣٫٥', 3.5],
    ['١٫٢٣٤', 1.234],
    ['١٬٢٣٤', 1234],
    ['\u061c-٣', -3],
    ['0.0000001', 1e-7],
    ['3201234567890123', 3201234567890123],
  ])('reads %j as %d', (text, expected) => {
    expect(parseNumberCandidates(text)).toEqual([expected]);
  });

  test.each([
    ['50.000', [50000, 50]],
    ['1,234', [1234, 1.234]],
    ['-1.500', [-1500, -1.5]],
  ])('gives both meanings of %j', (text, expected) => {
    expect(parseNumberCandidates(text)).toEqual(expected);
  });

  test.each([
    '',
    '-',
    '.',
    '--1',
    '1-2',
    '1 2',
    '1.2.3',
    '1,23,4',
    '1,234.567,8',
    '1e3',
    '0x10',
    'Infinity',
    '12 kg',
    '²',
    null,
  ])('finds no number in %j', text => {
    expect(parseNumberCandidates(text)).toEqual([]);
  });

  test('refuses a number that would be rounded', () => {
    expect(parseNumberCandidates('9007199254740993')).toEqual([]);
  });
});

test.each([
  [-2.5, '-2.5'],
  [-1.5e-7, '-0.00000015'],
  [1.5e21, '1500000000000000000000'],
])('formatPlainNumber writes %d without an exponent', (number, expected) => {
  expect(formatPlainNumber(number)).toBe(expected);
});
