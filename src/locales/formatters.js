import memoize from 'lodash-es/memoize.js';

const BYTES_PER_UNIT = 1024;
const BYTE_UNITS = ['kilobytes', 'megabytes', 'gigabytes'];

/** Creating an Intl formatter crosses to native code on Hermes: do it once. */
const getIntlFormats = memoize(locale => ({
  number: new Intl.NumberFormat(locale, { maximumFractionDigits: 20 }),
  time: new Intl.DateTimeFormat(locale, { timeStyle: 'short' }),
  dayAndMonth: new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
  }),
  date: new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  }),
  calendarDate: new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  }),
}));

function isSameDay(firstDate, secondDate) {
  return firstDate.toDateString() === secondDate.toDateString();
}

function getPreviousDay(date) {
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() - 1);
}

/** `t` is the catalog's translate function, and `clock` gives today's date. */
export function createFormatters({ locale, t, clock }) {
  const formatNumber = value => getIntlFormats(locale).number.format(value);

  const formatTime = isoTime =>
    getIntlFormats(locale).time.format(new Date(isoTime));

  /** `calendarDate` is YYYY-MM-DD; the phone's time zone has no effect. */
  const formatCalendarDate = calendarDate =>
    getIntlFormats(locale).calendarDate.format(
      new Date(`${calendarDate}T00:00:00Z`),
    );

  function formatDay(date) {
    const today = new Date(clock.now());
    if (isSameDay(date, today)) {
      return t('common.today');
    }
    if (isSameDay(date, getPreviousDay(today))) {
      return t('common.yesterday');
    }
    return getIntlFormats(locale).date.format(date);
  }

  const formatDateTime = isoTime =>
    `${formatDay(new Date(isoTime))}, ${formatTime(isoTime)}`;

  /** The time for today, otherwise the day and month. */
  function formatShortDateTime(isoTime) {
    const date = new Date(isoTime);
    return isSameDay(date, new Date(clock.now()))
      ? formatTime(isoTime)
      : getIntlFormats(locale).dayAndMonth.format(date);
  }

  function formatBytes(byteCount) {
    let amount = byteCount / BYTES_PER_UNIT;
    let unitIndex = 0;
    while (amount >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
      amount /= BYTES_PER_UNIT;
      unitIndex += 1;
    }
    const precision = amount < 10 ? 10 : 1;
    // A small file must not look empty.
    const stepCount = Math.max(
      Math.round(amount * precision),
      Math.sign(amount),
    );
    return t(`common.units.${BYTE_UNITS[unitIndex]}`, {
      amount: formatNumber(stepCount / precision),
    });
  }

  return {
    locale,
    formatNumber,
    formatBytes,
    formatCalendarDate,
    formatDateTime,
    formatShortDateTime,
  };
}
