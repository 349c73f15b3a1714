import { getBoundingBox } from '@core/geo/boundingBox';
import { toCoordinate } from '@core/geo/distance';
import type { BoundingBox } from '@core/geo/types';
import type { IntervalKind } from '@core/track/types';
import type { TrackLine } from '@core/track/views/trackLines';
import type { TrackView } from '@core/track/views/trackView';
import type { MapLine } from '@features/skiMap/overlayData';
import { mapColors } from '@ui/tokens';

type LineStyle = Omit<MapLine, 'coordinates'>;

export const INACTIVE_LINE_STYLE: LineStyle = { color: mapColors.inactiveTrack, width: 1.5 };

const LINE_STYLES: Partial<Record<IntervalKind, LineStyle>> = {
  run: { color: mapColors.track, width: 2.5 },
  lift: { color: mapColors.lift, width: 1.25 },
};

export function toMapLine({ kind, coordinates }: Pick<TrackLine, 'kind' | 'coordinates'>): MapLine {
  return { coordinates, ...(LINE_STYLES[kind] ?? INACTIVE_LINE_STYLE) };
}

export function getTrackBounds({ samples }: TrackView): BoundingBox | null {
  return getBoundingBox(samples.map(({ point }) => toCoordinate(point)));
}
