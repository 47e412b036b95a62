/**
 * Conversions between calendar dates (`YYYY-MM-DD`) and the native pickers'
 * `Date` values, which they show in the phone's time zone. Only local fields
 * are used: the UTC day can be the one before or after.
 */

/** Noon exists on every day, unlike midnight at a daylight saving change. */
const NOON = [12, 0];
const START_OF_DAY = [0, 0];
const END_OF_DAY = [23, 59];

function createLocalDate(calendarDate, [hour, minute]) {
  const [year, month, day] = calendarDate.split('-').map(Number);
  return new Date(year, month - 1, day, hour, minute);
}

export function formatCalendarDate(date) {
  return [
    String(date.getFullYear()).padStart(4, '0'),
    String(date.getMonth() + 1).padStart(2, '0'),
    String(date.getDate()).padStart(2, '0'),
  ].join('-');
}

/** The picker opens on `value`, or on today, moved into the inclusive range. */
export function createPickerDates({ value, minimumDate, maximumDate }) {
  let initialDate = value ?? formatCalendarDate(new Date());
  if (minimumDate && initialDate < minimumDate) {
    initialDate = minimumDate;
  }
  if (maximumDate && initialDate > maximumDate) {
    initialDate = maximumDate;
  }
  return {
    value: createLocalDate(initialDate, NOON),
    ...(minimumDate && {
      minimumDate: createLocalDate(minimumDate, START_OF_DAY),
    }),
    ...(maximumDate && {
      maximumDate: createLocalDate(maximumDate, END_OF_DAY),
    }),
  };
}
