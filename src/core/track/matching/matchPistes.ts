import { getPisteKey } from '@core/area/features';
import type { LatLon } from '@core/geo/types';

import { getSpacedPositions } from '../sampleRanges';
import { type Sample } from '../samples';
import type { PisteLabel } from '../types';
import { type LineIndex, MATCH_RADIUS_M } from './lineIndex';

const PROBE_SPACING_M = 30;
/** A piste that is only crossed gets fewer consecutive probes. */
const MIN_PROBE_COUNT = 3;
const MIN_MATCHED_SHARE = 0.5;
/** A probe is ambiguous unless one piste is nearer than every other by this margin. */
const MIN_MARGIN_M = 3;

function findNearestPiste(probe: LatLon, pistes: LineIndex): PisteLabel | null {
  const [nearest, ...others] = pistes
    .findNearbyLines(probe, MATCH_RADIUS_M)
    .filter(({ line }) => getPisteKey(line.properties) !== null);
  if (!nearest) return null;
  const { name, ref, difficulty, isUngroomed } = nearest.line.properties;
  const isAmbiguous = others.some(
    ({ line, distanceM }) =>
      distanceM - nearest.distanceM < MIN_MARGIN_M &&
      getPisteKey(line.properties) !== getPisteKey({ name, ref }),
  );
  return isAmbiguous ? null : { name, ref, difficulty, isUngroomed };
}

function groupConsecutiveLabels(labels: readonly PisteLabel[]): PisteLabel[][] {
  const labelGroups: PisteLabel[][] = [];
  labels.forEach((label, index) => {
    const previous = labels[index - 1];
    if (!previous || getPisteKey(previous) !== getPisteKey(label)) labelGroups.push([]);
    labelGroups.at(-1)?.push(label);
  });
  return labelGroups;
}

/** Returns the signposted pistes that a run followed, in order; none if most of it has no match. */
export function matchPistes(samples: readonly Sample[], pistes: LineIndex): PisteLabel[] {
  if (pistes.isEmpty) return [];
  const probes = getSpacedPositions(samples, PROBE_SPACING_M);
  const nearestLabels = probes.flatMap((probe) => findNearestPiste(probe, pistes) ?? []);
  const followedLabels = groupConsecutiveLabels(nearestLabels)
    .filter((labels) => labels.length >= MIN_PROBE_COUNT)
    .flat();
  if (followedLabels.length <= MIN_MATCHED_SHARE * probes.length) return [];
  return groupConsecutiveLabels(followedLabels).flatMap((labels) => labels.slice(0, 1));
}
