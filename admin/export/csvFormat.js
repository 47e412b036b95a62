import Papa from 'papaparse';

/** Excel needs it to read the file as UTF-8. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** A cell that is written verbatim: a marker, a date or a timestamp. */
export class Literal {
  constructor(text) {
    this.text = text;
  }
}

export const SKIPPED = new Literal('[skipped]');
export const NOT_IN_VERSION = new Literal('[not in version]');

/** Includes the full-width forms, and the apostrophe so that escaping is reversible. */
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|['\t\r])/;
/** Excel would convert these to a number, date or time: 007, 11.10, 1e5, 3/4, 10:30. */
const CONVERTIBLE_TEXT = /^\s*[(.]?\d[\d\s.,:/%e+)-]*$/i;
/** Excel shows these unchanged. From 12 digits it switches to an exponent. */
const SHORT_INTEGER = /^(0|-?[1-9]\d{0,10})$/;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate or convert, or that reads as a marker. */
function escapeText(text) {
  const isUnsafe =
    FORMULA_START.test(text) ||
    CONVERTIBLE_TEXT.test(text) ||
    [SKIPPED.text, NOT_IN_VERSION.text].includes(text);
  return isUnsafe && !SHORT_INTEGER.test(text) ? `'${text}` : text;
}

function formatCell(cell, hasDecimalComma) {
  if (cell instanceof Literal) {
    return cell.text;
  }
  if (typeof cell === 'number') {
    return String(cell).replace('.', hasDecimalComma ? ',' : '.');
  }
  return escapeText(String(cell ?? ''));
}

/** Formats a Date as `YYYY-MM-DD HH:MM:SS` in UTC, which Excel reads as a time. */
export function formatUtcTime(date) {
  return date.toISOString().slice(0, 19).replace('T', ' ');
}

/** A cell is a string, a number, a Literal, or null or undefined for a blank. */
export function formatCsvRow(cells, { hasDecimalComma }) {
  const fields = cells.map(cell => formatCell(cell, hasDecimalComma));
  const delimiter = hasDecimalComma ? ';' : ',';
  return `${Papa.unparse([fields], { delimiter })}\r\n`;
}
