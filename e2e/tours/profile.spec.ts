import { expect, test } from '../support/fixtures';
import { grantPro } from '../support/pro';

test('Profile setup @check-12', async ({ createUser, openPhone }) => {
  const phone = await openPhone({ user: await createUser(null) });
  const { page, t } = phone;
  await expect(phone.getText(t('profile.setup.heading'))).toBeVisible();
  await phone.captureScreen('profile-setup');

  await page.getByLabel(t('profile.weight')).fill('7');
  await phone.pressButton(t('profile.setup.continue'));
  await expect(page.getByRole('alert')).toHaveCount(2);
  await phone.captureScreen('profile-setup-errors');
});

test('Profile @check-12', async ({ openPhone, user }) => {
  await grantPro(user);
  const phone = await openPhone({
    user,
    path: '/profile',
    devSettings: { healthPermission: 'denied' },
  });
  const { page, t } = phone;
  await expect(phone.getText(t('paywall.subscription.manage'))).toBeVisible();
  await phone.captureScreen('profile');

  await phone.getText(t('profile.health.title')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await phone.getText(t('profile.backup.complete')).scrollIntoViewIfNeeded();
  await phone.captureScreen('profile-health-denied');

  await phone.pressButton(t('profile.deleteAccount.button'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await phone.captureScreen('profile-delete-account');
  await phone.pressButton(t('common.cancel'));

  await phone.setDevSettings({ isAirplaneMode: true });
  await page.getByRole('radio', { name: t('profile.imperial') }).click();
  await expect(phone.getButton(t('profile.backup.start'))).toBeVisible();
  await phone.getButton(t('profile.deleteAccount.button')).scrollIntoViewIfNeeded();
  await phone.captureScreen('profile-unsynced');

  await phone.pressButton(t('profile.signOut.button'));
  await expect(phone.getText(t('profile.signOut.unsynced'))).toBeVisible();
  await phone.captureScreen('profile-sign-out');
});

test('About @check-12', async ({ openPhone, user }) => {
  const phone = await openPhone({ user, path: '/profile' });
  const { t } = phone;
  await phone.pressButton(t('about.title'));
  await expect(phone.getText('Open-Meteo.com')).toBeVisible();
  await phone.captureScreen('about');

  await phone.pressButton(t('about.privacy.title'));
  await expect(phone.getText(t('about.privacy.storage.text'))).toBeVisible();
  await phone.captureScreen('about-privacy');

  await phone.pressButton(t('common.back'));
  await phone.pressButton(t('about.terms.title'));
  await expect(phone.getText(t('about.terms.safety.text'))).toBeVisible();
  await phone.captureScreen('about-terms');
});
