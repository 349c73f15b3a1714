import type { AuthBrowser } from '@services/authBrowser';

export class FakeAuthBrowser implements AuthBrowser {
  redirectUri = 'firnline://auth/callback';
  /** Null simulates a user who closes the page. */
  authorizationCode: string | null = null;
  openedUrls: URL[] = [];

  async openSignInPage(url: string) {
    const pageUrl = new URL(url);
    this.openedUrls.push(pageUrl);
    const state = pageUrl.searchParams.get('state');
    return (
      this.authorizationCode && `${this.redirectUri}?code=${this.authorizationCode}&state=${state}`
    );
  }
}
