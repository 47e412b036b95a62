import { resolveLocale } from './languages.js';

test.each([
  ['system', ['fr-SN', 'en-US'], 'fr-SN'],
  ['system', ['sw-KE', 'es-419'], 'es-419'],
  ['system', ['sw-KE'], 'en'],
  ['en', ['fr-SN', 'en-NG'], 'en-NG'],
  ['es', ['fr-SN'], 'es'],
])(
  'the preference %s on a phone with %j gives %s',
  (preference, tags, locale) => {
    expect(resolveLocale(preference, tags)).toBe(locale);
  },
);
