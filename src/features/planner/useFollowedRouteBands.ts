import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@features/common/appContext';
import type { MapLine } from '@features/skiMap/overlayData';

import { createRouteBands } from './route/routeBands';

export function useFollowedRouteBands(): readonly MapLine[] | undefined {
  const steps = useStore(useAccount().followedRouteStore, ({ route }) => route?.steps);
  return useMemo(() => steps && createRouteBands(steps), [steps]);
}
