import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NamedRoute } from '@core/plannedRoute/types';
import type { AccountContext } from '@data/accountContext';
import { createUserEntry } from '@data/keyValueEntry';

import type { AccountData } from './accountData';

/** A saved route is stored by id, so that its edits and its deletion apply. */
type StoredSelection = { savedRouteId: string } | { route: NamedRoute | null };

interface FollowedRouteState {
  /** The route that the map shows while recording. */
  route: NamedRoute | null;
  setFollowedRoute(route: NamedRoute | null): Promise<void>;
}

export type FollowedRouteStore = StoreApi<FollowedRouteState>;

export async function loadFollowedRouteStore(
  context: AccountContext,
  { plannedRoutesStore }: AccountData,
): Promise<FollowedRouteStore> {
  const selectionEntry = createUserEntry<StoredSelection>(context, 'followedRoute');
  let selection = (await selectionEntry.readValue()) ?? { route: null };

  function resolveRoute(stored: StoredSelection): NamedRoute | null {
    if ('route' in stored) {
      return stored.route;
    }
    return (
      plannedRoutesStore.getState().routes.find(({ id }) => id === stored.savedRouteId) ?? null
    );
  }

  const store = createStore<FollowedRouteState>((setState) => ({
    route: resolveRoute(selection),
    async setFollowedRoute(route) {
      selection = route?.id ? { savedRouteId: route.id } : { route };
      setState({ route: resolveRoute(selection) });
      await selectionEntry.writeValue(selection);
    },
  }));

  plannedRoutesStore.subscribe(() => store.setState({ route: resolveRoute(selection) }));
  return store;
}
