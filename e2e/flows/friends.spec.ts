import { unwrapResponse } from '@data/api/client';
import { buildDay, buildDayAnalysis } from '@test/factories/days';

import { createSeedClient } from '../../dev/seed/seedClient';
import { expect, test, type TestUser } from '../support/fixtures';
import { createFriendship, createInvitation, enterCode } from '../support/friends';
import { signIn } from '../support/signIn';
import { API_URL } from '../support/urls';

async function uploadDay(user: TestUser, localDate: string, verticalM: number) {
  const { id, ...body } = buildDay({
    startedAt: Date.parse(localDate),
    analysis: buildDayAnalysis({ verticalM }),
  });
  const api = createSeedClient(API_URL, user.token);
  await unwrapResponse(api.PUT('/days/{day_id}', { params: { path: { day_id: id } }, body }));
}

test('an invitation code makes two users friends, once @check-09', async ({
  createUser,
  openPhone,
}) => {
  const sender = await createUser('Powder Fox');
  await uploadDay(sender, '2025-02-01', 4950);
  const senderPhone = await openPhone({ user: sender, path: '/friends' });
  const recipientPhone = await openPhone({ user: await createUser('Snow Owl'), path: '/friends' });

  await senderPhone.pressButton('Invite');
  await senderPhone.pressButton('Share a link');
  const code = await senderPhone.getText(/^[2-9A-Z]{4} [2-9A-Z]{4}$/).innerText();
  expect((await senderPhone.getDevSettings()).events).toEqual([
    { type: 'sharedText', detail: expect.stringContaining(code) },
  ]);

  await recipientPhone.pressButton('Enter code');
  await enterCode(recipientPhone, code.toLowerCase());
  await expect(recipientPhone.getButton(/Powder Fox/)).toBeVisible();
  await expect(senderPhone.getButton(/Snow Owl/)).toBeVisible();
  await expect(senderPhone.getText(code)).toBeHidden();

  await recipientPhone.pressButton(/Powder Fox/);
  await expect(recipientPhone.page.getByTestId('season-comparison')).toContainText('4,950 m');

  await recipientPhone.pressButton('Back');
  await recipientPhone.pressButton('Enter code');
  await enterCode(recipientPhone, code);
  await expect(recipientPhone.getText('This invitation has already been used.')).toBeVisible();
});

test('a new day of a friend appears without a refresh', async ({ createUser, openPhone, user }) => {
  const friend = await createUser('Powder Fox');
  await createFriendship(user, friend);
  await uploadDay(friend, '2025-02-01', 1000);
  const phone = await openPhone({ user, path: '/friends' });
  await phone.pressButton(/Powder Fox/);
  await expect(phone.page.getByTestId('latest-day-comparison')).toContainText('1,000 m');

  await uploadDay(friend, '2025-02-02', 3800);

  await expect(phone.page.getByTestId('latest-day-comparison')).toContainText('3,800 m');
  await phone.pressButton('Back');
  await expect(phone.getButton(/Powder Fox/)).toContainText('4,800 m');
});

test('a link is kept through a restart, sign-in and profile setup', async ({
  createUser,
  openPhone,
}) => {
  const code = await createInvitation(await createUser('Powder Fox'));
  const phone = await openPhone({ path: `/invite/${code}` });
  await expect(phone.getButton('Sign in')).toBeVisible();

  await phone.restartApp();
  await signIn(phone, await createUser(null));
  await phone.page.getByRole('textbox', { name: 'Display name' }).fill('Snow Owl');
  await phone.pressButton('Continue');
  await phone.pressButton('Accept');

  await expect(phone.getButton(/Powder Fox/)).toBeVisible();
});
