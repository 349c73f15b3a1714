import { useMemo } from 'react';

import type { MapFeature, SkiArea } from '@core/area/types';
import type { LatLon } from '@core/geo/types';
import type { MapOverlay } from '@services/mapView';

import {
  AREA_LINE_LAYERS,
  CLUSTER_COUNT_LAYERS,
  LINE_LABEL_LAYERS,
  POINT_OF_INTEREST_LAYERS,
} from './layers/areaLayers';
import {
  BAND_LAYERS,
  OPEN_TRACK_LAYERS,
  POSITION_LAYERS,
  TRACK_LAYERS,
} from './layers/trackLayers';
import {
  createAreaLineData,
  createLineData,
  createLineLabelData,
  createPointOfInterestData,
  createPositionData,
  type MapLine,
} from './overlayData';

const DIMMED_OPACITY = 0.25;
const CLUSTER_OPTIONS = { cluster: true, clusterRadius: 50, clusterMaxZoom: 15 };
/** Simplification would drop the short pieces of a line colored by speed. */
const TRACK_OPTIONS = { tolerance: 0 };
const NO_FEATURES: MapFeature[] = [];

/** Memoize each value: a new identity uploads its data to the renderer again. */
export interface MapContent {
  area?: SkiArea | null;
  features?: readonly MapFeature[];
  /** Drawn over the pistes, which are dimmed whenever this is set. */
  trackLines?: readonly MapLine[];
  /** The end of a live track. It has its own source, so a fix does not upload `trackLines` again. */
  openTrackLines?: readonly MapLine[];
  /** Wide bands under the pistes: a planned route or a highlighted feature. */
  bands?: readonly MapLine[];
  position?: LatLon | null;
}

export function useOverlays({
  area,
  features = NO_FEATURES,
  trackLines,
  openTrackLines,
  bands,
  position,
}: MapContent): MapOverlay[] {
  const convention = area?.difficultyConvention ?? 'europe';
  const opacity = trackLines ? DIMMED_OPACITY : 1;
  const pointFeatures = trackLines ? NO_FEATURES : features;

  const bandData = useMemo(() => createLineData(bands), [bands]);
  const lineData = useMemo(
    () => createAreaLineData(features, convention, opacity),
    [features, convention, opacity],
  );
  const labelData = useMemo(
    () => createLineLabelData(features, convention),
    [features, convention],
  );
  const trackData = useMemo(() => createLineData(trackLines), [trackLines]);
  const openTrackData = useMemo(() => createLineData(openTrackLines), [openTrackLines]);
  const pointData = useMemo(() => createPointOfInterestData(pointFeatures), [pointFeatures]);
  const positionData = useMemo(() => createPositionData(position), [position]);

  return [
    { id: 'bands', data: bandData, layers: BAND_LAYERS },
    { id: 'areaLines', data: lineData, layers: AREA_LINE_LAYERS },
    { id: 'tracks', data: trackData, layers: TRACK_LAYERS, sourceOptions: TRACK_OPTIONS },
    {
      id: 'openTracks',
      data: openTrackData,
      layers: OPEN_TRACK_LAYERS,
      sourceOptions: TRACK_OPTIONS,
    },
    { id: 'lineLabels', data: labelData, layers: LINE_LABEL_LAYERS },
    {
      id: 'pointsOfInterest',
      data: pointData,
      layers: POINT_OF_INTEREST_LAYERS,
      sourceOptions: CLUSTER_OPTIONS,
    },
    {
      id: 'clusterCounts',
      data: pointData,
      layers: CLUSTER_COUNT_LAYERS,
      sourceOptions: CLUSTER_OPTIONS,
    },
    { id: 'position', data: positionData, layers: POSITION_LAYERS },
  ];
}
