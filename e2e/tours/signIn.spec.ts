import { expect, test } from '../support/fixtures';

test('Sign-in @check-12', async ({ openPhone }) => {
  const phone = await openPhone();
  await expect(phone.getButton(phone.t('signIn.button'))).toBeVisible();
  await phone.captureScreen('sign-in');

  await phone.pressButton(new RegExp(phone.t('common.language')));
  await expect(phone.page.getByRole('dialog')).toBeVisible();
  await phone.captureScreen('sign-in-language');
});

test('Unknown link @check-12', async ({ openPhone, user }) => {
  const phone = await openPhone({ user, path: '/unknown' });
  await expect(phone.getText(phone.t('errors.unknownLink'))).toBeVisible();
  await phone.captureScreen('unknown-link');
});
