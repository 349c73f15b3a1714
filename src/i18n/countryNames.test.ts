import { LANGUAGES } from '@core/profile/types';

import { getCountryName } from './countryNames';

test('names a country in every language', () => {
  const entries = LANGUAGES.map((language) => [language, getCountryName('CH', language)]);

  expect(Object.fromEntries(entries)).toEqual({
    de: 'Schweiz',
    en: 'Switzerland',
    fr: 'Suisse',
    hr: 'Švicarska',
    it: 'Svizzera',
    sl: 'Švica',
  });
});

test('prefers the short name', () => {
  expect(getCountryName('CN', 'en')).toBe('China');
});
