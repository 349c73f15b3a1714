import { LANGUAGES, type Language } from '@core/profile/types';
import { flattenCatalog } from '@test/flattenCatalog';

import { CATALOGS } from './catalogs';

function getPlaceholders(text: string) {
  return [...new Set(text.match(/\{\{\w+\}\}/g))].sort();
}

function getExpectedEntries(language: Language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return flattenCatalog(CATALOGS.en).flatMap(([key, text]) => {
    const keys = key.endsWith('_other')
      ? pluralCategories.map((category) => key.replace(/other$/, category))
      : [key];
    return keys.map((expectedKey) => [expectedKey, getPlaceholders(text)]);
  });
}

test.each(LANGUAGES)('%s has every key, plural form and placeholder', (language) => {
  const entries = flattenCatalog(CATALOGS[language]).map(([key, text]) => [
    key,
    getPlaceholders(text),
  ]);

  expect(Object.fromEntries(entries)).toEqual(Object.fromEntries(getExpectedEntries(language)));
});
