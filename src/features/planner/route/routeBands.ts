import type { RouteStep } from '@core/plannedRoute/types';
import type { MapLine } from '@features/skiMap/overlayData';
import { mapColors } from '@ui/tokens';

export function createRouteBands(steps: readonly RouteStep[]): MapLine[] {
  return steps.map(({ coordinates }) => ({ coordinates, color: mapColors.plannedRoute }));
}
