import type { ReactNode } from 'react';

import type { SkiArea } from '@core/area/types';

export function DownloadButton(_props: { area: SkiArea }): ReactNode {
  return null;
}
