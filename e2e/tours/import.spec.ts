import type { Route } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { seedSingleDay } from '../support/seededDay';
import { buildResortFiles, chooseFiles } from '../support/trackFiles';

const TEXT_FILE = { name: 'lift-pass.txt', mimeType: 'text/plain', buffer: Buffer.from('Adult') };

test('Import @check-12', async ({ openPhone, user }) => {
  const files = await buildResortFiles(user, ['Powder morning', 'Bluebird']);
  const phone = await openPhone({ user, path: '/import' });
  await expect(phone.getText(phone.t('import.introTitle'))).toBeVisible();
  await phone.captureScreen('import');

  await chooseFiles(phone, [...files, ...files.slice(0, 1), TEXT_FILE]);
  await expect(phone.getText(phone.t('import.finished'))).toBeVisible();
  await phone.captureScreen('import-results');
});

test('Export @check-12', async ({ openPhone, user }) => {
  await seedSingleDay(user);
  const phone = await openPhone({ user, path: '/profile' });
  const { t } = phone;
  const trackRequest = new Promise<Route>((resolve) => phone.page.route('**/track', resolve));

  await phone.pressButton(new RegExp(t('export.format')));
  await expect(phone.getText(t('export.progressTitle'))).toBeVisible();
  await phone.captureScreen('export-progress');

  await (await trackRequest).abort();
  await expect(phone.getText(t('export.missingTitle', { count: 1 }))).toBeVisible();
  await phone.captureScreen('export-missing-days');
});
