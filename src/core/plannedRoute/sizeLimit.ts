import { buildRouteContent } from './summary';
import type { RouteStep } from './types';

/** The server's 1 MiB body limit, less 1 KiB for `name`, `areaId` and `updatedAt`. */
export const MAX_ROUTE_CONTENT_BYTES = 1023 * 1024;

export function isRouteTooLarge(steps: readonly RouteStep[]): boolean {
  const json = JSON.stringify(buildRouteContent(steps));
  return new TextEncoder().encode(json).length > MAX_ROUTE_CONTENT_BYTES;
}
