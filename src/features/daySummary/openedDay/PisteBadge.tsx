import type { ReactNode } from 'react';

import type { PisteLabel } from '@core/track/types';
import { FeatureBadge } from '@ui/components/FeatureBadge';

import { useOpenedDay } from './openedDayContext';

/** Gray until the area has loaded, because the color of a difficulty depends on the region. */
export function PisteBadge({ piste }: { piste?: PisteLabel }): ReactNode {
  const convention = useOpenedDay().areaMap?.area.difficultyConvention;
  return convention ? (
    <FeatureBadge feature={{ ...piste, kind: 'piste' }} convention={convention} />
  ) : (
    <FeatureBadge feature={{ ref: piste?.ref, kind: 'piste' }} convention="europe" />
  );
}
