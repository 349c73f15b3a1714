import { greatest } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { useMemo } from 'react';

import { getBoundingBox } from '@core/geo/boundingBox';
import type { BoundingBox } from '@core/geo/types';
import type { Run } from '@core/track/types';
import { getRunSpeedPieces, getRunSpeedSeries, type SpeedPoint } from '@core/track/views/runDetail';
import { createCursorStore, type CursorStore } from '@features/daySummary/openedDay/cursorStore';
import { INACTIVE_LINE_STYLE } from '@features/daySummary/openedDay/mapLines';
import { useOpenedDay } from '@features/daySummary/openedDay/openedDayContext';
import type { MapLine } from '@features/skiMap/overlayData';
import { mapColors } from '@ui/tokens';

const LINE_WIDTH = 5;

interface RunTrack {
  trackLines: MapLine[];
  bounds: BoundingBox | null;
  speedPoints: SpeedPoint[];
  /** Starts at the run's max speed. */
  cursorStore: CursorStore;
}

function createSpeedColorScale(maxSpeedKmh: number): (speedKmh: number) => string {
  const { speedRamp } = mapColors;
  const stopsKmh = speedRamp.map((_, index) => (maxSpeedKmh * index) / (speedRamp.length - 1));
  return scaleLinear<string>(stopsKmh, speedRamp).clamp(true);
}

/** Until the track has loaded, the map shows the outline of the whole day. */
export function useRunTrack(run: Run): RunTrack {
  const { view, analysis } = useOpenedDay();
  const { thumbnail } = analysis;
  return useMemo(() => {
    if (view === null) {
      return {
        trackLines: thumbnail.map((coordinates) => ({ coordinates, ...INACTIVE_LINE_STYLE })),
        bounds: getBoundingBox(thumbnail.flat()),
        speedPoints: [],
        cursorStore: createCursorStore(),
      };
    }
    const pieces = getRunSpeedPieces(view, run);
    const speedPoints = getRunSpeedSeries(view, run);
    const getColor = createSpeedColorScale(run.maxSpeedKmh);
    return {
      trackLines: pieces.map(({ coordinates, speedKmh }) => ({
        coordinates,
        color: getColor(speedKmh),
        width: LINE_WIDTH,
      })),
      bounds: getBoundingBox(pieces.flatMap(({ coordinates }) => coordinates)),
      speedPoints,
      cursorStore: createCursorStore(greatest(speedPoints, ({ speedKmh }) => speedKmh)?.t),
    };
  }, [view, run, thumbnail]);
}
