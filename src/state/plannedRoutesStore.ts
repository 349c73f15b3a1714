import { sort } from 'd3-array';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BackupStatus } from '@core/day/types';
import type { RouteOptions } from '@core/plannedRoute/search';
import { isRouteTooLarge, MAX_ROUTE_CONTENT_BYTES } from '@core/plannedRoute/sizeLimit';
import type { PlannedRoute } from '@core/plannedRoute/types';
import type { AccountContext } from '@data/accountContext';
import { createUserEntry } from '@data/keyValueEntry';
import {
  listPlannedRoutes,
  readPlannedRoute,
  savePlannedRoute,
} from '@data/plannedRoutes/plannedRouteRepository';
import { deleteRecord, getNextUpdatedAt } from '@data/sync/collectionRows';
import type { SyncEngine } from '@data/sync/syncEngine';
import { getUserScope, runUserTransaction } from '@data/sync/userScope';

const DEFAULT_ROUTE_OPTIONS: RouteOptions = {
  maxDifficulty: 'intermediate',
  avoidDragLifts: false,
};

export interface SavedRoute extends PlannedRoute {
  backup: BackupStatus;
}

interface PlannedRoutesState {
  /** Most recently changed first. */
  routes: SavedRoute[];
  /** The skier's limits for a search. They are stored on this device only. */
  routeOptions: RouteOptions;
  updateRouteOptions(changes: Partial<RouteOptions>): Promise<void>;
  /** Replaces the route with `id` if it still exists, else adds one. Resolves with its id. */
  saveRoute(route: Omit<PlannedRoute, 'id' | 'updatedAt'> & { id?: string }): Promise<string>;
  renameRoute(id: string, name: string): Promise<void>;
  deleteRoute(id: string): Promise<void>;
}

export type PlannedRoutesStore = StoreApi<PlannedRoutesState>;

export async function loadPlannedRoutesStore(
  context: AccountContext,
  engine: SyncEngine,
): Promise<PlannedRoutesStore> {
  const { serverClock, services } = context;
  const optionsEntry = createUserEntry<RouteOptions>(context, 'routeOptions');
  const storedOptions = await optionsEntry.readValue();

  const store = createStore<PlannedRoutesState>((setState, getState) => ({
    routes: [],
    routeOptions: storedOptions ?? DEFAULT_ROUTE_OPTIONS,

    async updateRouteOptions(changes) {
      const routeOptions = { ...getState().routeOptions, ...changes };
      setState({ routeOptions });
      await optionsEntry.writeValue(routeOptions);
    },

    async saveRoute(route) {
      if (isRouteTooLarge(route.steps)) {
        throw new RangeError(
          `route.steps exceeds MAX_ROUTE_CONTENT_BYTES=${MAX_ROUTE_CONTENT_BYTES}`,
        );
      }
      const savedId = await runUserTransaction(context, async (scope) => {
        const storedRoute = route.id ? await readPlannedRoute(scope, route.id) : null;
        const id = storedRoute?.id ?? services.crypto.createUuid();
        const updatedAt = getNextUpdatedAt(serverClock, storedRoute?.updatedAt ?? 0);
        await savePlannedRoute(scope, { ...route, id, updatedAt });
        return id;
      });
      await engine.enqueueUpload('plannedRoutes', savedId);
      return savedId;
    },

    async renameRoute(id, name) {
      await runUserTransaction(context, async (scope) => {
        const route = await readPlannedRoute(scope, id);
        if (route) {
          const updatedAt = getNextUpdatedAt(serverClock, route.updatedAt);
          await savePlannedRoute(scope, { ...route, name, updatedAt });
        }
      });
      await engine.enqueueUpload('plannedRoutes', id);
    },

    async deleteRoute(id) {
      await runUserTransaction(context, (scope) => deleteRecord(scope, 'plannedRoutes', id));
      await engine.enqueueUpload('plannedRoutes', id);
    },
  }));

  /** Without `ids`, loads every route. */
  async function reloadRoutes(ids?: string[]): Promise<void> {
    const loadedRoutes = (await listPlannedRoutes(getUserScope(context), ids)).map((route) => ({
      ...route,
      backup: engine.getBackupStatus('plannedRoutes', route.id),
    }));
    const keptRoutes = store.getState().routes.filter(({ id }) => ids && !ids.includes(id));
    store.setState({ routes: sort([...keptRoutes, ...loadedRoutes], (route) => -route.updatedAt) });
  }

  engine.subscribeToRecords('plannedRoutes', reloadRoutes);
  await reloadRoutes();
  return store;
}
