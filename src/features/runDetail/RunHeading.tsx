import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import type { PisteLabel, Run } from '@core/track/types';
import { getFeatureName, getFeatureTypeLabel } from '@features/common/featureLabels';
import { useFormatter } from '@features/common/useFormatter';
import { useOpenedDay } from '@features/daySummary/openedDay/openedDayContext';
import { PisteBadge } from '@features/daySummary/openedDay/PisteBadge';
import { AppText } from '@ui/components/AppText';
import { IconButton } from '@ui/components/IconButton';
import { Column, Row } from '@ui/components/Layout';
import { useIsCompact } from '@ui/theme';
import { spacing } from '@ui/tokens';

function PisteChip({ piste }: { piste: PisteLabel }): ReactNode {
  const { t } = useTranslation();
  const feature = { ...piste, kind: 'piste' } as const;
  return (
    <Row accessible gap="xs">
      <PisteBadge piste={piste} />
      <View>
        <AppText variant="secondaryStrong">{getFeatureName(feature, t)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {getFeatureTypeLabel(feature, t)}
        </AppText>
      </View>
    </Row>
  );
}

/** One row for any number of pistes, so that the step buttons do not move from run to run. */
function PisteChipList({ pistes }: { pistes: readonly PisteLabel[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.pisteRow}
      contentContainerStyle={styles.pistes}
    >
      {pistes.map((piste, index) => (
        <PisteChip key={index} piste={piste} />
      ))}
      {pistes.length === 0 && (
        <AppText variant="secondary" color="textSecondary">
          {t('run.noPistes')}
        </AppText>
      )}
    </ScrollView>
  );
}

export function RunHeading({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatter();
  const { day, analysis } = useOpenedDay();
  const showRun = (runIndex: number): void => router.setParams({ runIndex: String(runIndex) });
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Column fill>
          <AppText role="heading" variant={useIsCompact() ? 'title' : 'sheetTitle'}>
            {t('run.title', { number: run.index + 1, total: analysis.runCount })}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {`${formatClockTime(run.startT, day.utcOffsetMin)} · ${t('day.lap', { number: run.lapIndex + 1 })}`}
          </AppText>
        </Column>
        <IconButton
          variant="tonal"
          icon="chevron-left"
          label={t('run.previous')}
          disabled={run.index === 0}
          onPress={() => showRun(run.index - 1)}
        />
        <IconButton
          variant="tonal"
          icon="chevron-right"
          label={t('run.next')}
          disabled={run.index === analysis.runCount - 1}
          onPress={() => showRun(run.index + 1)}
        />
      </Row>
      <PisteChipList key={run.index} pistes={run.pistes} />
    </Column>
  );
}

const styles = StyleSheet.create({
  pisteRow: { marginHorizontal: -spacing.lg },
  pistes: { minHeight: 36, alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
});
