import { countCharacters, countUtf8Bytes } from './textLength.js';

test('counts a character outside the BMP once', () => {
  expect(countCharacters('a𞥔é')).toBe(3);
});

test('counts UTF-8 sequences of one to four bytes', () => {
  expect(countUtf8Bytes('aé४𞥔')).toBe(10);
});
