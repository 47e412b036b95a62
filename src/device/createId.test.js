import { createId } from './createId.js';

// Node has `crypto.getRandomValues`, which this module installs on a phone.
jest.mock('react-native-get-random-values', () => ({}));

test('returns a version 4 UUID', () => {
  expect(createId()).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
  );
});

test('returns distinct ids when Math.random repeats', () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const ids = [createId(), createId()];
  random.mockRestore();
  expect(ids[0]).not.toBe(ids[1]);
});
