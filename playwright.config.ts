import { defineConfig } from '@playwright/test';

import type { PhoneOptions } from './e2e/support/phone';
import { PREVIEW_URL } from './e2e/support/urls';
import { findChromium } from './scripts/chromium';
import { PROJECT_DIRECTORY } from './scripts/environment';

export default defineConfig<PhoneOptions>({
  testDir: 'e2e',
  timeout: 360_000,
  expect: { timeout: 60_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Number(process.env.E2E_WORKER_COUNT) || '50%',
  reporter: 'list',
  use: {
    actionTimeout: 60_000,
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Ljubljana',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] },
  },
  projects: [
    { name: 'contract', testDir: 'e2e/contract' },
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'croatian', testDir: 'e2e/tours', use: { language: 'hr' } },
  ],
  webServer: {
    command: 'npx tsx e2e/support/serve.ts',
    cwd: PROJECT_DIRECTORY,
    url: PREVIEW_URL,
    timeout: 900_000,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  },
});
