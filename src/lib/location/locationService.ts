import type { FixSink, LocationService } from '@services/location';

export function createLocationService(_storeFixes: FixSink): LocationService {
  return {};
}
