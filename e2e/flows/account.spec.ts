import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';
import { waitForMail, waitForMailLink } from '../support/mailbox';
import type { Phone } from '../support/phone';
import { openSignInPage, signIn } from '../support/signIn';

async function requestMailLink(phone: Phone, linkName: string, email: string) {
  const popup = await openSignInPage(phone);
  await popup.getByRole('link', { name: linkName }).click();
  const submitButton = popup.getByRole('button', { name: 'Send link' });
  await submitButton.waitFor();
  await popup.getByLabel('Email').fill(email);
  await submitButton.click();
  await expect(popup.getByRole('heading', { name: 'Check your inbox' })).toBeVisible();
  await popup.close();
}

async function submitPassword(phone: Phone, url: string, password: string) {
  const page = await phone.page.context().newPage();
  await page.goto(url);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.locator('button[type="submit"]').click();
  await expect(page.getByRole('link', { name: 'Open Firnline' })).toBeVisible();
  await page.close();
}

test('a new user registers, resets the password and deletes the account', async ({ openPhone }) => {
  const email = `skier-${randomUUID()}@example.com`;
  const phone = await openPhone();

  await test.step('register and verify', async () => {
    const password = 'first password';
    await requestMailLink(phone, 'Create account', email);
    const link = await waitForMailLink(email, 'Confirm your email address');
    await submitPassword(phone, link, password);
    await signIn(phone, { email, password });
  });

  await test.step('complete the profile', async () => {
    await phone.page.getByLabel('Display name').fill('Snow Owl');
    await phone.page.getByLabel('Body weight').fill('72,5');
    await phone.pressButton('Continue');
    await expect(phone.page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
  });

  await test.step('sign out', async () => {
    await phone.openTab('profile');
    await expect(phone.getText('Everything is backed up')).toBeVisible();
    await phone.pressButton('Sign out');
    await phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  });

  await test.step('reset the password', async () => {
    const password = 'second password';
    await requestMailLink(phone, 'Forgot your password?', email);
    await submitPassword(phone, await waitForMailLink(email, 'Reset your password'), password);
    await signIn(phone, { email, password });
    await phone.openTab('profile');
    await expect(phone.page.getByLabel('Body weight')).toHaveValue('72.5');
  });

  await test.step('delete the account', async () => {
    await phone.pressButton('Delete account');
    await phone.pressButton('Delete permanently');
    await expect(phone.getButton('Sign in')).toBeVisible();
    expect(await waitForMail(email, 'Your account has been deleted')).toContain('App Store');
  });
});
