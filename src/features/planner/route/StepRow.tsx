import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DifficultyConvention } from '@core/area/types';
import type { StepSummary } from '@core/plannedRoute/summary';
import { roundUpToMinute } from '@core/plannedRoute/timing';
import { getFeatureName, getFeatureTypeLabel } from '@features/common/featureLabels';
import { useFormatter } from '@features/common/useFormatter';
import { AppText } from '@ui/components/AppText';
import { FeatureBadge } from '@ui/components/FeatureBadge';
import { IconButton } from '@ui/components/IconButton';
import { Column, Row } from '@ui/components/Layout';
import { useColors } from '@ui/theme';
import { spacing } from '@ui/tokens';

/** A shorter gap is the ordinary way into or out of a lift station. */
export const MIN_DISPLAYED_WALK_M = 100;

export interface StepEditor {
  removeStep: (index: number) => void;
  connectStep: (index: number) => void;
}

interface StepRowProps {
  step: StepSummary;
  convention: DifficultyConvention;
  /** Null for a read-only route. */
  editor: StepEditor | null;
}

export function StepRow({ step, convention, editor }: StepRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { feature, number } = step;
  const details = [
    getFeatureTypeLabel(feature, t),
    step.isLiftDown && t('planner.step.rideDown'),
    feature.kind === 'lift'
      ? formatter.formatDuration(roundUpToMinute(step.durationSec)).text
      : formatter.formatLength(step.distanceM).text,
  ];
  return (
    <Row role="listitem" style={[styles.row, { borderColor: useColors().outline }]}>
      <Row accessible fill gap="sm" style={styles.content}>
        <AppText variant="secondaryStrong" color="textSecondary" style={styles.number}>
          {number}
        </AppText>
        <FeatureBadge feature={feature} convention={convention} />
        <Column fill>
          <AppText testID="step-name" variant="bodyStrong" numberOfLines={2}>
            {getFeatureName(feature, t)}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {details.filter(Boolean).join(' · ')}
          </AppText>
          {step.walkingDistanceM >= MIN_DISPLAYED_WALK_M && (
            <AppText variant="secondary" color="textSecondary">
              {t('planner.step.walk', {
                distance: formatter.formatLength(step.walkingDistanceM).text,
              })}
            </AppText>
          )}
          {!step.isConnected && (
            <AppText variant="secondaryStrong" color="warning">
              {t('planner.step.unconnected')}
            </AppText>
          )}
        </Column>
      </Row>
      {editor && !step.isConnected && (
        <IconButton
          icon="link-variant"
          label={t('planner.step.connect', { number })}
          color="warning"
          onPress={() => editor.connectStep(number - 1)}
        />
      )}
      {editor && (
        <IconButton
          icon="close"
          label={t('planner.step.remove', { number })}
          color="textSecondary"
          onPress={() => editor.removeStep(number - 1)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  content: { paddingVertical: 6 },
  number: { minWidth: spacing.lg + spacing.xs },
});
