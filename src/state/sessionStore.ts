import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Profile } from '@core/profile/types';
import { createAccountContext, type AccountContext } from '@data/accountContext';
import { createApiClient, unwrapResponse } from '@data/api/client';
import { loadServerClock } from '@data/api/serverClock';
import { deleteLocalAccount, resumeAccountDeletion } from '@data/auth/accountDeletion';
import { clearSession, readSessionUserId, storeSession } from '@data/auth/sessionStorage';
import {
  createSignInUrl,
  exchangeAuthorizationCode,
  type AuthorizationResponse,
} from '@data/auth/signInFlow';
import type { Services } from '@services/services';

import { loadAccount, type Account } from './account';
import type { SettingsStore } from './settingsStore';

interface SessionState {
  account: Account | null;
  /** The server answered 401. The account stays loaded, so that a recording can continue. */
  isExpired: boolean;
  /** Resolves without an account when the user closes the sign-in page. */
  signIn(): Promise<void>;
  completeSignIn(response: AuthorizationResponse): Promise<void>;
  /** Works offline. The user's local data stays on the device for their next sign-in. */
  signOut(): Promise<void>;
  /** Rejects with a request error, and changes nothing, when the server does not confirm it. */
  deleteAccount(): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export async function loadSessionStore(
  services: Services,
  settingsStore: SettingsStore,
): Promise<SessionStore> {
  const serverClock = await loadServerClock(services);
  // On Android the redirect arrives twice: from the browser and as a link.
  const signInMutex = new Mutex();
  let activeSession: { context: AccountContext; controller: AbortController } | null = null;

  async function openAccount(userId: string, signInProfile?: Profile): Promise<void> {
    const controller = new AbortController();
    const context = createAccountContext(
      { services, userId, serverClock, signal: controller.signal },
      () => store.setState({ isExpired: true }),
    );
    activeSession = { context, controller };
    try {
      store.setState({ account: await loadAccount(context, settingsStore, signInProfile) });
    } catch (error) {
      closeAccount();
      throw error;
    }
  }

  function closeAccount(): void {
    activeSession?.controller.abort();
    activeSession = null;
    store.setState({ account: null, isExpired: false });
  }

  const store: SessionStore = createStore<SessionState>((_setState, getState) => ({
    account: null,
    isExpired: false,

    async signIn() {
      const signInUrl = await createSignInUrl(services, settingsStore.getState().language);
      const redirectUrl = await services.authBrowser.openSignInPage(signInUrl);
      if (redirectUrl !== null) {
        const { searchParams } = new URL(redirectUrl);
        await getState().completeSignIn({
          code: searchParams.get('code'),
          state: searchParams.get('state'),
        });
      }
    },

    completeSignIn: (response) =>
      signInMutex.runExclusive(async () => {
        const session = await exchangeAuthorizationCode(
          services,
          createApiClient(services, serverClock),
          response,
        );
        if (session) {
          closeAccount();
          await storeSession(services, session.profile.id, session.token);
          await openAccount(session.profile.id, session.profile);
        }
      }),

    async signOut() {
      // Neither a full disk nor an unreadable token may prevent the sign-out.
      await getState().account?.recordingStore.getState().pauseRecording().catch(console.error);
      const token = (await activeSession?.context.getToken().catch(console.error)) ?? null;
      await clearSession(services);
      closeAccount();
      const api = createApiClient(services, serverClock, { getToken: async () => token });
      // Not awaited: the device no longer has the token, and offline the session expires unused.
      unwrapResponse(api.DELETE('/auth/session')).catch(console.warn);
    },

    async deleteAccount() {
      if (activeSession) {
        const { api, userId } = activeSession.context;
        await unwrapResponse(api.DELETE('/me'));
        closeAccount();
        await deleteLocalAccount(services, userId);
      }
    },
  }));

  await resumeAccountDeletion(services);
  const storedUserId = await readSessionUserId(services);
  if (storedUserId !== null) {
    await openAccount(storedUserId);
  }
  return store;
}
