import { useState } from 'react';

import type { LatLon } from '@core/geo/types';
import { useAction } from '@features/common/useAction';
import { useThrottledPosition } from '@features/common/useThrottledPosition';
import { useCurrentPosition } from '@features/recording/useCurrentPosition';

/** A smaller movement of the skier does not repeat the search. */
const MIN_MOVEMENT_M = 50;

export type MissingStartStatus = 'needsStart' | 'locating' | 'locationDenied';

export interface RouteStart {
  source: 'skier' | 'map';
  position: LatLon | null;
  /** Explains a null `position`. */
  missingStatus: MissingStartStatus;
  skierPosition: LatLon | null;
  selectSkierPosition: () => void;
  /** Null waits for a tap on the map. */
  selectMapPosition: (position: LatLon | null) => void;
}

export function useRouteStart(): RouteStart {
  const { position: skierPosition, requestPosition } = useCurrentPosition();
  const [source, setSource] = useState<RouteStart['source']>('skier');
  const [mapPosition, setMapPosition] = useState<LatLon | null>(null);
  const sampledPosition = useThrottledPosition(skierPosition, MIN_MOVEMENT_M);
  const [missingStatus, setMissingStatus] = useState<MissingStartStatus>('needsStart');

  const locateSkier = useAction(async () => {
    setSource('skier');
    setMissingStatus((await requestPosition()) ? 'locating' : 'locationDenied');
  });

  return {
    source,
    position: source === 'skier' ? sampledPosition : mapPosition,
    missingStatus,
    skierPosition,
    selectSkierPosition: locateSkier.run,
    selectMapPosition(position) {
      setSource('map');
      setMapPosition(position);
      setMissingStatus('needsStart');
    },
  };
}
