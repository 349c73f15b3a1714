import type { FixSink, LocationService } from '@services/location';
import type { Services } from '@services/services';

import type { DevSettingsStore } from '../../devSettings';

export function createReplayLocation(
  _services: Omit<Services, 'billing' | 'location'>,
  _devSettings: DevSettingsStore,
  _storeFixes: FixSink,
): LocationService {
  return {};
}
