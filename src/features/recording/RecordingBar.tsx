import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { ActiveDay } from '@core/day/types';
import { useAccount } from '@features/common/appContext';
import { AppText } from '@ui/components/AppText';
import { Icon } from '@ui/components/Icon';
import { Column } from '@ui/components/Layout';
import { Touchable } from '@ui/components/Touchable';
import { useColors } from '@ui/theme';
import { spacing, touchTargets } from '@ui/tokens';

import { RecordingStateLabel } from './RecordingStateLabel';
import { RecordingTimer } from './RecordingTimer';
import { useRecordingProblem } from './useRecordingProblem';

function ActiveDayBar({ day }: { day: ActiveDay }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const problem = useRecordingProblem(day);
  return (
    <Touchable
      accessibilityHint={t('recording.open')}
      onPress={() => router.navigate('/recording')}
      style={[styles.bar, { backgroundColor: colors.inverseSurface }]}
    >
      <Column fill>
        <RecordingStateLabel state={day.state} />
        {problem && (
          <AppText variant="secondary" color="inverseAccent">
            {t(`recording.problem.${problem}.title`)}
          </AppText>
        )}
      </Column>
      <RecordingTimer day={day} color="onInverse" />
      <Icon name="chevron-up" color="onInverseSecondary" />
    </Touchable>
  );
}

/** Leads back to the active day from any tab. */
export function RecordingBar(): ReactNode {
  const day = useStore(useAccount().activeDayStore, (state) => state.activeDay);
  return day && <ActiveDayBar day={day} />;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: touchTargets.glove,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
