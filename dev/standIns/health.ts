import type { HealthService } from '@services/health';

import type { DevSettingsStore } from '../devSettings';

export function createHealthStandIn(_devSettings: DevSettingsStore): HealthService {
  return {};
}
