import { createContext, use } from 'react';

import type { Services } from '@services/services';
import type { Account } from '@state/account';
import type { AppState } from '@state/appState';

export const AppStateContext = createContext<AppState | null>(null);
export const AccountStateContext = createContext<Account | null>(null);

export function useAppState(): AppState {
  const appState = use(AppStateContext);
  if (appState === null) {
    throw new Error('useAppState must be called below AppStateContext');
  }
  return appState;
}

export function useServices(): Services {
  return useAppState().services;
}

/** The stores of the signed-in user. Available in every route below `app/(account)`. */
export function useAccount(): Account {
  const account = use(AccountStateContext);
  if (account === null) {
    throw new Error('useAccount must be called below AccountStateContext');
  }
  return account;
}
