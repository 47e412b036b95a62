import { localization } from './localization.js';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'fr', languageTag: 'fr-SN' },
    { languageCode: 'en', languageTag: 'en-US' },
  ],
}));

test('lists the language tags in order of preference', () => {
  expect(localization.getLanguageTags()).toEqual(['fr-SN', 'en-US']);
});
