import { useState } from 'react';

import { getDistanceM } from '@core/geo/distance';
import type { LatLon } from '@core/geo/types';

const MIN_DISPLACEMENT_M = 500;

/** The last known position, updated every `MIN_DISPLACEMENT_M`, so queries do not run on each fix. */
export function useThrottledPosition(position: LatLon | null): LatLon | null {
  const [throttledPosition, setThrottledPosition] = useState(position);
  if (
    position &&
    (!throttledPosition || getDistanceM(throttledPosition, position) >= MIN_DISPLACEMENT_M)
  ) {
    setThrottledPosition(position);
  }
  return throttledPosition;
}
