import { expect, test } from '../support/fixtures';
import { waitForMap } from '../support/map';
import { loadPlannerArea, saveRoute } from '../support/planner';
import { grantPro } from '../support/pro';
import { startRecording } from '../support/recording';

test('Route planner: tap in order @check-12', async ({ openPhone, user }) => {
  const { path, pressFeature } = await loadPlannerArea(user);
  const phone = await openPhone({ user, path });
  const { t } = phone;
  await expect(phone.getText(t('planner.locked.message'))).toBeVisible();
  await phone.captureScreen('planner-locked');

  await grantPro(user);
  await expect(phone.getText(t('planner.emptyTitle'))).toBeVisible();
  await phone.captureScreen('planner-empty');

  for (const name of ['Summit Cable Car', 'Panorama', 'Golden Larch']) {
    await pressFeature(phone, name);
  }
  await expect(phone.getButton(t('planner.connect'))).toBeVisible();
  await phone.captureScreen('planner-unconnected');

  await phone.pressButton(t('planner.connect'));
  await phone.toggleSheet();
  await phone.captureScreen('planner-steps');

  await phone.pressButton(t('common.back'));
  await expect(phone.getText(t('planner.discard.title'))).toBeVisible();
  await phone.captureScreen('planner-discard');
  await phone.pressButton(t('planner.discard.cancel'));

  await phone.toggleSheet();
  await saveRoute(phone, 'Panorama – Larch');
  await expect(phone.getButton(t('planner.follow.start'))).toBeVisible();
  await phone.captureScreen('planner-saved-route');

  await phone.pressButton(t('planner.closeRoute'));
  await expect(phone.getText(t('planner.saved.backup.synced'))).toBeVisible();
  await phone.captureScreen('planner-saved-list');

  await phone.pressButton(t('common.back'));
  await waitForMap(phone.page);
  // At a higher speed the following camera never rests, and no screenshot can be taken.
  await phone.setDevSettings({ replaySpeed: 1 });
  await startRecording(phone);
  await phone.pressButton(t('planner.follow.select'));
  await phone.captureScreen('planner-follow-select');
  await phone.pressButton(/Panorama – Larch/);
  await expect(phone.getButton(t('planner.follow.hide'))).toBeVisible();
  await phone.captureScreen('planner-follow');
});

test('Route planner: find a way @check-12', async ({ openPhone, user }) => {
  await grantPro(user);
  const { path } = await loadPlannerArea(user);
  const phone = await openPhone({ user, path });
  const { page, t } = phone;
  await expect(phone.getText(t('planner.emptyTitle'))).toBeVisible();
  await waitForMap(page);
  await page.getByRole('radio', { name: t('planner.mode.search') }).click();
  await phone.captureScreen('planner-find-empty');

  await phone.pressButton(new RegExp(`^${t('planner.find.to')}:`));
  await phone.captureScreen('planner-find-search');

  await page.getByLabel(t('planner.find.searchLabel')).fill('blue');
  await phone.pressButton(/Blue Ice/);
  await expect(phone.getButton(t('planner.follow.start'))).toBeVisible();
  await phone.captureScreen('planner-find-route');

  await page.getByRole('checkbox').click();
  await expect(phone.getText(t('planner.noRoute.restricted'))).toBeVisible();
  await phone.captureScreen('planner-find-no-route');
  await phone.pressButton(t('planner.noRoute.dragLifts'));

  await waitForMap(page);
  await phone.toggleSheet();
  await waitForMap(page);
  await phone.getText(t('planner.arrival.prompt')).click();
  await phone.captureScreen('planner-find-arrival');
  await phone.pressButton(t('common.done'));
  await expect(phone.getButton(t('planner.arrival.clear'))).toBeVisible();
  await phone.captureScreen('planner-find-departure');
});
