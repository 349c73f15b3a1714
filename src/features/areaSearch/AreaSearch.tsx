import type { ReactNode } from 'react';

import type { SkiArea } from '@core/area/types';

export function AreaSearch(_props: { onSelect: (area: SkiArea) => void }): ReactNode {
  return null;
}
