import { clock } from './clock.js';

jest.useFakeTimers();

test('runs the callback after delayMs', () => {
  const startedAt = clock.now();
  let elapsedMs = null;
  clock.setTimeout(() => (elapsedMs = clock.now() - startedAt), 500);
  jest.runAllTimers();
  expect(elapsedMs).toBe(500);
});

test('does not run a cancelled callback', () => {
  const callback = jest.fn();
  clock.setTimeout(callback, 500)();
  jest.runAllTimers();
  expect(callback).not.toHaveBeenCalled();
});
