import { useEffect, useMemo, useState } from 'react';

import { moveTrimEdge } from '@core/track/edits';
import type { TimeRange } from '@core/track/types';
import { getTrackLines } from '@core/track/views/trackLines';
import type { TrackView } from '@core/track/views/trackView';
import type { MapLine } from '@features/skiMap/overlayData';

import { createCursorStore, type CursorStore } from '../openedDay/cursorStore';
import { INACTIVE_LINE_STYLE, toMapLine } from '../openedDay/mapLines';
import { useOpenedDay } from '../openedDay/openedDayContext';

interface TrimDraft {
  range: TimeRange;
  isTrimmed: boolean;
  /** Lines outside `range` are gray. */
  trackLines: MapLine[];
  /** Follows the edge that moved last. */
  cursorStore: CursorStore;
  moveEdge: (edge: keyof TimeRange, offsetMs: number) => void;
  resetRange: () => void;
}

/** The result changes only when an edge passes the end of a line, not on each frame of a drag. */
function useTrimmedLines(view: TrackView, range: TimeRange): MapLine[] {
  const lines = useMemo(() => getTrackLines(view), [view]);
  const startIndex = lines.filter(({ endT }) => endT <= range.startT).length;
  const endIndex = lines.filter(({ startT }) => startT < range.endT).length;
  return useMemo(
    () =>
      lines.map((line, index) =>
        index >= startIndex && index < endIndex
          ? toMapLine(line)
          : { coordinates: line.coordinates, ...INACTIVE_LINE_STYLE },
      ),
    [lines, startIndex, endIndex],
  );
}

export function useTrimDraft(view: TrackView, recordedRange: TimeRange): TrimDraft {
  const { trim } = useOpenedDay().analysis.edits;
  const [range, setRange] = useState(trim ?? recordedRange);
  const [activeEdge, setActiveEdge] = useState<keyof TimeRange>('startT');
  const [cursorStore] = useState(() => createCursorStore());
  const cursorT = range[activeEdge];
  useEffect(() => cursorStore.setState({ cursorT }), [cursorStore, cursorT]);

  return {
    range,
    isTrimmed: range.startT > recordedRange.startT || range.endT < recordedRange.endT,
    trackLines: useTrimmedLines(view, range),
    cursorStore,
    moveEdge(edge, offsetMs) {
      setActiveEdge(edge);
      setRange((current) => moveTrimEdge(current, { edge, offsetMs }, recordedRange));
    },
    resetRange: () => setRange(recordedRange),
  };
}
