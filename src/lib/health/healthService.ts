import { Platform } from 'react-native';

import type { HealthService } from '@services/health';

import { healthConnectService } from './healthConnect';
import { healthKitService } from './healthKit';

export function createHealthService(): HealthService {
  return Platform.OS === 'ios' ? healthKitService : healthConnectService;
}
