import type { Coordinate } from '@core/geo/types';

import { getSpacedPositions } from '../sampleRanges';
import type { Sample } from '../samples';
import type { TrackInterval } from '../types';
import { simplifyLine } from './simplifyLine';
import type { TrackView } from './trackView';

const SPACING_M = 10;
const LIFT_SPACING_M = 80;
const TOLERANCE_M = 2;

export interface TrackLine extends TrackInterval {
  coordinates: Coordinate[];
}

function omitStillSamples(samples: readonly Sample[]): Sample[] {
  return samples.filter(
    ({ isMoving }, index) => (index > 0 && isMoving) || samples[index + 1]?.isMoving,
  );
}

/** Returns a line for each interval with movement. Drift at rest and pauses are not drawn. */
export function getTrackLines(view: TrackView): TrackLine[] {
  return view.intervals.flatMap(({ samples, ...interval }) => {
    const movingSamples = interval.kind === 'stationary' ? omitStillSamples(samples) : samples;
    if (!movingSamples.some(({ isMoving }, index) => index > 0 && isMoving)) return [];
    const spacingM = interval.kind === 'lift' ? LIFT_SPACING_M : SPACING_M;
    const coordinates = simplifyLine(getSpacedPositions(movingSamples, spacingM), TOLERANCE_M);
    return { ...interval, coordinates };
  });
}
