import { expect, test } from '../support/fixtures';
import { countRenderedFeatures } from '../support/map';
import type { Phone } from '../support/phone';
import { grantPro } from '../support/pro';
import { refuseRequests } from '../support/refuseRequests';
import { fetchFeatureCoordinate } from '../support/resort';

const FEATURE_NAMES = { piste: 'Golden Larch', lift: 'Saddle Express', hut: 'Larch Lodge' };

async function waitForPistes({ page }: Phone) {
  await expect.poll(() => countRenderedFeatures(page, 'pistes')).toBeGreaterThan(0);
}

test('Map, features and layers @check-12', async ({ phone, user }) => {
  const { page, t } = phone;
  await waitForPistes(phone);
  await phone.captureScreen('map');

  for (const [kind, name] of Object.entries(FEATURE_NAMES)) {
    const [lon, lat] = await fetchFeatureCoordinate(user, name);
    // Zooms in beside the feature, because a small screen's overview is too dense to press.
    await phone.setDevSettings({ position: { lat, lon: lon + 0.002 } });
    await phone.pressButton(t('map.locate'));
    await phone.pressMap([lon, lat]);
    await expect(phone.getText(name)).toBeVisible();
    await phone.captureScreen(`map-${kind}`);
    await phone.pressButton(t('common.close'));
  }

  await phone.pressButton(t('map.layers.title'));
  await phone.captureScreen('map-layers');

  await grantPro(user);
  await expect(phone.getText(new RegExp(`^${t('common.pro')}$`))).toBeHidden();
  await page.getByRole('radio', { name: t('map.layers.satellite') }).click();
  await phone.captureScreen('map-satellite');
});

test('Area search and emergency sheet @check-12', async ({ phone }) => {
  const { page, t } = phone;
  await waitForPistes(phone);
  await phone.pressButton(t('areaSearch.label'));
  await expect(phone.getText(t('areaSearch.here'))).toBeVisible();
  await phone.captureScreen('search');

  await page.getByRole('searchbox').fill('qqq');
  await expect(phone.getText(t('areaSearch.noResultsTitle'))).toBeVisible();
  await phone.captureScreen('search-no-results');

  await phone.setDevSettings({ isAirplaneMode: true });
  await page.getByRole('searchbox').fill('firn');
  await expect(phone.getText(t('areaSearch.cachedOnly'))).toBeVisible();
  await phone.captureScreen('search-offline');

  await phone.pressButton(/Mount Firn/);
  await phone.pressButton(t('emergency.title'));
  await expect(phone.getText(t('emergency.nearestLine'))).toBeVisible();
  await phone.captureScreen('emergency');
});

test('Map without a position or an area @check-12', async ({ openPhone, user }) => {
  const phone = await openPhone({ user, devSettings: { foregroundPermission: 'denied' } });
  const { t } = phone;
  await expect(phone.getText(t('map.suggestion'))).toBeVisible();
  await waitForPistes(phone);
  await phone.captureScreen('map-first-launch');

  await phone.pressButton(t('map.locate'));
  await expect(phone.getText(t('map.locationOffTitle'))).toBeVisible();
  await phone.captureScreen('map-location-off');
  await phone.pressButton(t('common.cancel'));

  await phone.pressButton(t('emergency.title'));
  await expect(phone.getText(t('emergency.noPosition'))).toBeVisible();
  await phone.captureScreen('emergency-no-position');

  await phone.setDevSettings({
    foregroundPermission: 'granted',
    position: { lat: 45.5, lon: 15.2 },
  });
  await phone.restartApp();
  await expect(phone.getText(t('map.noAreaTitle'))).toBeVisible();
  await phone.captureScreen('map-no-area');
});

test('Map that cannot be loaded @check-12', async ({ openPhone, user }) => {
  const phone = await openPhone({ user, devSettings: { isAirplaneMode: true } });
  const { page, t } = phone;
  await expect(phone.getText(t('map.noCachedAreaTitle'))).toBeVisible();
  await phone.captureScreen('map-no-cached-area');

  await page.route('**/features*', (route) => route.abort());
  await phone.setDevSettings({ isAirplaneMode: false });
  await expect(phone.getText(t('map.featuresOffline'))).toBeVisible();
  await phone.captureScreen('map-features-offline');

  await refuseRequests(page, '/areas/*/features*', 500, 'internal_server_error');
  await phone.pressButton(t('common.retry'));
  await expect(phone.getText(t('errors.server'))).toBeVisible();
  await phone.captureScreen('map-features-error');
});
