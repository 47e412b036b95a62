import { getScrollDistance } from './getScrollDistance.js';

const viewport = { top: 100, bottom: 300 };

test.each([
  ['stays for a visible target', { top: 120, bottom: 280 }, 0],
  ['scrolls down to a bottom edge', { top: 280, bottom: 340 }, 40],
  ['scrolls up to a top edge', { top: 70, bottom: 130 }, -30],
  ['shows the top of a target that is too tall', { top: 150, bottom: 900 }, 50],
])('%s', (name, target, expected) => {
  expect(getScrollDistance(target, viewport)).toBe(expected);
});
