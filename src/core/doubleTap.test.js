import { DOUBLE_TAP_WINDOW_MS, isDoubleTap } from './doubleTap.js';

test('a tap is a double tap only inside the window', () => {
  expect(isDoubleTap(0, DOUBLE_TAP_WINDOW_MS - 1)).toBe(true);
  expect(isDoubleTap(0, DOUBLE_TAP_WINDOW_MS)).toBe(false);
});

test('a clock that moved back blocks no tap', () => {
  expect(isDoubleTap(60_000, 0)).toBe(false);
});
