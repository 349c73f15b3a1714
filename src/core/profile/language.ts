import { LANGUAGES, type Language } from './types';

function parseLanguage(languageTag: string): Language | undefined {
  return LANGUAGES.find((language) => language === languageTag.split('-')[0]);
}

/** Returns the first supported language of `languageTags`, or English. */
export function detectLanguage(languageTags: readonly string[]): Language {
  return languageTags.map(parseLanguage).find((language) => language !== undefined) ?? 'en';
}

/** Returns the locale for numbers and dates: the device's regional form of `language`, if any. */
export function resolveLocale(language: Language, languageTags: readonly string[]): string {
  const defaultLocale = language === 'en' ? 'en-GB' : language;
  return languageTags.find((tag) => parseLanguage(tag) === language) ?? defaultLocale;
}
