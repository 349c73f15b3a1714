import { expect, test } from '../support/fixtures';
import { signIn } from '../support/signIn';
import { API_URL } from '../support/urls';

test('signing in on the server page leads to the map', async ({ openPhone, user }) => {
  const phone = await openPhone();

  await signIn(phone, user);

  await expect(phone.page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('a revoked session leads to Sign-in', async ({ phone, user, request }) => {
  await request.delete(`${API_URL}/auth/session`, {
    headers: { Authorization: `Bearer ${user.token}` },
  });

  await phone.restartApp();

  await expect(phone.getButton('Sign in')).toBeVisible();
});
