/** The supported languages, each under its own name. */
export const LANGUAGE_NAMES = { en: 'English', es: 'Español', fr: 'Français' };

export const DEFAULT_LANGUAGE = 'en';

/**
 * Returns the locale for `preference` ('system' or a supported language). One
 * of the phone's `languageTags` is preferred, because its region decides the
 * date and number formats.
 */
export function resolveLocale(preference, languageTags) {
  const isSystem = preference === 'system';
  const languages = isSystem ? Object.keys(LANGUAGE_NAMES) : [preference];
  const languageTag = languageTags.find(tag =>
    languages.includes(tag.split('-')[0]),
  );
  return languageTag ?? (isSystem ? DEFAULT_LANGUAGE : preference);
}
