import { expect, test } from '../support/fixtures';
import { countRenderedFeatures, waitForMap } from '../support/map';
import type { Phone } from '../support/phone';
import { fetchFeatureCoordinate } from '../support/resort';

async function panEast({ page }: Phone) {
  await page.mouse.move(310, 350);
  await page.mouse.down();
  await page.mouse.move(10, 350, { steps: 4 });
  await page.mouse.up();
  await waitForMap(page);
}

test('pressing a piste highlights it and shows its details', async ({ phone, user }) => {
  await expect(phone.getText('Mount Firn')).toBeVisible();
  await expect.poll(() => countRenderedFeatures(phone.page, 'pistes')).toBeGreaterThan(0);

  await phone.pressMap(await fetchFeatureCoordinate(user, 'Raven'));

  await expect(phone.getText('Raven')).toBeVisible();
  expect(await countRenderedFeatures(phone.page, 'bands')).toBeGreaterThan(0);
});

test('after panning away, the nearest area leads back to its pistes', async ({ phone }) => {
  await expect.poll(() => countRenderedFeatures(phone.page, 'pistes')).toBeGreaterThan(0);
  await panEast(phone);
  await panEast(phone);
  await expect(phone.getText('No ski area here yet')).toBeVisible();

  await phone.pressButton(/Mount Firn/);

  await expect.poll(() => countRenderedFeatures(phone.page, 'pistes')).toBeGreaterThan(0);
});
