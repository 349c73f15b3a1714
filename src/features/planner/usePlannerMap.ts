import { useMemo } from 'react';

import { isLineFeature } from '@core/area/features';
import { toLatLon } from '@core/geo/distance';
import { getEntryCoordinate } from '@core/plannedRoute/destinations';
import type { SkiMapProps } from '@features/skiMap/SkiMap';
import type { MapMarker } from '@services/mapView';

import type { RouteFinder } from './finder/useRouteFinder';
import { createRouteBands } from './route/routeBands';
import { createEndpointMarker, createStepMarkers } from './route/routeMarkers';
import type { Planner } from './usePlanner';

function createFinderMarkers({ start, destination, route }: RouteFinder): MapMarker[] {
  const markers = [];
  // The first step's marker shows the start of a found route.
  if (start.source === 'map' && start.position && route === null) {
    markers.push(createEndpointMarker('start', start.position));
  }
  if (destination) {
    const position = route?.arrivalPosition ?? toLatLon(getEntryCoordinate(destination));
    markers.push(createEndpointMarker('destination', position));
  }
  return markers;
}

export function usePlannerMap(planner: Planner): Omit<SkiMapProps, 'padding'> {
  const { area, features, mode, finder, summary, cameraTarget } = planner;
  const bands = useMemo(() => createRouteBands(summary.steps), [summary]);
  const stepMarkers = useMemo(() => createStepMarkers(summary.steps), [summary]);
  // Huts and restaurants cannot be steps, and their icons would intercept the taps on the lines below.
  const lineFeatures = useMemo(() => features.filter(isLineFeature), [features]);
  return {
    area,
    bands,
    cameraTarget,
    features: mode === 'manual' ? lineFeatures : features,
    markers: mode === 'manual' ? stepMarkers : [...stepMarkers, ...createFinderMarkers(finder)],
    position: finder.start.skierPosition,
    onPress: planner.handleMapPress,
  };
}
