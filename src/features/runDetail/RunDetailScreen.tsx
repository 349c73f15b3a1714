import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Run } from '@core/track/types';
import { Screen, ScreenScrollView } from '@features/common/Screen';
import { useOpenedDay } from '@features/daySummary/openedDay/openedDayContext';
import { TrackLoadState } from '@features/daySummary/openedDay/TrackLoadState';
import { TrackScaffold } from '@features/daySummary/openedDay/TrackScaffold';
import { getDayTitle } from '@features/logbook/dayLabels';
import { Button } from '@ui/components/Button';
import { EmptyState } from '@ui/components/EmptyState';

import { RunActions } from './RunActions';
import { RunHeading } from './RunHeading';
import { RunStats } from './RunStats';
import { SpeedChart } from './SpeedChart';
import { useRunTrack } from './useRunTrack';

function RunDetail({ run }: { run: Run }): ReactNode {
  const { view } = useOpenedDay();
  const { speedPoints, cursorStore, trackLines, bounds } = useRunTrack(run);
  return (
    <TrackScaffold
      view={view}
      trackLines={trackLines}
      bounds={bounds}
      collapsedFraction={0.66}
      cursorStore={cursorStore}
      actions={<RunActions key={run.startT} run={run} />}
    >
      <RunHeading run={run} />
      <RunStats run={run} />
      {view ? (
        <SpeedChart run={run} speedPoints={speedPoints} cursorStore={cursorStore} />
      ) : (
        <TrackLoadState height={200} />
      )}
    </TrackScaffold>
  );
}

export function RunDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { day, analysis } = useOpenedDay();
  const { runIndex } = useLocalSearchParams<{ runIndex: string }>();
  const run = analysis.runs[Number(runIndex)];
  if (run) {
    return <RunDetail run={run} />;
  }
  return (
    <Screen title={getDayTitle(day, t)}>
      <ScreenScrollView>
        <EmptyState icon="ski" title={t('run.missingTitle')} message={t('run.missing')}>
          <Button label={t('run.showDay')} onPress={() => router.dismissTo(`/days/${day.id}`)} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
