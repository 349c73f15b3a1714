import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { IntervalKind, TrackInterval } from '@core/track/types';
import { getDurationSecByKind, getKindAtTime } from '@core/track/views/timeline';
import { getPositionAtTime } from '@core/track/views/trackPosition';
import type { TrackView } from '@core/track/views/trackView';
import { useFormatter } from '@features/common/useFormatter';
import type { ChartScales } from '@ui/charts/AreaChart';
import { ChartCursor, type CursorReading } from '@ui/charts/ChartCursor';
import { AppText } from '@ui/components/AppText';
import { Column, Row } from '@ui/components/Layout';
import { useColors } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';

import { AltitudeChart, getIntervalColors } from './AltitudeChart';
import type { CursorStore } from './openedDay/cursorStore';
import { useOpenedDay } from './openedDay/openedDayContext';
import { TrackLoadState } from './openedDay/TrackLoadState';

const LEGEND_KINDS: IntervalKind[] = ['run', 'lift', 'stationary', 'vehicle', 'signalGap'];
/** A shorter duration would be formatted as 0 min. */
const MIN_LEGEND_DURATION_SEC = 30;

interface AltitudeCursorProps {
  view: TrackView;
  scales: ChartScales;
  cursorStore: CursorStore;
}

function AltitudeCursor({ view, scales, cursorStore }: AltitudeCursorProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { utcOffsetMin } = useOpenedDay().day;
  const cursorT = useStore(cursorStore, (state) => state.cursorT);

  function getReading(x: number): CursorReading {
    const clockTime = formatter.formatClockTime(x, utcOffsetMin);
    const kind = getKindAtTime(view.intervals, x);
    const position = getPositionAtTime(view, x);
    if (position === null || kind === 'signalGap' || kind === 'paused') {
      return { x, y: null, text: `${clockTime} · ${t(`day.interval.${kind}`)}` };
    }
    const altitude = position.altM === null ? [] : [formatter.formatHeight(position.altM).text];
    const speed = formatter.formatSpeed(position.speedKmh).text;
    return { x, y: position.altM, text: [clockTime, ...altitude, speed].join(' · ') };
  }

  return (
    <ChartCursor
      label={t('day.cursor')}
      scales={scales}
      reading={cursorT === null ? null : getReading(cursorT)}
      onMove={(x) => cursorStore.setState({ cursorT: x, isPlaying: false })}
    />
  );
}

function DurationLegend({ intervals }: { intervals: readonly TrackInterval[] }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const lineColors = getIntervalColors(colors);
  const fillColors = { ...lineColors, signalGap: colors.warningContainer };
  const formatter = useFormatter();
  const durationsSec = getDurationSecByKind(intervals);
  return (
    <Row style={styles.legend}>
      {LEGEND_KINDS.filter((kind) => durationsSec[kind] >= MIN_LEGEND_DURATION_SEC).map((kind) => (
        <Row key={kind} gap="xs">
          <View
            style={[
              styles.swatch,
              { backgroundColor: fillColors[kind], borderColor: lineColors[kind] },
            ]}
          />
          <AppText variant="caption" color="textSecondary">
            {t(`day.interval.${kind}`)}{' '}
            <AppText variant="captionStrong">
              {formatter.formatDuration(durationsSec[kind]).text}
            </AppText>
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

export function DayTimeline({ cursorStore }: { cursorStore: CursorStore }): ReactNode {
  const { analysis, points, view } = useOpenedDay();
  const { collapse } = useBottomSheet();

  // An expanded sheet would cover the replay.
  useEffect(
    () =>
      cursorStore.subscribe((state, previousState) => {
        if (state.isPlaying && !previousState.isPlaying) {
          collapse();
        }
      }),
    [cursorStore, collapse],
  );

  return (
    analysis.intervals.length > 0 && (
      <Column gap="xs" style={points.status !== 'error' && styles.timeline}>
        {view ? (
          <AltitudeChart
            view={view}
            renderOverlay={(scales) => (
              <AltitudeCursor view={view} scales={scales} cursorStore={cursorStore} />
            )}
          />
        ) : (
          <TrackLoadState height={106} />
        )}
        <DurationLegend intervals={analysis.intervals} />
      </Column>
    )
  );
}

const styles = StyleSheet.create({
  // Reserves the height of the cursor's tooltip.
  timeline: { marginTop: spacing.lg },
  legend: { flexWrap: 'wrap', columnGap: spacing.md },
  swatch: { width: 10, height: 10, borderRadius: radii.pill, borderWidth: 1 },
});
