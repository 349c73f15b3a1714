import type { TrackLine } from '@core/track/views/trackLines';
import type { MapLine } from '@features/skiMap/overlayData';
import { mapColors } from '@ui/tokens';

const RUN_STYLE = { color: mapColors.track, width: 3.5 };
const TRANSFER_STYLE = { color: mapColors.inactiveTrack, width: 2 };

export function convertToMapLines(lines: readonly TrackLine[] = []): MapLine[] {
  return lines.map(({ kind, coordinates }) => ({
    coordinates,
    // A descent is `stationary` until it has lasted long enough to count as a run.
    ...(kind === 'run' || kind === 'stationary' ? RUN_STYLE : TRANSFER_STYLE),
  }));
}
