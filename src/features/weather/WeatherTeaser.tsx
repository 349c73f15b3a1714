import type { ReactNode } from 'react';

import type { SkiArea } from '@core/area/types';

export function WeatherTeaser(_props: { area: SkiArea }): ReactNode {
  return null;
}
