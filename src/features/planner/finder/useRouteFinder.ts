import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { MapFeature } from '@core/area/types';
import type { LatLon } from '@core/geo/types';
import { findRoute, type FindRouteResult, type FoundRoute } from '@core/plannedRoute/findRoute';
import type { RouteNetwork } from '@core/plannedRoute/network';
import type { RouteOptions } from '@core/plannedRoute/search';
import type { TimeOfDay } from '@core/plannedRoute/timing';
import { useAccount } from '@features/common/appContext';
import { useAction } from '@features/common/useAction';

import { useRouteStart, type MissingStartStatus, type RouteStart } from './useRouteStart';

type FinderOutcome =
  FindRouteResult | { status: MissingStartStatus | 'needsDestination' | 'loading' };

export interface RouteFinder {
  start: RouteStart;
  destination: MapFeature | null;
  options: RouteOptions;
  arrivalTime: TimeOfDay | null;
  outcome: FinderOutcome;
  route: FoundRoute | null;
  selectDestination: (destination: MapFeature) => void;
  /** Stores `changes` for later searches too. */
  updateOptions: (changes: Partial<RouteOptions>) => void;
  /** Overrides the stored options until the destination changes. */
  applyAlternative: (options: RouteOptions) => void;
  setArrivalTime: (arrivalTime: TimeOfDay | null) => void;
  handleMapPress: (feature: MapFeature | null, position: LatLon) => void;
}

export function useRouteFinder(
  network: RouteNetwork | null,
  initialDestination: MapFeature | null,
): RouteFinder {
  const { routeOptions, updateRouteOptions } = useStore(useAccount().plannedRoutesStore);
  const start = useRouteStart();
  const [destination, setDestination] = useState(initialDestination);
  const [alternativeOptions, setAlternativeOptions] = useState<RouteOptions | null>(null);
  const [arrivalTime, setArrivalTime] = useState<TimeOfDay | null>(null);
  const options = alternativeOptions ?? routeOptions;

  const result = useMemo(
    () =>
      network &&
      start.position &&
      destination &&
      findRoute(network, start.position, destination, options),
    [network, start.position, destination, options],
  );
  const needsStart = start.position === null && (destination !== null || start.source === 'map');

  const optionsUpdate = useAction((changes: Partial<RouteOptions>) => {
    setAlternativeOptions((current) => current && { ...current, ...changes });
    return updateRouteOptions(changes);
  });

  function getOutcome(): FinderOutcome {
    if (needsStart) {
      return { status: start.missingStatus };
    }
    return result ?? { status: destination ? 'loading' : 'needsDestination' };
  }

  function selectDestination(feature: MapFeature): void {
    setDestination(feature);
    setAlternativeOptions(null);
  }

  return {
    start,
    destination,
    options,
    arrivalTime,
    outcome: getOutcome(),
    route: result?.status === 'found' ? result : null,
    selectDestination,
    updateOptions: optionsUpdate.run,
    applyAlternative: setAlternativeOptions,
    setArrivalTime,
    handleMapPress(feature, position) {
      if (needsStart || result?.status === 'startTooFar') {
        start.selectMapPosition(position);
      } else if (feature) {
        selectDestination(feature);
      }
    },
  };
}
