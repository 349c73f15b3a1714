import { group, sum } from 'd3-array';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Lap, Run } from '@core/track/types';
import {
  getFeatureName,
  getFeatureTypeLabel,
  getSequenceName,
} from '@features/common/featureLabels';
import { PagedList } from '@features/common/PagedList';
import { useFormatter } from '@features/common/useFormatter';
import { AppText } from '@ui/components/AppText';
import { Divider } from '@ui/components/Divider';
import { Icon } from '@ui/components/Icon';
import { IconBadge } from '@ui/components/IconBadge';
import { Row } from '@ui/components/Layout';
import { ListRow } from '@ui/components/ListRow';
import { useIsCompact } from '@ui/theme';
import { spacing } from '@ui/tokens';

import { useOpenedDay } from './openedDay/openedDayContext';
import { PisteBadge } from './openedDay/PisteBadge';

/** More than a usual day has. It bounds the first render of an unusually long track. */
const LAP_PAGE_SIZE = 30;

function RunRow({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { day } = useOpenedDay();
  const isCompact = useIsCompact();
  const pistes = run.pistes.map((piste) => ({ ...piste, kind: 'piste' }) as const);
  const [firstPiste] = pistes;
  const details = [
    formatter.formatClockTime(run.startT, day.utcOffsetMin),
    formatter.formatDistance(run.distanceM).text,
    formatter.formatSpeed(run.maxSpeedKmh).text,
  ];
  return (
    <ListRow
      title={getSequenceName(pistes, t) || t('run.numbered', { number: run.index + 1 })}
      subtitle={details.join(' · ')}
      leading={
        <Row gap="xs">
          <AppText variant="secondaryStrong" color="textSecondary" style={styles.runNumber}>
            {run.index + 1}
          </AppText>
          <PisteBadge piste={firstPiste} />
        </Row>
      }
      trailing={
        <AppText variant="bodyStrong">{formatter.formatHeight(run.verticalM).text}</AppText>
      }
      onPress={() => router.navigate(`/days/${day.id}/runs/${run.index}`)}
      hasChevron={!isCompact}
    >
      {/* Without a number, the badge would show the difficulty by color alone. */}
      {firstPiste?.ref === null && (
        <AppText variant="caption" color="textSecondary">
          {getFeatureTypeLabel(firstPiste, t)}
        </AppText>
      )}
    </ListRow>
  );
}

function LapSection({ lap, runs }: { lap: Lap; runs: readonly Run[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <View>
      <Divider />
      <Row accessible role="heading" gap="sm" style={styles.lapHeading}>
        <AppText variant="label" color="textSecondary">
          {t('day.lap', { number: lap.index + 1 })}
        </AppText>
        <Row fill gap="xs">
          {lap.lift && (
            <>
              <Icon name="gondola" size={14} color="secondary" />
              <AppText
                variant="captionStrong"
                color="secondary"
                numberOfLines={1}
                style={styles.liftName}
              >
                {getFeatureName({ ...lap.lift, kind: 'lift' }, t)}
              </AppText>
            </>
          )}
        </Row>
        {runs.length > 1 && (
          <AppText variant="caption" color="textSecondary">
            {formatter.formatHeight(sum(runs, ({ verticalM }) => verticalM)).text}
          </AppText>
        )}
      </Row>
      {runs.map((run) => (
        <RunRow key={run.index} run={run} />
      ))}
    </View>
  );
}

export function RunList(): ReactNode {
  const { t } = useTranslation();
  const { runs, laps } = useOpenedDay().analysis;

  if (runs.length === 0) {
    return (
      <ListRow
        leading={<IconBadge icon="ski" size={56} />}
        title={t('day.noRunsTitle')}
        subtitle={t('day.noRuns')}
      />
    );
  }
  const runsByLapIndex = group(runs, ({ lapIndex }) => lapIndex);
  return (
    <View>
      <PagedList
        items={laps}
        pageSize={LAP_PAGE_SIZE}
        renderItem={(lap) => (
          <LapSection key={lap.index} lap={lap} runs={runsByLapIndex.get(lap.index) ?? []} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  lapHeading: { marginTop: 10, marginBottom: -spacing.xs },
  liftName: { flexShrink: 1 },
  runNumber: { minWidth: 20 },
});
