import type { Page } from '@playwright/test';

import type { Language } from '@core/profile/types';
import { CATALOGS } from '@i18n/catalogs';
import { flattenCatalog } from '@test/flattenCatalog';

/** Returns the texts and accessible names on `page` that are English, a raw key or a raw placeholder. */
export async function findUntranslatedTexts(page: Page, language: Language) {
  const translatedTexts = new Set(flattenCatalog(CATALOGS[language]).map(([, text]) => text));
  const englishTextsAndKeys = new Set(flattenCatalog(CATALOGS.en).flat());
  const pageTexts = await page
    .locator('#root *')
    .evaluateAll((elements) =>
      elements.flatMap((element) => [element.textContent ?? '', element.ariaLabel ?? '']),
    );
  return [...new Set(pageTexts)].filter(
    (text) => text.includes('{{') || (englishTextsAndKeys.has(text) && !translatedTexts.has(text)),
  );
}
