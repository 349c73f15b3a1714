import { useState } from 'react';

import { getDistanceM } from '@core/geo/distance';
import type { LatLon } from '@core/geo/types';

const DEFAULT_MIN_DISPLACEMENT_M = 500;

/** The last known position, updated every `minDisplacementM`, so queries do not run on each fix. */
export function useThrottledPosition(
  position: LatLon | null,
  minDisplacementM = DEFAULT_MIN_DISPLACEMENT_M,
): LatLon | null {
  const [throttledPosition, setThrottledPosition] = useState(position);
  if (
    position &&
    (!throttledPosition || getDistanceM(throttledPosition, position) >= minDisplacementM)
  ) {
    setThrottledPosition(position);
  }
  return throttledPosition;
}
