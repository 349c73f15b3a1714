import { base64urlnopad } from '@scure/base';

import type { Language, Profile } from '@core/profile/types';
import { createDeviceEntry } from '@data/keyValueEntry';
import type { Services } from '@services/services';

import { unwrapResponse, type ApiClient } from '../api/client';

const CLIENT_ID = 'firnline-app';
const STORAGE_KEY = 'pendingSignIn';

/** The query parameters of the redirect from the sign-in page. */
export interface AuthorizationResponse {
  code: string | null;
  state: string | null;
}

interface PendingSignIn {
  state: string;
  codeVerifier: string;
}

/** Starts an OAuth 2 authorization code flow with PKCE and returns the URL of the sign-in page. */
export async function createSignInUrl(
  { apiUrl, authBrowser, crypto, keyValueStore }: Services,
  language: Language,
): Promise<string> {
  const pendingSignIn: PendingSignIn = {
    state: crypto.createUuid(),
    codeVerifier: base64urlnopad.encode(crypto.getRandomBytes(32)),
  };
  // Persisted, because the system can kill the app while the browser is in front.
  await createDeviceEntry<PendingSignIn>(keyValueStore, STORAGE_KEY).writeValue(pendingSignIn);
  const parameters = new URLSearchParams({
    response_type: 'code',
    client_id: CLIENT_ID,
    redirect_uri: authBrowser.redirectUri,
    state: pendingSignIn.state,
    code_challenge: base64urlnopad.encode(await crypto.computeSha256(pendingSignIn.codeVerifier)),
    code_challenge_method: 'S256',
    ui_locales: language,
  });
  return `${apiUrl}/auth/authorize?${parameters}`;
}

/** Returns null when the response does not belong to the pending sign-in. */
export async function exchangeAuthorizationCode(
  { authBrowser, keyValueStore }: Services,
  api: ApiClient,
  { code, state }: AuthorizationResponse,
): Promise<{ token: string; profile: Profile } | null> {
  const signInEntry = createDeviceEntry<PendingSignIn>(keyValueStore, STORAGE_KEY);
  const pendingSignIn = await signInEntry.readValue();
  if (code === null || pendingSignIn?.state !== state) {
    return null;
  }
  const body = {
    code,
    codeVerifier: pendingSignIn.codeVerifier,
    redirectUri: authBrowser.redirectUri,
  };
  const session = await unwrapResponse(api.POST('/auth/session', { body }));
  await signInEntry.deleteValue();
  return session;
}
