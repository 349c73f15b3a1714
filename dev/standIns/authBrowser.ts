import type { AuthBrowser } from '@services/authBrowser';

const POPUP_POLL_INTERVAL_MS = 500;

export function createPopupAuthBrowser(): AuthBrowser {
  return {
    redirectUri: `${location.origin}/auth-callback.html`,
    openSignInPage: (url) =>
      new Promise((resolve) => {
        const popup = window.open(url, 'signIn', 'popup,width=420,height=760');
        const channel = new BroadcastChannel('auth-callback');
        const pollTimer = setInterval(() => {
          if (popup === null || popup.closed) {
            // The callback page closes itself, possibly before its message arrives.
            setTimeout(() => closeSession(null), POPUP_POLL_INTERVAL_MS);
          }
        }, POPUP_POLL_INTERVAL_MS);
        channel.onmessage = (event: MessageEvent<string>) => closeSession(event.data);

        function closeSession(redirectUrl: string | null): void {
          clearInterval(pollTimer);
          channel.close();
          popup?.close();
          resolve(redirectUrl);
        }
      }),
  };
}
