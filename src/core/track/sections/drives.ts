import { MS_PER_SECOND } from '@core/time/constants';

import type { AreaIndex } from '../matching/areaIndex';
import { type IndexRange, type Part, sliceSamples } from '../sampleRanges';
import { getTimeRange, type Sample } from '../samples';
import type { TimeRange } from '../types';
import { findRoads, isDrive, isOnPisteOrLift } from './vehicle';

const MAX_TRAFFIC_STOP_MS = 180 * MS_PER_SECOND;
/** Keeps a drive from extending over a day on a gentle, unmapped slope. */
const MAX_EXTENSION_MS = 600 * MS_PER_SECOND;

interface Road extends IndexRange, TimeRange {
  samples: Sample[];
  isDrive: boolean;
  isWholeMovement: boolean;
}

function describeRoads(movement: Part, area: AreaIndex): Road[] {
  return findRoads(movement.samples).map((range) => {
    const samples = sliceSamples(movement.samples, range);
    return {
      startIndex: movement.startIndex + range.startIndex,
      endIndex: movement.startIndex + range.endIndex,
      ...getTimeRange(samples),
      samples,
      isDrive: isDrive(samples, area),
      isWholeMovement: samples.length === movement.samples.length,
    };
  });
}

/** A parking lot, a village or a traffic jam shows as a drive only by a faster part close to it. */
function isSlowDrive(road: Road, drives: readonly Road[], area: AreaIndex): boolean {
  const isNearDrive = drives.some(
    ({ startT, endT }) =>
      road.startT >= startT - MAX_EXTENSION_MS && road.endT <= endT + MAX_EXTENSION_MS,
  );
  return isNearDrive && road.isWholeMovement && !isOnPisteOrLift(road.samples, area);
}

/** Finds the drives in a segment's movements, each with its traffic stops and slow parts. */
export function findDrives(movements: readonly Part[], area: AreaIndex): IndexRange[] {
  const roads = movements.flatMap((movement) => describeRoads(movement, area));
  const drives = roads.filter((road) => road.isDrive);
  const trips: Pick<Road, 'startIndex' | 'endIndex' | 'endT' | 'isDrive'>[] = [];
  for (const road of roads) {
    if (!road.isDrive && !isSlowDrive(road, drives, area)) continue;
    const trip = trips.at(-1);
    if (trip && road.startT - trip.endT <= MAX_TRAFFIC_STOP_MS) {
      trip.endIndex = road.endIndex;
      trip.endT = road.endT;
      trip.isDrive ||= road.isDrive;
    } else {
      trips.push({ ...road });
    }
  }
  return trips.filter((trip) => trip.isDrive);
}
