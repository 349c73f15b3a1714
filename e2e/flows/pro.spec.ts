import type { Page } from '@playwright/test';
import type { Map as MapLibreMap } from 'maplibre-gl';

import { expect, test } from '../support/fixtures';
import { countRenderedFeatures } from '../support/map';
import { grantPro } from '../support/pro';

/** Reloads the pack's tiles in the current view, and counts those that load. */
function countVisiblePackTiles(page: Page) {
  return page.getByTestId('map').evaluate(async ({ map }: HTMLElement & { map: MapLibreMap }) => {
    const sourceId = Object.keys(map.getStyle().sources).find((id) => id.startsWith('filestore:'));
    let tileCount = 0;
    map.on('sourcedata', (event) => {
      if (event.sourceId === sourceId && event.tile) {
        tileCount += 1;
      }
    });
    map.refreshTiles(String(sourceId));
    await map.once('idle');
    return tileCount;
  });
}

test('Download opens the paywall and starts after a purchase @check-07', async ({ phone }) => {
  await phone.pressButton('Download');
  await expect(phone.page.getByRole('heading', { name: 'Firnline Pro' })).toBeVisible();

  await phone.pressButton('Purchase');

  await expect(phone.getButton(/^Downloading/)).toBeVisible();
});

test('a downloaded area draws after a cold start in airplane mode @check-08', async ({
  openPhone,
  user,
}) => {
  await grantPro(user);
  const phone = await openPhone({ user, path: '/profile' });
  await phone.pressButton(/^Offline maps/);
  await phone.pressButton('Download an area');
  await phone.page.getByRole('searchbox').fill('firn');
  await phone.pressButton(/^Mount Firn/);
  await phone.pressButton('Start download');
  await expect(phone.getButton(/^Mount Firn.*MB/)).toBeVisible({ timeout: 90_000 });
  await phone.setDevSettings({ isAirplaneMode: true });

  await phone.restartApp('/offline-maps');
  await phone.pressButton(/^Mount Firn.*MB/);

  await expect(phone.getButton('Downloaded')).toBeVisible();
  await expect.poll(() => countRenderedFeatures(phone.page, 'pistes')).toBeGreaterThan(0);
  expect(await countRenderedFeatures(phone.page, 'lifts')).toBeGreaterThan(0);
  expect(await countVisiblePackTiles(phone.page)).toBeGreaterThan(0);
});
