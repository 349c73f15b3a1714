import { randomUUID } from 'node:crypto';

import { unwrapResponse } from '@data/api/client';

import { createSeedClient } from '../../dev/seed/seedClient';
import { fetchResort, uploadDay } from '../../dev/seed/uploadDay';
import { expect, test, type TestUser } from '../support/fixtures';
import { API_URL } from '../support/urls';

async function uploadDays(user: TestUser, startTimesByTitle: Record<string, string>) {
  const api = createSeedClient(API_URL, user.token);
  const resort = await fetchResort(api);
  for (const [seed, [title, startTime]] of Object.entries(startTimesByTitle).entries()) {
    await uploadDay(api, resort, {
      id: randomUUID(),
      title,
      seed,
      startTime: Date.parse(startTime),
      durationSec: 1800,
    });
  }
}

test('a fresh account has an empty logbook and zero totals @check-01', async ({ phone }) => {
  await phone.openTab('logbook');
  await expect(phone.getText('Record your first ski day')).toBeVisible();

  await phone.pressButton(/^Season \d{4}/);

  await expect(phone.getText('No ski days this season yet')).toBeVisible();
  for (const label of ['Days', 'Runs', 'Distance', 'Vertical', 'Time', 'Max speed']) {
    expect(await phone.readStat(label), label).toBe(0);
  }
});

test('a deleted day leaves the season and a second device @check-05', async ({
  openPhone,
  user,
}) => {
  await uploadDays(user, { Powder: '2025-01-15T09:00+01:00', Slush: '2025-03-20T09:00+01:00' });
  const phone = await openPhone({ user, path: '/logbook' });
  const secondPhone = await openPhone({ user, path: '/logbook' });
  await expect(secondPhone.getText('2024/25 · 2 days')).toBeVisible();

  await phone.pressButton(/^Slush/);
  await phone.pressButton('More options');
  await phone.getText('Delete day').click();
  await phone.pressButton('Delete');
  await phone.pressButton(/^Season 2024\/25/);

  await expect(phone.getButton('Season: 2024/25')).toBeVisible();
  expect(await phone.readStat('Days')).toBe(1);
  await expect(secondPhone.getText('2024/25 · 1 day')).toBeVisible();
  await expect(secondPhone.getText('Slush')).toBeHidden();
});

test('the season totals equal those that a friend receives', async ({
  createUser,
  openPhone,
  user,
}) => {
  await uploadDays(user, {
    Powder: '2025-01-15T09:00+01:00',
    'Last of the season': '2025-06-30T23:50+01:00',
    'First of the next season': '2025-07-01T00:50+01:00',
  });
  const friendApi = createSeedClient(API_URL, (await createUser()).token);
  const { code } = await unwrapResponse(
    createSeedClient(API_URL, user.token).POST('/invitations', { body: {} }),
  );
  await unwrapResponse(
    friendApi.POST('/invitations/{code}/accept', { params: { path: { code } } }),
  );
  const { seasons } = await unwrapResponse(
    friendApi.GET('/friends/{friend_id}/stats', {
      params: { path: { friend_id: user.userId } },
    }),
  );

  const phone = await openPhone({ user, path: '/season?season=2024/25' });

  expect(seasons.find(({ season }) => season === '2024/25')).toMatchObject({
    days: await phone.readStat('Days'),
    runs: await phone.readStat('Runs'),
    verticalM: expect.closeTo(await phone.readStat('Vertical'), 0),
    distanceM: expect.closeTo(1000 * (await phone.readStat('Distance')), -2),
    maxSpeedKmh: expect.closeTo(await phone.readStat('Max speed'), 0),
  });
});
