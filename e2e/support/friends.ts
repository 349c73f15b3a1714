import { unwrapResponse } from '@data/api/client';

import { createSeedClient } from '../../dev/seed/seedClient';
import type { TestUser } from './fixtures';
import type { Phone } from './phone';
import { API_URL } from './urls';

/** Resolves with the code. */
export async function createInvitation(sender: TestUser, email?: string) {
  const api = createSeedClient(API_URL, sender.token);
  return (await unwrapResponse(api.POST('/invitations', { body: { email } }))).code;
}

export async function createFriendship(user: TestUser, friend: TestUser) {
  const params = { path: { code: await createInvitation(friend) } };
  const api = createSeedClient(API_URL, user.token);
  await unwrapResponse(api.POST('/invitations/{code}/accept', { params }));
}

/** Fills in and submits the open Enter code dialog. */
export async function enterCode(phone: Phone, text: string) {
  await phone.page.getByRole('textbox', { name: phone.t('friends.code.label') }).fill(text);
  await phone.pressButton(phone.t('friends.code.submit'));
}
