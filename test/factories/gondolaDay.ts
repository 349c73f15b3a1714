import { roundTrackPoint } from '@core/trackFile/trackCodec';

import { INITIAL_TIME } from '../fakes/fakeClock';
import { buildLift } from './mapFeatures';
import { buildDescent, buildStop, buildTrack, type TrackLeg } from './tracks';
import { buildLegCoordinates } from './legCoordinates';

const RIDE_DOWN = buildDescent({ verticalM: 500, distanceM: 2000, durationSec: 400 });

/** Without this feature, the analysis counts the ride of `buildGondolaDayPoints` as a run. */
export const GONDOLA = buildLift({
  liftType: 'gondola',
  coordinates: buildLegCoordinates(RIDE_DOWN).reverse(),
});

/** A ride down `GONDOLA`, followed by `laterLegs`. */
export function buildGondolaDayPoints(laterLegs: readonly TrackLeg[] = []) {
  const legs = [buildStop(), RIDE_DOWN, buildStop(), ...laterLegs];
  return buildTrack(legs, { startT: INITIAL_TIME }).map(roundTrackPoint);
}
