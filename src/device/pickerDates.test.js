import { evaluateInTimeZone } from '../../test/support/evaluateInTimeZone.js';
import { toCalendarDate } from '../core/calendarDate.js';
import { createPickerDates } from './pickerDates.js';

test.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])(
  'opens on the stored day in %s',
  timeZone => {
    const expression = `dates.createPickerDates({ value: '2026-03-01' }).value.toDateString()`;
    expect(
      evaluateInTimeZone(timeZone, 'src/device/pickerDates.js', expression),
    ).toBe('Sun Mar 01 2026');
  },
);

test.each([
  [{ maximumDate: '2001-05-06' }, '2001-05-06'],
  [{ minimumDate: '2999-05-06' }, '2999-05-06'],
])(
  'opens on the nearest limit when today is outside %j',
  (limits, expected) => {
    const { value } = createPickerDates({ value: null, ...limits });
    expect(toCalendarDate(value)).toBe(expected);
  },
);

test('includes the whole day of each limit', () => {
  const day = '2026-03-01';
  expect(createPickerDates({ minimumDate: day, maximumDate: day })).toEqual({
    value: new Date(2026, 2, 1, 12),
    minimumDate: new Date(2026, 2, 1, 0, 0),
    maximumDate: new Date(2026, 2, 1, 23, 59),
  });
});
