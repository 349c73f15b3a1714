import { OFFSET_TOLERANCE_M, toLinePosition } from './directedLine';
import type { DirectedLine, LinePosition } from './directedLine';
import type { FeatureKind } from './featureRules';
import { getGapLimits, isPassableGap, selectNearestPerLine } from './gaps';
import type { SegmentIndex } from './segmentIndex';

/** A change from one line to another. */
export interface Transfer {
  from: LinePosition;
  to: LinePosition;
}

/** A line is never left at its start or joined at its end. */
function isValidTransfer(from: LinePosition, to: LinePosition): boolean {
  return (
    from.line !== to.line &&
    from.offsetM > OFFSET_TOLERANCE_M &&
    to.offsetM < to.line.end.offsetM - OFFSET_TOLERANCE_M &&
    isPassableGap(from, to)
  );
}

function findCandidates(
  position: LinePosition,
  index: SegmentIndex,
  kinds: readonly FeatureKind[],
): LinePosition[] {
  const { kind } = position.line.feature;
  return kinds.flatMap((otherKind) =>
    index.findPositions(position, getGapLimits(kind, otherKind).distanceM, otherKind),
  );
}

export function findEntryTransfers(
  line: DirectedLine,
  index: SegmentIndex,
  kinds: readonly FeatureKind[],
): Transfer[] {
  const to = toLinePosition(line, line.start);
  const sources = findCandidates(to, index, kinds).filter((from) => isValidTransfer(from, to));
  return selectNearestPerLine(sources, to).map((from) => ({ from, to }));
}

export function findExitTransfers(
  line: DirectedLine,
  index: SegmentIndex,
  kinds: readonly FeatureKind[],
): Transfer[] {
  const from = toLinePosition(line, line.end);
  const targets = findCandidates(from, index, kinds).filter((to) => isValidTransfer(from, to));
  return selectNearestPerLine(targets, from).map((to) => ({ from, to }));
}

/** Returns the transfers at crossings and at the ends of `lines`, which `index` must contain. */
export function findTransfers(lines: readonly DirectedLine[], index: SegmentIndex): Transfer[] {
  const endTransfers = lines.flatMap((line) => {
    // A gap between a piste and a lift is found once, from the lift.
    const kinds: FeatureKind[] = line.feature.kind === 'lift' ? ['piste', 'lift'] : ['piste'];
    return [...findEntryTransfers(line, index, kinds), ...findExitTransfers(line, index, kinds)];
  });
  return index
    .findCrossings()
    .flatMap(([first, second]) => [
      { from: first, to: second },
      { from: second, to: first },
    ])
    .filter(({ from, to }) => isValidTransfer(from, to))
    .concat(endTransfers);
}
