import type { Profile } from '@core/profile/types';
import type { AccountContext } from '@data/accountContext';
import { createAreaCatalog, type AreaCatalog } from '@data/areas/areaCatalog';
import { createEventClient, type EventClient } from '@data/events/eventClient';
import { loadSyncEngine } from '@data/sync/syncEngine';
import { createForecastCache, type ForecastCache } from '@data/weather/forecastCache';

import { loadActiveDayStore, type ActiveDayStore } from './activeDayStore';
import { loadBaseMapStore, type BaseMapStore } from './baseMapStore';
import { loadDaysStore, type DaysStore } from './daysStore';
import { loadEntitlementStore, type EntitlementStore } from './entitlementStore';
import { loadOfflinePacksStore, type OfflinePacksStore } from './offlinePacksStore';
import { loadPlannedRoutesStore, type PlannedRoutesStore } from './plannedRoutesStore';
import { loadProfileStore, type ProfileStore } from './profileStore';
import { createSyncStore, type SyncStore } from './syncStore';

/** The stored and synced data of one user. The stores of single features are built on it. */
export interface AccountData {
  activeDayStore: ActiveDayStore;
  areaCatalog: AreaCatalog;
  baseMapStore: BaseMapStore;
  daysStore: DaysStore;
  entitlementStore: EntitlementStore;
  events: EventClient;
  forecastCache: ForecastCache;
  offlinePacksStore: OfflinePacksStore;
  plannedRoutesStore: PlannedRoutesStore;
  profileStore: ProfileStore;
  syncStore: SyncStore;
}

export async function loadAccountData(
  context: AccountContext,
  signInProfile?: Profile,
): Promise<AccountData> {
  const areaCatalog = createAreaCatalog(context);
  const engine = await loadSyncEngine(context, areaCatalog);
  const events = createEventClient(context);
  const entitlementStore = await loadEntitlementStore(context);
  events.subscribeToTopic(
    'entitlement',
    () => void entitlementStore.getState().refreshEntitlement(),
  );

  return {
    areaCatalog,
    entitlementStore,
    events,
    activeDayStore: await loadActiveDayStore(context, engine, areaCatalog),
    baseMapStore: await loadBaseMapStore(context, areaCatalog),
    daysStore: await loadDaysStore(context, engine, areaCatalog),
    forecastCache: createForecastCache(context),
    offlinePacksStore: await loadOfflinePacksStore(
      { ...context, areaCatalog },
      () => entitlementStore.getState().isPro,
    ),
    plannedRoutesStore: await loadPlannedRoutesStore(context, engine),
    profileStore: await loadProfileStore(context, engine, signInProfile),
    // Last, because it starts the first sync and the other stores must be subscribed by then.
    syncStore: createSyncStore(context, engine, events),
  };
}
