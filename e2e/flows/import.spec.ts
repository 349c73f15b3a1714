import { unwrapResponse } from '@data/api/client';

import { createSeedClient } from '../../dev/seed/seedClient';
import { expect, test, type TestUser } from '../support/fixtures';
import { seedSingleDay } from '../support/seededDay';
import { chooseFiles } from '../support/trackFiles';
import { API_URL } from '../support/urls';

async function fetchDays({ token }: TestUser) {
  const { records } = await unwrapResponse(createSeedClient(API_URL, token).GET('/days'));
  return records;
}

test('an exported day imports into another account with the same totals', async ({
  createUser,
  openPhone,
  user,
}) => {
  const path = await seedSingleDay(user);
  const [day] = await fetchDays(user);
  const phone = await openPhone({ user, path });
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.pressButton('Share as GPX'),
  ]);
  const otherUser = await createUser();
  const otherPhone = await openPhone({ user: otherUser, path: '/import' });

  await chooseFiles(otherPhone, await download.path());

  await expect
    .poll(() => fetchDays(otherUser))
    .toMatchObject([{ title: day?.title, areaId: day?.areaId, analysis: day?.analysis }]);
});
