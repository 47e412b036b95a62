// Hermes has no Intl.PluralRules, which i18next needs for every plural.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { en } from './en/index.js';
import { es } from './es/index.js';
import { fr } from './fr/index.js';
import { DEFAULT_LANGUAGE } from './languages.js';

export function createI18n(locale = DEFAULT_LANGUAGE) {
  const i18n = createInstance();
  i18n.init({
    lng: locale,
    fallbackLng: DEFAULT_LANGUAGE,
    // With a region, every lookup would call Intl, which is native code on Hermes.
    load: 'languageOnly',
    resources: {
      en: { translation: en },
      es: { translation: es },
      fr: { translation: fr },
    },
    initAsync: false,
    showSupportNotice: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
