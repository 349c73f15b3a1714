import type { LatLon } from '@core/geo/types';
import type { TrackPoint } from '@core/track/types';

import {
  buildDescent,
  buildLiftRide,
  buildStop,
  buildTrack,
  TRACK_ORIGIN,
} from '../../test/factories/tracks';

/** Three noise-free descents of 300 m southward from `origin`, with a lift ride between them. */
export function simulateThreeDescents(
  origin: LatLon & { altM?: number },
  startTime: number,
): TrackPoint[] {
  const descent = buildDescent({ verticalM: 300 });
  const stop = buildStop({ durationSec: 15 });
  const lap = [buildLiftRide({ verticalM: 300 }), stop, descent, stop];
  return buildTrack([stop, descent, stop, ...lap, ...lap], {
    origin: { ...TRACK_ORIGIN, ...origin },
    startT: startTime,
  });
}
