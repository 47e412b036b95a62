import { resolveLocale } from './locales/languages.js';
import { selectPreferences } from './redux/deviceSlice.js';

/**
 * Keeps `i18n` in the preferred language. This runs outside React because a
 * background run, which has no UI, translates its notifications too.
 */
export function followLanguagePreference({ i18n, store, services }) {
  const getPreference = () => selectPreferences(store.getState()).language;
  let appliedPreference;

  function applyPreference() {
    appliedPreference = getPreference();
    const languageTags = services.localization.getLanguageTags();
    const locale = resolveLocale(appliedPreference, languageTags);
    if (locale !== i18n.language) {
      i18n.changeLanguage(locale);
    }
  }

  applyPreference();
  store.subscribe(() => {
    if (getPreference() !== appliedPreference) {
      applyPreference();
    }
  });
  // The phone's language can change while the app is in the background.
  services.appState.subscribe(applyPreference);
}
