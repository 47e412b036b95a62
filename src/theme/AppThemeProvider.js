import { createTheme, ThemeProvider } from '@rneui/themed';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors.js';

const THEMES = {
  light: createTheme({ mode: 'light', lightColors, darkColors }),
  dark: createTheme({ mode: 'dark', lightColors, darkColors }),
};

/** `appearance` is 'system', 'light' or 'dark'. */
export function AppThemeProvider({ appearance, children }) {
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = appearance === 'system' ? systemMode : appearance;
  return <ThemeProvider theme={THEMES[mode]}>{children}</ThemeProvider>;
}
