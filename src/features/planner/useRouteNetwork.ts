import { useEffect, useState } from 'react';

import type { MapFeature } from '@core/area/types';
import { buildRouteNetwork, type RouteNetwork } from '@core/plannedRoute/network';

/** The build blocks the JavaScript thread, so the sheet and the camera are laid out first. */
export const NETWORK_BUILD_DELAY_MS = 200;

/** Null until the network is built, and whenever `isEnabled` is false. */
export function useRouteNetwork(
  features: readonly MapFeature[],
  isEnabled: boolean,
): RouteNetwork | null {
  const [network, setNetwork] = useState<RouteNetwork | null>(null);
  useEffect(() => {
    if (isEnabled) {
      const timer = setTimeout(
        () => setNetwork(buildRouteNetwork(features)),
        NETWORK_BUILD_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [features, isEnabled]);
  return isEnabled ? network : null;
}
