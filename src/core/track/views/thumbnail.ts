import { sum } from 'd3-array';

import { toLatLon } from '@core/geo/distance';
import type { Coordinate, LatLon } from '@core/geo/types';

import { getSpacedPositions } from '../sampleRanges';
import { isExclusionReason, type Section } from '../sections/section';
import { simplifyLine } from './simplifyLine';

const MAX_COORDINATE_COUNT = 140;
/** A simplified line keeps both ends, so the number of lines needs a limit too. */
const MAX_LINE_COUNT = 30;
/** Bounds the input of the simplification, which is quadratic on laps that repeat. */
const MAX_POSITION_COUNT = 200;
const MIN_TOLERANCE_M = 2;
const INITIAL_TOLERANCE_PER_SPACING = 0.05;
const TOLERANCE_GROWTH = 1.5;

function joinAdjacentSections(sections: readonly Section[], spacingM: number): LatLon[][] {
  const lines: LatLon[][][] = [];
  sections.forEach((section, index) => {
    if (sections[index - 1]?.endT !== section.startT) lines.push([]);
    if (section.distanceM > 0) lines.at(-1)?.push(getSpacedPositions(section.samples, spacingM));
  });
  return lines.filter((parts) => parts.length > 0).map((parts) => parts.flat());
}

/** Outlines the sections that count, so that a drive does not shrink the skiing to a dot. */
export function buildThumbnail(sections: readonly Section[]): Coordinate[][] {
  const countedSections = sections.filter(({ kind }) => !isExclusionReason(kind));
  const spacingM = sum(countedSections, ({ distanceM }) => distanceM) / MAX_POSITION_COUNT;
  let toleranceM = Math.max(MIN_TOLERANCE_M, spacingM * INITIAL_TOLERANCE_PER_SPACING);
  let lines = joinAdjacentSections(countedSections, spacingM)
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_LINE_COUNT)
    .map((line) => simplifyLine(line, toleranceM));
  while (sum(lines, (line) => line.length) > MAX_COORDINATE_COUNT) {
    toleranceM *= TOLERANCE_GROWTH;
    lines = lines.map((line) => simplifyLine(line.map(toLatLon), toleranceM));
  }
  return lines;
}
