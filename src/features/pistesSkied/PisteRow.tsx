import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Piste } from '@core/area/pistes';
import type { DifficultyConvention } from '@core/area/types';
import { getFeatureName, getFeatureTypeLabel } from '@features/common/featureLabels';
import { FeatureBadge } from '@ui/components/FeatureBadge';
import { ListRow } from '@ui/components/ListRow';

interface PisteRowProps {
  piste: Piste;
  convention: DifficultyConvention;
  actions?: ReactNode;
  onPress?: () => void;
}

export function PisteRow({ piste, convention, ...rowProps }: PisteRowProps): ReactNode {
  const { t } = useTranslation();
  const isUngroomed = piste.parts.every(({ properties }) => properties.isUngroomed);
  const feature = { ...piste, kind: 'piste', isUngroomed } as const;
  return (
    <ListRow
      title={getFeatureName(feature, t)}
      subtitle={getFeatureTypeLabel(feature, t)}
      leading={<FeatureBadge feature={feature} convention={convention} />}
      {...rowProps}
    />
  );
}
