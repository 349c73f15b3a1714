import type { HealthService } from '@services/health';

import { appendDevEvent, type DevSettingsStore } from '../devSettings';

/** Logs to the dev events. Like a real health store, it keeps one workout for each `dayId`. */
export function createHealthStandIn(devSettings: DevSettingsStore): HealthService {
  return {
    storeName: 'Apple Health',

    async requestWritePermission() {
      appendDevEvent(devSettings, { type: 'healthPermissionRequest', detail: 'write' });
      return devSettings.getState().healthPermission;
    },

    async writeWorkout(workout) {
      const isStored = devSettings
        .getState()
        .events.some(({ type, detail }) => type === 'workout' && detail.includes(workout.dayId));
      if (!isStored) {
        appendDevEvent(devSettings, { type: 'workout', detail: JSON.stringify(workout) });
      }
    },
  };
}
