import { useTheme } from '@rneui/themed';
import { darkColors, lightColors } from './colors.js';

const APP_THEMES = {
  light: { colors: lightColors, isDark: false },
  dark: { colors: darkColors, isDark: true },
};

/** Returns `{ colors, isDark }`, the same object for every caller in a mode. */
export function useAppTheme() {
  return APP_THEMES[useTheme().theme.mode];
}
