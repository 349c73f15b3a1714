import { useState } from 'react';

import { getBoundingBox } from '@core/geo/boundingBox';
import type { BoundingBox } from '@core/geo/types';
import type { FoundRoute } from '@core/plannedRoute/findRoute';
import type { RouteStep } from '@core/plannedRoute/types';
import type { CameraTarget } from '@services/mapView';

interface PlannerCamera {
  cameraTarget: CameraTarget;
  fitSteps: (steps: readonly RouteStep[]) => void;
}

/** Starts on the area, and moves to `foundRoute` whenever it uses different pistes or lifts. */
export function usePlannerCamera(
  areaBounds: BoundingBox,
  foundRoute: FoundRoute | null,
): PlannerCamera {
  const [cameraTarget, setCameraTarget] = useState<CameraTarget>({ bounds: areaBounds });
  const [fittedRouteKey, setFittedRouteKey] = useState<string>();

  function fitSteps(steps: readonly RouteStep[]): void {
    const bounds = getBoundingBox(steps.flatMap(({ coordinates }) => coordinates));
    setCameraTarget({ bounds: bounds ?? areaBounds });
  }

  const routeKey = foundRoute?.steps.map(({ feature }) => feature.id).join();
  if (foundRoute && routeKey !== fittedRouteKey) {
    setFittedRouteKey(routeKey);
    fitSteps(foundRoute.steps);
  }

  return { cameraTarget, fitSteps };
}
