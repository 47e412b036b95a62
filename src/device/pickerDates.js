import { fromCalendarDate, toCalendarDate } from '../core/calendarDate.js';

function createLocalTime(calendarDate, hour, minute) {
  const date = fromCalendarDate(calendarDate);
  date.setHours(hour, minute);
  return date;
}

/**
 * Converts calendar dates to the `Date` props of the native pickers, which show
 * them in the phone's time zone. The picker opens on `value`, or on today,
 * moved into the inclusive range.
 */
export function createPickerDates({ value, minimumDate, maximumDate }) {
  let initialDate = value ?? toCalendarDate(new Date());
  if (minimumDate && initialDate < minimumDate) {
    initialDate = minimumDate;
  }
  if (maximumDate && initialDate > maximumDate) {
    initialDate = maximumDate;
  }
  return {
    value: fromCalendarDate(initialDate),
    ...(minimumDate && { minimumDate: createLocalTime(minimumDate, 0, 0) }),
    ...(maximumDate && { maximumDate: createLocalTime(maximumDate, 23, 59) }),
  };
}
