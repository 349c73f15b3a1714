import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { ActiveDay } from '@core/day/types';
import { hasAcceptableAccuracy } from '@core/track/passes/filter';
import { useFormatter } from '@features/common/useFormatter';
import { AppText } from '@ui/components/AppText';
import { Icon } from '@ui/components/Icon';
import { Row } from '@ui/components/Layout';
import { useColors, useIsCompact } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';

import { RecordingStateLabel } from './RecordingStateLabel';
import { RecordingTimer } from './RecordingTimer';
import { useRecordingStore } from './useRecordingStore';

function GpsChip(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const formatter = useFormatter();
  const isCompact = useIsCompact();
  const fix = useStore(useRecordingStore().feedStatusStore, (status) => status.currentFix);
  const color = fix && hasAcceptableAccuracy(fix) ? 'textPrimary' : 'warning';
  const accuracy = fix?.accuracyM ? `±${formatter.formatHeight(fix.accuracyM).text}` : null;
  const status = t(fix ? 'recording.gps.name' : 'recording.gps.searching');
  const label = accuracy ? `${status} ${accuracy}` : status;
  return (
    <Row
      accessible
      aria-label={label}
      gap="xs"
      style={[styles.chip, { borderColor: colors.outline }]}
    >
      <Icon name={fix ? 'crosshairs-gps' : 'crosshairs-question'} size={16} color={color} />
      <AppText variant="secondaryStrong" color={color}>
        {isCompact ? (accuracy ?? t('recording.gps.name')) : label}
      </AppText>
    </Row>
  );
}

export function StatusRow({ day }: { day: ActiveDay }): ReactNode {
  const { inverseSurface } = useColors();
  return (
    <Row gap="xs">
      <Row fill gap="xs" style={styles.chips}>
        <Row
          style={[styles.chip, { backgroundColor: inverseSurface, borderColor: inverseSurface }]}
        >
          <RecordingStateLabel state={day.state} />
        </Row>
        {day.state === 'recording' && <GpsChip />}
      </Row>
      <RecordingTimer day={day} />
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { flexWrap: 'wrap' },
  chip: {
    minHeight: 36,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
