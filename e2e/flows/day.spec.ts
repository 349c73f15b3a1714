import { expect, test } from '../support/fixtures';
import { countRenderedFeatures, waitForMap } from '../support/map';
import { seedSingleDay } from '../support/seededDay';

test('dragging the altitude chart puts a marker on the map', async ({ openPhone, user }) => {
  const { page } = await openPhone({ user, path: await seedSingleDay(user) });
  const chart = page.getByRole('slider', { name: 'Moment of the day' });
  await expect(chart).toBeVisible();
  expect(await countRenderedFeatures(page, 'position')).toBe(0);

  await chart.dragTo(chart, { sourcePosition: { x: 20, y: 40 }, steps: 10 });

  await expect(chart).toHaveAttribute('aria-valuetext', /km\/h$/);
  expect(await countRenderedFeatures(page, 'position')).toBe(1);
});

test('a dragged trim handle lowers the run count on a second device', async ({
  openPhone,
  user,
}) => {
  const path = await seedSingleDay(user);
  const secondPhone = await openPhone({ user, path });
  const initialRunCount = await secondPhone.readStat('Runs');
  const phone = await openPhone({ user, path: `${path}/trim` });
  const endHandle = phone.page.getByRole('slider', { name: 'End' });
  await expect(endHandle).toBeVisible();
  await waitForMap(phone.page);

  await endHandle.dragTo(phone.page.getByRole('img', { name: 'Altitude over the day' }), {
    steps: 10,
  });
  await phone.pressButton('Save');

  await expect(secondPhone.getText('trimmed time')).toBeVisible();
  expect(await secondPhone.readStat('Runs')).toBeLessThan(initialRunCount);
});
