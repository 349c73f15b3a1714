import type { Clock } from '@services/clock';

import type { DevSettingsStore } from '../devSettings';

export function createShiftedClock(clock: Clock, devSettings: DevSettingsStore): Clock {
  return { ...clock, getTime: () => clock.getTime() + devSettings.getState().clockOffsetMs };
}
