import { MS_PER_DAY } from '@core/time/constants';

import { expect, test } from '../support/fixtures';
import { grantPro } from '../support/pro';

test('Paywall @check-12', async ({ openPhone, user }) => {
  const phone = await openPhone({ user, path: '/profile' });
  const { t } = phone;
  await phone.getText(t('paywall.subscription.upgrade')).click();
  await expect(phone.getText(t('paywall.benefits.satellite.title'))).toBeVisible();
  await phone.captureScreen('paywall');

  for (const billingOutcome of ['refused', 'pending'] as const) {
    await phone.setDevSettings({ billingOutcome });
    await phone.pressButton(t('paywall.purchase'));
    await expect(phone.getText(t(`paywall.outcomes.${billingOutcome}`))).toBeVisible();
    await phone.captureScreen(`paywall-${billingOutcome}`);
  }

  await phone.setDevSettings({ isAirplaneMode: true });
  await expect(phone.getText(t('paywall.plansFailed'))).toBeVisible();
  await phone.captureScreen('paywall-offline');
});

test('Offline maps @check-12', async ({ openPhone, user }) => {
  await grantPro(user);
  const phone = await openPhone({ user, path: '/profile' });
  const { page, t } = phone;
  await phone.getText(t('offlineMaps.nothingStored')).click();
  await expect(phone.getText(t('offlineMaps.emptyTitle'))).toBeVisible();
  await phone.captureScreen('offline-maps-empty');

  await phone.pressButton(t('offlineMaps.addFirst'));
  await page.getByRole('searchbox').fill('firn');
  await phone.pressButton(/^Mount Firn/);
  await expect(phone.getText(/MB/)).toBeVisible();
  await phone.captureScreen('offline-maps-estimate');

  await phone.setDevSettings({ isAirplaneMode: true });
  await phone.pressButton(t('offlineMaps.startDownload'));
  await expect(phone.getText(t('offlineMaps.queuedOffline'))).toBeVisible();
  await phone.captureScreen('offline-maps-queued');

  await phone.setDevSettings({ isAirplaneMode: false });
  await expect(page.getByRole('progressbar', { name: 'Mount Firn' })).toHaveAttribute(
    'aria-valuenow',
    /\d\d/,
  );
  await phone.captureScreen('offline-maps-downloading');

  await phone.getButton(`${t('common.delete')}: Mount Firn`).click({ timeout: 90_000 });
  await expect(page.getByRole('dialog')).toBeVisible();
  await phone.captureScreen('offline-maps-delete');

  await page.route('**/areas/*', async (route) => {
    const response = await route.fetch();
    const area = await response.json();
    await route.fulfill({ response, json: { ...area, dataVersion: area.dataVersion + 1 } });
  });
  await phone.restartApp('/offline-maps');
  await expect(phone.getText(t('offlineMaps.issues.stale'))).toBeVisible();
  await phone.captureScreen('offline-maps-stale');
  await page.unrouteAll({ behavior: 'wait' });

  await phone.setDevSettings({ isAirplaneMode: true, clockOffsetMs: 31 * MS_PER_DAY });
  await phone.restartApp('/offline-maps');
  await expect(phone.getText(t('offlineMaps.issues.baseMapExpired'))).toBeVisible();
  await phone.captureScreen('offline-maps-expired');
});
