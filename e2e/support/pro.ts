import type { TestUser } from './fixtures';
import { API_URL } from './urls';

/** Submits a purchase token that the dev server's verifier accepts. */
export async function grantPro({ token, userId }: TestUser) {
  const response = await fetch(`${API_URL}/me/purchases`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ store: 'apple', purchaseToken: `firnline_pro_yearly:${userId}` }),
  });
  if (!response.ok) {
    throw new Error(`POST /me/purchases for userId=${userId} gave status=${response.status}`);
  }
}
