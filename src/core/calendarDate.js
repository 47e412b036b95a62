// A calendar date is a `YYYY-MM-DD` string, so string order is date order.

/** Returns the day on which `date` falls in the device's time zone. */
export function toCalendarDate(date) {
  return [
    String(date.getFullYear()).padStart(4, '0'),
    String(date.getMonth() + 1).padStart(2, '0'),
    String(date.getDate()).padStart(2, '0'),
  ].join('-');
}

/** Returns local noon, which no daylight saving change moves to another day. */
export function fromCalendarDate(calendarDate) {
  return new Date(`${calendarDate}T12:00:00`);
}

export function isCalendarDate(value) {
  if (typeof value !== 'string' || !/^\d{4}-\d{2}-\d{2}$/.test(value)) {
    return false;
  }
  // Date rolls 30 February over to March, and toJSON gives null when invalid.
  return new Date(value).toJSON()?.startsWith(value) === true;
}
