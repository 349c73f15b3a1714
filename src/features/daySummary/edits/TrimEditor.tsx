import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MS_PER_MINUTE } from '@core/time/constants';
import { trimDay, undoTrimDay } from '@core/track/edits';
import type { TimeRange } from '@core/track/types';
import type { TrackView } from '@core/track/views/trackView';
import { useAction } from '@features/common/useAction';
import { useFormatter } from '@features/common/useFormatter';
import { ChartRangeHandle } from '@ui/charts/ChartRangeHandle';
import { AppText } from '@ui/components/AppText';
import { Button } from '@ui/components/Button';
import { IconButton } from '@ui/components/IconButton';
import { Row } from '@ui/components/Layout';
import { Stat } from '@ui/components/Stat';
import { spacing } from '@ui/tokens';

import { AltitudeChart } from '../AltitudeChart';
import { getTrackBounds } from '../openedDay/mapLines';
import { useOpenedDay } from '../openedDay/openedDayContext';
import { TrackScaffold } from '../openedDay/TrackScaffold';
import { useTrimDraft } from './useTrimDraft';

const EDGES = ['startT', 'endT'] as const;
const ACCESSIBILITY_STEP_MS = 5 * MS_PER_MINUTE;

interface EdgeStepperProps {
  edge: keyof TimeRange;
  clockTime: string;
  onMoveBy: (offsetMs: number) => void;
}

function EdgeStepper({ edge, clockTime, onMoveBy }: EdgeStepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Stat
        size="small"
        label={t(`day.trim.${edge}.label`)}
        quantity={{ value: clockTime, unit: '', text: clockTime }}
        style={styles.clockTime}
      />
      <IconButton
        variant="tonal"
        icon="minus"
        label={t(`day.trim.${edge}.earlier`)}
        onPress={() => onMoveBy(-MS_PER_MINUTE)}
      />
      <IconButton
        variant="tonal"
        icon="plus"
        label={t(`day.trim.${edge}.later`)}
        onPress={() => onMoveBy(MS_PER_MINUTE)}
      />
    </Row>
  );
}

interface TrimEditorProps {
  /** The untrimmed track. */
  view: TrackView;
  recordedRange: TimeRange;
}

export function TrimEditor({ view, recordedRange }: TrimEditorProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { day, applyEdit } = useOpenedDay();
  const draft = useTrimDraft(view, recordedRange);
  const bounds = useMemo(() => getTrackBounds(view), [view]);
  const formatEdge = (edge: keyof TimeRange): string =>
    formatter.formatClockTime(draft.range[edge], day.utcOffsetMin);
  const save = useAction(async () => {
    await applyEdit((edits) =>
      draft.isTrimmed ? trimDay(edits, draft.range) : undoTrimDay(edits),
    );
    router.dismissTo(`/days/${day.id}`);
  });

  return (
    <TrackScaffold
      view={view}
      trackLines={draft.trackLines}
      bounds={bounds}
      cursorStore={draft.cursorStore}
      collapsedFraction={0.76}
      actions={
        draft.isTrimmed && (
          <IconButton
            variant="map"
            icon="restore"
            label={t('day.trim.undo')}
            onPress={draft.resetRange}
          />
        )
      }
    >
      <View>
        <AppText role="heading" variant="sheetTitle">
          {t('day.trim.title')}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('day.trim.hint')}
        </AppText>
      </View>
      <View style={styles.chart}>
        <AltitudeChart
          view={view}
          renderOverlay={(scales) =>
            EDGES.map((edge) => (
              <ChartRangeHandle
                key={edge}
                side={edge === 'startT' ? 'left' : 'right'}
                label={t(`day.trim.${edge}.label`)}
                valueText={formatEdge(edge)}
                scales={scales}
                x={draft.range[edge]}
                stepX={ACCESSIBILITY_STEP_MS}
                onMoveBy={(offsetMs) => draft.moveEdge(edge, offsetMs)}
              />
            ))
          }
        />
      </View>
      {EDGES.map((edge) => (
        <EdgeStepper
          key={edge}
          edge={edge}
          clockTime={formatEdge(edge)}
          onMoveBy={(offsetMs) => draft.moveEdge(edge, offsetMs)}
        />
      ))}
      <Button
        size="primary"
        label={t('common.save')}
        isLoading={save.isPending}
        onPress={save.run}
      />
    </TrackScaffold>
  );
}

const styles = StyleSheet.create({
  // Keeps the handles clear of the system's back gesture at the screen edges.
  chart: { paddingHorizontal: spacing.xxl },
  clockTime: { flex: 1 },
});
