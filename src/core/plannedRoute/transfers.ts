import { OFFSET_TOLERANCE_M, toLinePosition } from './directedLine';
import type { DirectedLine, LinePosition } from './directedLine';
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

/** A gap between a piste and a lift is found from the lift, which has the larger radius. */
function getSearchRadiusM(line: DirectedLine): number {
  return getGapLimits(line, line).distanceM;
}

export function findEntryTransfers(
  line: DirectedLine,
  index: SegmentIndex,
  radiusM: number = getSearchRadiusM(line),
): Transfer[] {
  const to = toLinePosition(line, line.start);
  const sources = index.findPositions(to, radiusM).filter((from) => isValidTransfer(from, to));
  return selectNearestPerLine(sources, to).map((from) => ({ from, to }));
}

export function findExitTransfers(
  line: DirectedLine,
  index: SegmentIndex,
  radiusM: number = getSearchRadiusM(line),
): Transfer[] {
  const from = toLinePosition(line, line.end);
  const targets = index.findPositions(from, radiusM).filter((to) => isValidTransfer(from, to));
  return selectNearestPerLine(targets, from).map((to) => ({ from, to }));
}

/** Returns the transfers at crossings and at the ends of `lines`, which `index` must contain. */
export function findTransfers(lines: readonly DirectedLine[], index: SegmentIndex): Transfer[] {
  return index
    .findCrossings()
    .flatMap(([first, second]) => [
      { from: first, to: second },
      { from: second, to: first },
    ])
    .filter(({ from, to }) => isValidTransfer(from, to))
    .concat(
      lines.flatMap((line) => findEntryTransfers(line, index)),
      lines.flatMap((line) => findExitTransfers(line, index)),
    );
}
