import { expect, test } from '../support/fixtures';
import { countRenderedFeatures } from '../support/map';
import { loadPlannerArea, saveRoute } from '../support/planner';
import { grantPro } from '../support/pro';

test.beforeEach(({ user }) => grantPro(user));

test('a tapped route is saved and opens on another device', async ({ openPhone, user }) => {
  const { path, pressFeature } = await loadPlannerArea(user);
  const phone = await openPhone({ user, path });
  await expect(phone.getText('Tap your first lift or piste')).toBeVisible();

  await pressFeature(phone, 'Sunrise Chair');
  await pressFeature(phone, 'Sunrise');
  await saveRoute(phone, 'Morning lap');
  const otherPhone = await openPhone({ user, path });
  await otherPhone.getText('Morning lap').click();

  await expect(otherPhone.page.getByTestId('step-name')).toHaveText(['Sunrise Chair', 'Sunrise']);
  expect(await countRenderedFeatures(otherPhone.page, 'bands')).toBeGreaterThan(0);
});

test('finds a way from the current position in airplane mode after a cold start', async ({
  openPhone,
  user,
}) => {
  const { path, getFeature } = await loadPlannerArea(user);
  const phone = await openPhone({ user, path });
  await expect(phone.getText('Tap your first lift or piste')).toBeVisible();
  await phone.setDevSettings({ isAirplaneMode: true });

  await phone.restartApp(`${path}?destinationId=${getFeature('Summit Refuge').properties.id}`);

  await expect(phone.page.getByTestId('step-name')).toHaveText([
    'Snowdrop',
    'Saddle Express',
    'Summit Cable Car',
  ]);
});
