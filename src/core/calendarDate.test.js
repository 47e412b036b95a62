import {
  fromCalendarDate,
  isCalendarDate,
  toCalendarDate,
} from './calendarDate.js';

test('accepts 29 February of a leap year', () => {
  expect(isCalendarDate('2024-02-29')).toBe(true);
});

test.each(['2023-02-29', '2024-13-01', '2024-1-1', '2024-01-01T00:00', 2024])(
  'refuses %j as a calendar date',
  value => {
    expect(isCalendarDate(value)).toBe(false);
  },
);

test('converts to a Date and back without changing the day', () => {
  expect(toCalendarDate(fromCalendarDate('0999-03-01'))).toBe('0999-03-01');
});
