import type { ReactNode } from 'react';

import type { DevSettingsStore } from '../devSettings';

export function DevPanel(_props: { devSettings: DevSettingsStore }): ReactNode {
  return null;
}
