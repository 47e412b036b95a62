const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;

/** Counts code points, so that a character outside the BMP counts once. */
export function countCharacters(text) {
  return text.replace(SURROGATE_PAIRS, '_').length;
}

export function countUtf8Bytes(text) {
  let byteCount = text.length;
  for (const sequence of text.match(/[\u0080-\uffff]+/g) ?? []) {
    for (let index = 0; index < sequence.length; index += 1) {
      const codeUnit = sequence.charCodeAt(index);
      const isSurrogate = codeUnit >= 0xd800 && codeUnit <= 0xdfff;
      // Each half of a surrogate pair accounts for 2 of the pair's 4 bytes.
      byteCount += codeUnit < 0x800 || isSurrogate ? 1 : 2;
    }
  }
  return byteCount;
}

export function exceedsUtf8Bytes(text, maxBytes) {
  // A UTF-16 code unit takes at most 3 bytes, so most texts need no count.
  return text.length * 3 > maxBytes && countUtf8Bytes(text) > maxBytes;
}
