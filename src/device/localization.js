import { getLocales } from 'react-native-localize';

export const localization = {
  /** The phone's BCP 47 language tags, most preferred first. */
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
};
