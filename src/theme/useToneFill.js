import { TONES } from './colors.js';
import { createStyleHook } from './createStyleHook.js';

const useFills = createStyleHook(colors =>
  Object.fromEntries(
    TONES.map(tone => [tone, { backgroundColor: colors[`${tone}Tint`] }]),
  ),
);

/** Returns the background style of `tone`. */
export function useToneFill(tone) {
  return useFills()[tone];
}
