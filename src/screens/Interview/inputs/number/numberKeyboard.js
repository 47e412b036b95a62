const LEADING_MINUS = /^\s*[-−]/;

/**
 * Neither pad has a minus key on iOS, and the keyboards that do also offer a
 * separator. A question that allows negative numbers gets a sign button.
 */
export function getNumberKeyboard({ isInteger, numberMin }) {
  return {
    keyboardType: isInteger ? 'number-pad' : 'decimal-pad',
    hasSignButton: numberMin === null || numberMin < 0,
  };
}

export function toggleSign(text) {
  return LEADING_MINUS.test(text)
    ? text.replace(LEADING_MINUS, '')
    : `-${text.trimStart()}`;
}
