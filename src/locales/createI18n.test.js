describe('without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  let createI18n;

  beforeAll(() => {
    delete Intl.PluralRules;
    ({ createI18n } = require('./createI18n.js'));
  });

  afterAll(() => {
    Intl.PluralRules = PluralRules;
  });

  test.each([
    ['en', 0, '0 drafts'],
    ['en', 1, '1 draft'],
    ['en-US', 1200, '1,200 drafts'],
    ['es-MX', 1, '1 borrador'],
    ['es', 1_000_000, '1.000.000 borradores'],
    ['fr-SN', 0, '0 brouillon'],
    ['fr', 2, '2 brouillons'],
  ])('%s gives %d the text "%s"', (locale, count, expectedText) => {
    const { t } = createI18n(locale);

    expect(t('common.statusCount.draft', { count })).toBe(expectedText);
  });

  test("keeps the interviewer's text as it was typed", () => {
    const title = "<b>O'Neil</b> & $t(common.close) {{title}}";

    expect(createI18n().t('surveys.drafts.options', { title })).toBe(
      `Add a note or delete: ${title}`,
    );
  });
});
