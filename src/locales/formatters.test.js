import { createI18n } from './createI18n.js';
import { createFormatters } from './formatters.js';

const getLocalTime = (day, hour) => new Date(2026, 2, day, hour, 5);

function createTestFormatters(locale) {
  const clock = { now: () => getLocalTime(1, 9).getTime() };
  return createFormatters({ locale, t: createI18n(locale).t, clock });
}

test.each([
  [getLocalTime(1, 0), 'today, 00:05'],
  [getLocalTime(0, 23), 'yesterday, 23:05'],
  [getLocalTime(-1, 16), '27 Feb 2026, 16:05'],
])('formats %s as "%s"', (date, expectedText) => {
  const { formatDateTime } = createTestFormatters('en-GB');

  expect(formatDateTime(date.toISOString())).toBe(expectedText);
});

test('the short form gives the day of a time before today', () => {
  const { formatShortDateTime } = createTestFormatters('en-GB');

  expect(formatShortDateTime(getLocalTime(0, 23).toISOString())).toBe('28 Feb');
});

test.each([
  ['en-GB', '19 March 2026'],
  ['es', '19 de marzo de 2026'],
  ['fr', '19 mars 2026'],
])('formats a calendar date in %s', (locale, expectedText) => {
  const { formatCalendarDate } = createTestFormatters(locale);

  expect(formatCalendarDate('2026-03-19')).toBe(expectedText);
});

test('keeps every decimal of a number', () => {
  expect(createTestFormatters('es').formatNumber(12345.678901)).toBe(
    '12.345,678901',
  );
});

test.each([
  ['en', 0, '0 KB'],
  ['en', 180 * 1024 ** 2, '180 MB'],
  ['en', 1023 * 1024 ** 2, '1 GB'],
  ['en', 45, '0.1 KB'],
  ['fr', 2.1 * 1024 ** 3, '2,1 Go'],
])('formats bytes in %s: %d is "%s"', (locale, byteCount, expectedText) => {
  const { formatBytes } = createTestFormatters(locale);

  expect(formatBytes(byteCount).replace(/\s/, ' ')).toBe(expectedText);
});
