const MAX_TEXT_LENGTH = 400;
const DECIMAL_DIGIT = /\p{Nd}/u;
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Point, comma and the Arabic decimal separator. */
const DECIMAL_SEPARATORS = ['.', ',', '\u066b'];

const PLAIN_INTEGER = /^\d*$/;
const THOUSANDS_GROUPS = /^[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*$/;
const LAKH_GROUPS = /^[1-9]\d?([., ])(?:\d{2}\1)+\d{3}$/;

/** Unicode encodes each script's digits as a contiguous run from 0 to 9. */
function toAsciiDigit(character) {
  const codePoint = character.codePointAt(0);
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset += 1;
  }
  return String(offset % 10);
}

/** Reduces digits, signs and separators to ASCII; a space only ever groups. */
function normalizeNumberText(text) {
  return text
    .replace(DIRECTION_MARKS, '')
    .trim()
    .replace(/[^ -~]/gu, character =>
      DECIMAL_DIGIT.test(character) ? toAsciiDigit(character) : character,
    )
    .replace(/[\u2010-\u2013\u2212\uff0d]/g, '-')
    .replace(/[\u060c\uff0c]/g, ',')
    .replace(/\uff0e/g, '.')
    .replace(/[\s'\u2019\u066c]/g, ' ');
}

/** Returns the canonical decimal text, or null if `separator` does not fit. */
function readDecimal(unsignedText, separator) {
  const [integer, fraction = '', ...extraParts] = unsignedText.split(separator);
  const isWellFormed =
    extraParts.length === 0 &&
    integer + fraction !== '' &&
    PLAIN_INTEGER.test(fraction) &&
    [PLAIN_INTEGER, THOUSANDS_GROUPS, LAKH_GROUPS].some(pattern =>
      pattern.test(integer),
    );
  if (!isWellFormed) {
    return null;
  }
  const integerDigits = integer.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const fractionDigits = fraction.replace(/0+$/, '');
  return fractionDigits ? `${integerDigits}.${fractionDigits}` : integerDigits;
}

/** Returns each reading of `text` as canonical decimal text. */
export function readDecimals(text) {
  if (typeof text !== 'string' || text.length > MAX_TEXT_LENGTH) {
    return [];
  }
  const normalizedText = normalizeNumberText(text);
  const sign = normalizedText.startsWith('-') ? '-' : '';
  const unsignedText = normalizedText.replace(/^[+-] ?/, '');
  const decimals = DECIMAL_SEPARATORS.map(separator =>
    readDecimal(unsignedText, separator),
  )
    .filter(decimal => decimal !== null)
    .map(decimal => (decimal === '0' ? decimal : sign + decimal));
  return [...new Set(decimals)];
}

/** Formats a number with a decimal point, no grouping and no exponent. */
export function formatPlainNumber(number) {
  const [mantissa, exponentText] = String(Math.abs(number)).split('e');
  if (exponentText === undefined) {
    return String(number);
  }
  const sign = number < 0 ? '-' : '';
  const digits = mantissa.replace('.', '');
  const exponent = Number(exponentText);
  return exponent < 0
    ? `${sign}0.${'0'.repeat(-exponent - 1)}${digits}`
    : sign + digits.padEnd(exponent + 1, '0');
}

/**
 * Returns the 0, 1 or 2 numbers that `text` can mean, the larger magnitude
 * first. A reading that a double would round is not a candidate.
 */
export function parseNumberCandidates(text) {
  return readDecimals(text)
    .filter(decimal => formatPlainNumber(Number(decimal)) === decimal)
    .map(Number)
    .sort((left, right) => Math.abs(right) - Math.abs(left));
}
