import type { Phone } from './phone';

export async function openSignInPage(phone: Phone) {
  const [popup] = await Promise.all([
    phone.page.waitForEvent('popup'),
    phone.pressButton(phone.t('signIn.button')),
  ]);
  return popup;
}

/** Signs in through the server's page, in any language. */
export async function signIn(
  phone: Phone,
  { email, password }: { email: string; password: string },
) {
  const popup = await openSignInPage(phone);
  await popup.locator('input[type="email"]').fill(email);
  await popup.locator('input[type="password"]').fill(password);
  await popup.locator('button[type="submit"]').click();
}
