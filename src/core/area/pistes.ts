import { greatest, group, rollup } from 'd3-array';

import { getLineLengthM } from '@core/geo/distance';

import { getPisteKey, getPisteKeys, getPistes } from './features';
import { findConnectedParts } from './joinParts';
import type { Difficulty, LineFeature, MapFeature, MapFeatureProperties } from './types';

type PisteLabel = Pick<MapFeatureProperties, 'name' | 'ref'>;

/** A signposted piste. Its name and difficulty are those of its longest part. */
export interface Piste {
  /** Unique within the area. */
  id: string;
  /** The number, else the name. Linked resorts can use one number for several pistes. */
  key: string;
  name: string | null;
  ref: string | null;
  difficulty: Difficulty | null;
  /** Includes sections shared with other pistes. */
  parts: LineFeature[];
}

/** Leaves out shared sections, unless the piste has no other parts. */
export function getOwnParts(parts: readonly LineFeature[]): readonly LineFeature[] {
  const ownParts = parts.filter(({ properties }) => getPisteKeys(properties).length === 1);
  return ownParts.length > 0 ? ownParts : parts;
}

function getMainProperties(parts: readonly LineFeature[]): MapFeatureProperties | undefined {
  const ownParts = getOwnParts(parts);
  if (ownParts.length === 1) {
    return ownParts[0]?.properties;
  }
  return greatest(ownParts, ({ geometry }) => getLineLengthM(geometry.coordinates))?.properties;
}

function splitDisconnectedParts([firstPart, ...otherParts]: LineFeature[]): LineFeature[][] {
  if (!firstPart) {
    return [];
  }
  const connectedParts = findConnectedParts(firstPart, otherParts);
  const remainingParts = otherParts.filter((part) => !connectedParts.includes(part));
  return [connectedParts, ...splitDisconnectedParts(remainingParts)];
}

/** Parts with one key are separate pistes if they are both disconnected and differently named. */
function createPistes(key: string, parts: LineFeature[]): Piste[] {
  const nameCount = new Set(parts.map(({ properties }) => properties.name)).size;
  const partsByName = rollup(
    nameCount > 1 ? splitDisconnectedParts(parts) : [parts],
    (partGroups) => partGroups.flat(),
    (partGroup) => getMainProperties(partGroup)?.name ?? null,
  );
  return Array.from(partsByName, ([name, pisteParts]) => {
    const { ref, difficulty = null } = getMainProperties(pisteParts) ?? {};
    return {
      id: `${key}/${name}`,
      key,
      name,
      ref: ref ? key : null,
      difficulty,
      parts: pisteParts,
    };
  });
}

/** Returns the pistes that have a number or a name, in natural order: 2, 2a, 10, then names. */
export function getDistinctPistes(features: readonly MapFeature[]): Piste[] {
  const partsByKey = rollup(
    getPistes(features).flatMap((part) =>
      getPisteKeys(part.properties).map((key) => ({ key, part })),
    ),
    (entries) => entries.map(({ part }) => part),
    ({ key }) => key,
  );
  const collator = new Intl.Collator('en', { numeric: true });
  return Array.from(partsByKey)
    .flatMap(([key, parts]) => createPistes(key, parts))
    .sort((first, second) => collator.compare(first.key, second.key));
}

/**
 * Returns the `pistes` that `labels` refer to, such as the labels of recorded runs. The name is
 * compared only where a number is ambiguous, so a renamed piste still matches.
 */
export function filterPistesByLabels(
  pistes: readonly Piste[],
  labels: readonly PisteLabel[],
): Piste[] {
  const labelsByKey = group(labels, getPisteKey);
  const pistesByKey = group(pistes, ({ key }) => key);
  return pistes.filter(({ key, parts }) => {
    const isKeyUnique = pistesByKey.get(key)?.length === 1;
    return getOwnParts(parts).some(({ properties }) =>
      labelsByKey
        .get(getPisteKey(properties))
        ?.some(({ name }) => isKeyUnique || name === properties.name),
    );
  });
}
