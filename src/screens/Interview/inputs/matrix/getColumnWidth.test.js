import { getColumnWidth } from './getColumnWidth.js';

test('divides the grid among columns that fit', () => {
  expect(getColumnWidth(['Never', 'Often'], 286, 1)).toBe(143);
});

test('cuts a column in half when the columns do not fit', () => {
  const width = getColumnWidth([...'1234567'], 286, 1);
  expect(width).toBeGreaterThanOrEqual(48);
  expect((286 / width) % 1).toBeCloseTo(0.5);
});
