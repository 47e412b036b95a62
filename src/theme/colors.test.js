import { darkColors, lightColors, TONES } from './colors.js';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combinePairs(foregrounds, backgrounds) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => [foreground, background]),
  );
}

const SURFACES = ['background', 'card'];
const TINTS = TONES.map(tone => `${tone}Tint`);
const TEXT_PAIRS = [
  ...combinePairs(['text', 'textSecondary', ...TONES], [...SURFACES, ...TINTS]),
  ...combinePairs(['onHeader', 'onHeaderSecondary'], ['header', 'headerTile']),
  ['onPrimary', 'primary'],
  ['card', 'text'],
];
const CONTROL_PAIRS = combinePairs(['outline'], [...SURFACES, 'accentTint']);

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s colors', (_mode, colors) => {
  const findPairsBelow = (pairs, minimumRatio) =>
    pairs.filter(
      ([foreground, background]) =>
        !(
          getContrastRatio(colors[foreground], colors[background]) >=
          minimumRatio
        ),
    );

  test('give text a contrast of at least 4.5', () => {
    expect(findPairsBelow(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  test('give control outlines a contrast of at least 3', () => {
    expect(findPairsBelow(CONTROL_PAIRS, 3)).toEqual([]);
  });
});

test('both modes define the same color names', () => {
  expect(Object.keys(darkColors)).toEqual(Object.keys(lightColors));
});
