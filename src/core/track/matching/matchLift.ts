import { groups, least, mean } from 'd3-array';

import { getSpacedPositions } from '../sampleRanges';
import { type Sample } from '../samples';
import type { LiftLabel } from '../types';
import { type LineIndex, MATCH_RADIUS_M } from './lineIndex';

const PROBE_SPACING_M = 50;
const MIN_MATCHED_SHARE = 0.5;

/** Returns the nearest lift that most of `samples` follow, or null if there is none. */
export function matchLift(samples: readonly Sample[], lifts: LineIndex): LiftLabel | null {
  if (lifts.isEmpty) return null;
  const probes = getSpacedPositions(samples, PROBE_SPACING_M);
  const nearbyLines = probes.flatMap((probe) => lifts.findNearbyLines(probe, MATCH_RADIUS_M));
  const candidates = groups(nearbyLines, ({ line }) => line).filter(
    ([, matches]) => matches.length > MIN_MATCHED_SHARE * probes.length,
  );
  const [lift] =
    least(candidates, ([, matches]) => mean(matches, ({ distanceM }) => distanceM)) ?? [];
  return lift ? { name: lift.properties.name, liftType: lift.properties.liftType } : null;
}
