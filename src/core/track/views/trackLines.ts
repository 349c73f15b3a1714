import type { Coordinate } from '@core/geo/types';

import type { TrackInterval } from '../types';
import { simplifyLine } from './simplifyLine';
import type { TrackView } from './trackView';

const TOLERANCE_M = 1.5;

export interface TrackLine extends TrackInterval {
  coordinates: Coordinate[];
}

/** Returns a line for each interval with movement. Drift at rest and pauses are not drawn. */
export function getTrackLines(view: TrackView): TrackLine[] {
  return view.intervals.flatMap(({ samples, ...interval }) => {
    const positions = samples
      .filter(({ isMoving }, index) => (index > 0 && isMoving) || samples[index + 1]?.isMoving)
      .map(({ point }) => point);
    return positions.length > 0
      ? { ...interval, coordinates: simplifyLine(positions, TOLERANCE_M) }
      : [];
  });
}
