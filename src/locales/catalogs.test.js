import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import escapeRegExp from 'lodash-es/escapeRegExp.js';
import isEqual from 'lodash-es/isEqual.js';
import uniq from 'lodash-es/uniq.js';
import { en } from './en/index.js';
import { es } from './es/index.js';
import { fr } from './fr/index.js';

const CATALOGS = { en, es, fr };
const PLURAL_SUFFIX = /_(one|many|other)$/;
const SOURCE_DIRECTORY = path.join(__dirname, '..');

function flattenCatalog(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenCatalog(value, `${prefix}${name}.`),
  );
}

const getBaseKey = key => key.replace(PLURAL_SUFFIX, '');

function listPlaceholders(text) {
  const names = [...text.matchAll(/{{(\w+)/g)].map(match => match[1]);
  // A language may spell out the count in one of its plural forms.
  return uniq(names.filter(name => name !== 'count')).sort();
}

/** Returns a pattern for each quoted key in src/; `${...}` matches any text. */
function listKeyPatterns() {
  const areas = Object.keys(en).join('|');
  const quotedKey = new RegExp(`(['\`])((?:${areas})\\.[\\w$][^'\`]*)`, 'g');
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(file => file.endsWith('.js') && !file.endsWith('.test.js'))
    .flatMap(file => [
      ...readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8').matchAll(
        quotedKey,
      ),
    ])
    .map(match => {
      const literalParts = match[2].split(/\$\{[^}]*\}?/);
      return new RegExp(`^${literalParts.map(escapeRegExp).join('.+')}$`);
    });
}

const englishEntries = flattenCatalog(en);
const englishKeys = uniq(englishEntries.map(([key]) => getBaseKey(key)));
const pluralKeys = englishKeys.filter(key =>
  englishEntries.some(([name]) => name === `${key}_other`),
);

describe.each(Object.keys(CATALOGS))('the %s catalog', language => {
  const entries = flattenCatalog(CATALOGS[language]);

  test('has every key, with each plural form of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expectedKeys = englishKeys.flatMap(key =>
      pluralKeys.includes(key)
        ? pluralCategories.map(category => `${key}_${category}`)
        : [key],
    );

    expect(entries.map(([key]) => key).sort()).toEqual(expectedKeys.sort());
  });

  test('has the English placeholders in each text, and no empty text', () => {
    const englishTexts = new Map(englishEntries);
    const mismatches = entries.filter(([key, text]) => {
      const englishText = englishTexts.get(key.replace(/_many$/, '_other'));
      return (
        text.trim() === '' ||
        !isEqual(listPlaceholders(text), listPlaceholders(englishText ?? ''))
      );
    });

    expect(mismatches).toEqual([]);
  });
});

describe('the source', () => {
  const patterns = listKeyPatterns();

  test('uses no key that the catalog lacks', () => {
    const unmatchedPatterns = patterns.filter(
      pattern => !englishKeys.some(key => pattern.test(key)),
    );

    expect(unmatchedPatterns).toEqual([]);
  });

  test('uses every key of the catalog', () => {
    const unusedKeys = englishKeys.filter(
      key => !patterns.some(pattern => pattern.test(key)),
    );

    expect(unusedKeys).toEqual([]);
  });
});
