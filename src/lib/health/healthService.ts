import type { HealthService } from '@services/health';

export function createHealthService(): HealthService {
  return {};
}
