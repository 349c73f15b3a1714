import { getName, registerLocale } from 'i18n-iso-countries';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import hr from 'i18n-iso-countries/langs/hr.json';
import it from 'i18n-iso-countries/langs/it.json';
import sl from 'i18n-iso-countries/langs/sl.json';

// Hermes has no Intl.DisplayNames.
[de, en, fr, hr, it, sl].forEach(registerLocale);

/** `countryCode` is ISO 3166-1 alpha-2. Returns undefined for a null or unknown code. */
export function getCountryName(countryCode: string | null, language: string): string | undefined {
  return countryCode === null ? undefined : getName(countryCode, language, { select: 'alias' });
}
