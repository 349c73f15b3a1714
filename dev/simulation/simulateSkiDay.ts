import type { Difficulty, MapFeature } from '@core/area/types';
import { getDistanceM, toLatLon } from '@core/geo/distance';
import type { Coordinate3d } from '@core/geo/types';
import { MS_PER_SECOND, SECONDS_PER_HOUR } from '@core/time/constants';
import type { TrackPoint } from '@core/track/types';

import { addGpsNoise } from '../../test/factories/gpsNoise';
import { createItinerary } from './itinerary';
import { createRandomGenerator } from './random';
import { createSkier } from './skier';

const DEFAULT_DURATION_SEC = 5 * SECONDS_PER_HOUR;
const MIN_DURATION_WITH_LUNCH_SEC = 3.5 * SECONDS_PER_HOUR;
const ACCURACY_M = 5;

export interface SkiDayOptions {
  seed: number;
  startTime: number;
  /** The skier heads for the base after the piste on which this time elapses. */
  durationSec?: number;
  /** 1 gives a max speed of about 60 km/h. */
  speedFactor?: number;
  /** Limits the pistes that the skier chooses, not those that lead to them. */
  maxDifficulty?: Difficulty;
  /** Begins with a descent instead of the queue at the base. */
  startsAtSummit?: boolean;
  /** Has no effect when the lift at the base carries no passengers down. */
  endsWithGondolaDown?: boolean;
}

function convertToTrackPoints(positions: readonly Coordinate3d[], startTime: number): TrackPoint[] {
  return positions.map((position, index) => ({
    t: startTime + index * MS_PER_SECOND,
    lat: position[1],
    lon: position[0],
    altM: position[2],
    accuracyM: ACCURACY_M,
    speedMs: getDistanceM(toLatLon(positions[index - 1] ?? position), toLatLon(position)),
    segmentIndex: 0,
  }));
}

/** Returns a recording at 1 Hz. Throws when `features` offer no lap of a lift and a piste. */
export function simulateSkiDay(
  features: readonly MapFeature[],
  options: SkiDayOptions,
): TrackPoint[] {
  const { durationSec = DEFAULT_DURATION_SEC, speedFactor = 1, maxDifficulty = 'expert' } = options;
  const random = createRandomGenerator(options.seed);
  const itinerary = createItinerary(features, maxDifficulty, random);
  const start = options.startsAtSummit ? itinerary.summit : itinerary.base;
  const skier = createSkier(start, speedFactor, random);

  function skiUntil(elapsedSec: number): void {
    while (skier.positions.length < elapsedSec) {
      skier.followSteps(itinerary.planNextPiste(skier.getPosition()));
    }
  }

  if (durationSec >= MIN_DURATION_WITH_LUNCH_SEC) {
    skiUntil(durationSec / 2);
    const lunch = itinerary.planLunch(skier.getPosition());
    if (lunch) {
      skier.followSteps(lunch.steps);
      skier.eatLunch(lunch.restaurant);
    }
  }
  skiUntil(durationSec);
  skier.followSteps(
    itinerary.planReturn(skier.getPosition(), options.endsWithGondolaDown ?? false),
  );
  return addGpsNoise(convertToTrackPoints(skier.positions, options.startTime), options.seed);
}
