import { openAuthSessionAsync } from 'expo-web-browser';

import type { AuthBrowser } from '@services/authBrowser';

const REDIRECT_URI = 'firnline://auth/callback';

export const systemAuthBrowser: AuthBrowser = {
  redirectUri: REDIRECT_URI,
  async openSignInPage(url) {
    const result = await openAuthSessionAsync(url, REDIRECT_URI, { preferEphemeralSession: true });
    return result.type === 'success' ? result.url : null;
  },
};
