export interface AuthBrowser {
  redirectUri: string;
  /** Resolves with the URL that the page redirected to, or null when the user closed the page. */
  openSignInPage(url: string): Promise<string | null>;
}
