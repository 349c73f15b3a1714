import { useStore } from 'zustand';

import { useAccount } from '@features/common/appContext';
import type { SavedRoute } from '@state/plannedRoutesStore';

export function useSavedRoutes(areaId: string | null): SavedRoute[] {
  const routes = useStore(useAccount().plannedRoutesStore, (state) => state.routes);
  return routes.filter((route) => route.areaId === areaId);
}
