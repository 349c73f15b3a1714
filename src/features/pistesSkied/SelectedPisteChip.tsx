import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Piste } from '@core/area/pistes';
import type { DifficultyConvention } from '@core/area/types';
import { getFeatureName, getFeatureTypeLabel } from '@features/common/featureLabels';
import { AppText } from '@ui/components/AppText';
import { FeatureBadge } from '@ui/components/FeatureBadge';
import { IconButton } from '@ui/components/IconButton';
import { Column, Row } from '@ui/components/Layout';
import { useColors } from '@ui/theme';
import { radii, shadows, spacing } from '@ui/tokens';

import { getPisteProperties } from './PisteRow';

interface SelectedPisteChipProps {
  piste: Piste;
  convention: DifficultyConvention;
  onClose: () => void;
}

/** No taller than a map button, so that it stays within the camera's top padding. */
export function SelectedPisteChip({
  piste,
  convention,
  onClose,
}: SelectedPisteChipProps): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = useColors().surface;
  const feature = getPisteProperties(piste);
  return (
    <Row fill gap="sm" style={[styles.chip, { backgroundColor }]}>
      <FeatureBadge feature={feature} convention={convention} />
      <Column fill>
        <AppText variant="secondaryStrong" numberOfLines={1}>
          {getFeatureName(feature, t)}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {getFeatureTypeLabel(feature, t)}
        </AppText>
      </Column>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { paddingLeft: spacing.sm, borderRadius: radii.pill, boxShadow: shadows.control },
});
