const RIGHT_TO_LEFT_LETTERS = '\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC';
const LEFT_TO_RIGHT_LETTERS = 'A-Za-z\u00C0-\u058F\u0900-\u1FFF\u3040-\uD7FF';

/** Question numbers such as "Q12." and "B3a)" often precede Arabic text. */
const LEADING_CODE = /^\s*[A-Za-z]{1,4}[._-]?\d[\w.]*/;
const STARTS_RIGHT_TO_LEFT = new RegExp(
  `^[^${LEFT_TO_RIGHT_LETTERS}]*?[${RIGHT_TO_LEFT_LETTERS}]`,
);

/** Whether the first letter of `text`, after any code, is Arabic or Hebrew. */
export function isRightToLeft(text) {
  return STARTS_RIGHT_TO_LEFT.test(text.replace(LEADING_CODE, ''));
}
