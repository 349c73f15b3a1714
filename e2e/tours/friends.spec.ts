import { formatInvitationCode } from '@core/friends/invitationCode';

import { seedSeasons } from '../../dev/seed/seedSeasons';
import { expect, test } from '../support/fixtures';
import { createFriendship, createInvitation, enterCode } from '../support/friends';
import type { Phone } from '../support/phone';
import { API_URL } from '../support/urls';

const LONGEST_NAME = 'Mellow Marmot of the Moraine 2';

async function captureDialog(phone: Phone, name: string) {
  // A trial click waits until the dialog has finished sliding in.
  await phone.page.getByRole('dialog').click({ trial: true });
  await phone.captureScreen(name);
}

test('Friends and Compare @check-12', async ({ createUser, openPhone, user }) => {
  const friends = [await createUser('Powder Fox'), await createUser('Ibex')];
  for (const [index, { token }] of [user, ...friends].entries()) {
    await seedSeasons(API_URL, token, {
      seed: index + 1,
      currentSeasonDayCount: [3, 4, 1][index],
      previousSeasonDayCount: 0,
    });
  }
  for (const friend of [...friends, await createUser(LONGEST_NAME)]) {
    await createFriendship(user, friend);
  }
  await createInvitation(user, 'carving.chamois@example.com');
  const code = await createInvitation(user);
  const phone = await openPhone({ user, path: '/friends' });
  await expect(phone.getText(LONGEST_NAME)).toBeVisible();
  // The user's own row has this text too until the first sync ends.
  await expect(phone.page.getByText(phone.t('friends.noDays'))).toHaveCount(1);
  await phone.captureScreen('friends');

  await phone.pressButton(
    phone.t('friends.invitation.revokeCode', { code: formatInvitationCode(code) }),
  );
  await captureDialog(phone, 'friends-revoke');
  await phone.pressButton(phone.t('friends.invitation.keep'));

  await phone.pressButton(/Powder Fox/);
  await expect(phone.page.getByTestId('latest-day-comparison')).toBeVisible();
  await phone.captureScreen('compare');

  await phone.pressButton(phone.t('common.more'));
  await phone.pressButton(phone.t('compare.remove'));
  await captureDialog(phone, 'compare-remove');
  await phone.pressButton(phone.t('common.cancel'));
  await phone.pressButton(phone.t('common.back'));

  await phone.setDevSettings({ isAirplaneMode: true });
  await phone.page.getByRole('radio', { name: phone.t('stats.distance') }).click();
  await phone.captureScreen('friends-offline');

  await phone.pressButton(/Ibex/);
  await expect(phone.getText(phone.t('compare.latestDayFailed'))).toBeVisible();
  await phone.captureScreen('compare-offline');
});

test('Invitations @check-12', async ({ createUser, openPhone, user }) => {
  const phone = await openPhone({ user, path: '/friends' });
  await expect(phone.getText(phone.t('friends.empty'))).toBeVisible();
  await phone.captureScreen('friends-empty');

  await phone.pressButton(phone.t('friends.invite'));
  await captureDialog(phone, 'friends-invite');

  await phone.pressButton(phone.t('friends.invitation.byEmail'));
  await captureDialog(phone, 'friends-invite-email');
  await phone.pressButton(phone.t('common.cancel'));

  await phone.pressButton(phone.t('friends.enterCode'));
  await enterCode(phone, 'K7QM 4XTD');
  await expect(phone.getText(phone.t('friends.refusal.unknown'))).toBeVisible();
  await captureDialog(phone, 'friends-enter-code');

  await phone.restartApp(`/compare/${(await createUser('Ibex')).userId}`);
  await expect(phone.getText(phone.t('compare.notFriends'))).toBeVisible();
  await phone.captureScreen('compare-not-friends');

  await phone.restartApp(`/invite/${await createInvitation(user)}`);
  await captureDialog(phone, 'friends-link');

  await phone.pressButton(phone.t('friends.link.accept'));
  await expect(phone.getText(phone.t('friends.refusal.self'))).toBeVisible();
  await captureDialog(phone, 'friends-link-refused');
});
