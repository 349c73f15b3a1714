import type { ReactNode } from 'react';

import type { SkiArea } from '@core/area/types';

export function PlanRouteButton(_props: { area: SkiArea }): ReactNode {
  return null;
}
