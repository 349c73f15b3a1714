import type { Language } from '@core/profile/types';

import de from './locales/de.json';
import en from './locales/en.json';
import fr from './locales/fr.json';
import hr from './locales/hr.json';
import it from './locales/it.json';
import sl from './locales/sl.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const CATALOGS: Record<Language, typeof en> = { en, sl, hr, de, it, fr };

/** Each language's name for itself. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  sl: 'Slovenščina',
  hr: 'Hrvatski',
  de: 'Deutsch',
  it: 'Italiano',
  fr: 'Français',
};
