import { defineConfig } from '@playwright/test';

import type { PhoneOptions } from './e2e/support/phone';
import baseConfig from './playwright.config';

/** Runs the tours in each appearance and saves every screen to screenshots/<project>/. */
export default defineConfig<PhoneOptions>({
  ...baseConfig,
  testDir: 'e2e/tours',
  use: { ...baseConfig.use, savesScreenshots: true },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'narrow', use: { language: 'de', viewport: { width: 320, height: 640 } } },
    { name: 'large-text', use: { language: 'fr', fontScale: 1.3 } },
  ],
});
