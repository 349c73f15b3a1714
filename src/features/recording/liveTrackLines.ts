import type { IntervalKind } from '@core/track/types';
import type { TrackLine } from '@core/track/views/trackLines';
import type { MapLine } from '@features/skiMap/overlayData';
import { mapColors } from '@ui/tokens';

const RUN_STYLE = { color: mapColors.track, width: 3.5 };
const UNCOUNTED_STYLE = { color: mapColors.inactiveTrack, width: 1.5 };

const LINE_STYLES: Record<IntervalKind, Omit<MapLine, 'coordinates'>> = {
  run: RUN_STYLE,
  // A descent is `stationary` until it has lasted long enough to count as a run.
  stationary: RUN_STYLE,
  lift: { color: mapColors.track, width: 1.5 },
  vehicle: UNCOUNTED_STYLE,
  signalGap: UNCOUNTED_STYLE,
};

export function convertToMapLines(lines: readonly TrackLine[] = []): MapLine[] {
  return lines.map(({ kind, coordinates }) => ({ coordinates, ...LINE_STYLES[kind] }));
}
