import { MS_PER_HOUR } from '@core/time/constants';

import { expect, test } from '../support/fixtures';

test('the forecast shows 7 days, and its age when offline @check-10', async ({
  openPhone,
  user,
}) => {
  const phone = await openPhone({ user, path: '/search' });
  await phone.page.locator('input').fill('Mount Firn');
  await phone.pressButton(/Mount Firn/);

  await phone.pressButton(/^Weather: .*°/);

  await expect(phone.page.getByRole('listitem')).toHaveCount(7);
  await expect(phone.getText('Lift status is not shown')).toBeVisible();

  await phone.setDevSettings({ isAirplaneMode: true, clockOffsetMs: 2 * MS_PER_HOUR });
  await phone.restartApp();
  await phone.pressButton(/^Weather: .*°/);

  // The age includes up to an hour in the server's cache.
  await expect(phone.getText(/Saved forecast, updated [23] h ago/)).toBeVisible();
  await expect(phone.page.getByRole('listitem')).toHaveCount(7);
});
