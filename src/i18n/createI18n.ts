// Hermes has no Intl.PluralRules, and without it i18next uses only two plural forms.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/hr.js';
import '@formatjs/intl-pluralrules/locale-data/it.js';
import '@formatjs/intl-pluralrules/locale-data/sl.js';

import { createInstance, type i18n as I18n } from 'i18next';

import { LANGUAGES, type Language } from '@core/profile/types';

import { CATALOGS } from './catalogs';

export function createI18n(initialLanguage: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: initialLanguage,
    fallbackLng: 'en',
    initAsync: false,
    resources: Object.fromEntries(
      LANGUAGES.map((language) => [language, { translation: CATALOGS[language] }]),
    ),
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
