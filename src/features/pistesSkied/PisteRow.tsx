import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Piste } from '@core/area/pistes';
import type { DifficultyConvention } from '@core/area/types';
import { getFeatureName, getFeatureTypeLabel } from '@features/common/featureLabels';
import { FeatureBadge } from '@ui/components/FeatureBadge';
import { ListRow } from '@ui/components/ListRow';

export function getPisteProperties(piste: Piste): Piste & { kind: 'piste'; isUngroomed: boolean } {
  const isUngroomed = piste.parts.every(({ properties }) => properties.isUngroomed);
  return { ...piste, kind: 'piste', isUngroomed };
}

interface PisteRowProps {
  piste: Piste;
  convention: DifficultyConvention;
  onPress: () => void;
}

export function PisteRow({ piste, convention, onPress }: PisteRowProps): ReactNode {
  const { t } = useTranslation();
  const feature = getPisteProperties(piste);
  return (
    <ListRow
      title={getFeatureName(feature, t)}
      subtitle={getFeatureTypeLabel(feature, t)}
      leading={<FeatureBadge feature={feature} convention={convention} />}
      onPress={onPress}
    />
  );
}
