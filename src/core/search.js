/** Accents of Latin, Greek and Cyrillic, and Hebrew and Arabic vowel marks. */
const DIACRITICS = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u065f]|\u0670/g;

/** Letters whose stroke or hook Unicode does not decompose. */
const BASE_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ɓ: 'b',
  ɗ: 'd',
  ƙ: 'k',
  ƴ: 'y',
  ς: 'σ',
  '’': "'",
};
const VARIANT_LETTERS = new RegExp(
  `[${Object.keys(BASE_LETTERS).join('')}]`,
  'g',
);

const NON_ASCII = /[\u0080-\uffff]/;

function reduceToBaseLetters(text) {
  return text
    .normalize('NFD')
    .replace(DIACRITICS, '')
    .replace(VARIANT_LETTERS, letter => BASE_LETTERS[letter]);
}

function normalizeSearchText(text) {
  const lowerCaseText = text.toLowerCase();
  // Most labels of a large list are ASCII, and need none of the three passes.
  return (
    NON_ASCII.test(text) ? reduceToBaseLetters(lowerCaseText) : lowerCaseText
  ).trim();
}

/**
 * Returns `search(query)`: the items whose label contains every word of the
 * query, ignoring case and accents. Labels are normalized on the first query.
 */
export function createLabelSearch(items) {
  let normalizedLabels;
  return query => {
    const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) {
      return items;
    }
    normalizedLabels ??= items.map(({ label }) => normalizeSearchText(label));
    return items.filter((item, index) =>
      words.every(word => normalizedLabels[index].includes(word)),
    );
  };
}

/** Returns the labels that more than one item has. */
export function findDuplicateLabels(items) {
  const seenLabels = new Set();
  const duplicateLabels = new Set();
  for (const { label } of items) {
    (seenLabels.has(label) ? duplicateLabels : seenLabels).add(label);
  }
  return duplicateLabels;
}
