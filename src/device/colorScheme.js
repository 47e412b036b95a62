import { Appearance } from 'react-native';

export const colorScheme = {
  /**
   * Makes native dialogs and the keyboard follow `appearance`: 'system',
   * 'light' or 'dark'.
   */
  setPreference(appearance) {
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  },
};
