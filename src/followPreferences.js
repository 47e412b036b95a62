import { resolveLocale } from './locales/languages.js';
import { selectPreferences } from './redux/deviceSlice.js';

/** Calls `handler` with the preference `name` now, and whenever it changes. */
export function observePreference(store, name, handler) {
  const getValue = () => selectPreferences(store.getState())[name];
  let lastValue = getValue();
  handler(lastValue);
  store.subscribe(() => {
    if (getValue() !== lastValue) {
      lastValue = getValue();
      handler(lastValue);
    }
  });
}

/**
 * Keeps `i18n` in the preferred language. This runs outside React because a
 * background run, which has no UI, translates its notifications too.
 */
export function followLanguagePreference({ i18n, store, services }) {
  function applyLanguage() {
    const { language } = selectPreferences(store.getState());
    const languageTags = services.localization.getLanguageTags();
    const locale = resolveLocale(language, languageTags);
    if (locale !== i18n.language) {
      i18n.changeLanguage(locale);
    }
  }

  observePreference(store, 'language', applyLanguage);
  // The phone's language can change while the app is in the background.
  services.appState.subscribe(applyLanguage);
}
