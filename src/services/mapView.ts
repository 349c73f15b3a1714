import type {
  CircleLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { Feature, FeatureCollection } from 'geojson';
import type { ReactElement } from 'react';

import type { BoundingBox, Coordinate } from '@core/geo/types';

export const PRESS_RADIUS_PX = 22;
export const CAMERA_ANIMATION_MS = 500;
export const MAX_CAMERA_ZOOM = 17;

export type OverlayLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

/** One GeoJSON source and its layers. Only `data` may change while the map is mounted. */
export interface MapOverlay {
  id: string;
  data: FeatureCollection;
  layers: readonly OverlayLayer[];
  sourceOptions?: {
    cluster?: boolean;
    clusterRadius?: number;
    clusterMaxZoom?: number;
    tolerance?: number;
  };
}

export interface RasterTiles {
  urlTemplate: string;
  minZoom: number;
  maxZoom: number;
}

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  /** Centered on `coordinate`. */
  element: ReactElement;
}

export type CameraTarget = { bounds: BoundingBox } | { center: Coordinate; zoom?: number };

export interface MapCamera {
  target: CameraTarget;
  padding: { top: number; right: number; bottom: number; left: number };
}

export interface MapViewport {
  center: Coordinate;
  zoom: number;
  bounds: BoundingBox;
  isUserInteraction: boolean;
}

export interface MapPressEvent {
  coordinate: Coordinate;
  zoom: number;
  /** The features of `pressableLayerIds` within `PRESS_RADIUS_PX`. */
  features: Feature[];
}

/** A map renderer. It knows nothing of skiing: the overlays carry all data and styling. */
export interface MapViewProps {
  backgroundColor: string;
  glyphsUrl?: string;
  /** Bundled PNG assets with a pixel ratio of 1, by `icon-image` name. */
  images: Record<string, number>;
  offlineTiles: RasterTiles | null;
  /** Drawn over `offlineTiles`. */
  onlineTiles: RasterTiles | null;
  /** From bottom to top. The list has the same ids for as long as the map is mounted. */
  overlays: readonly MapOverlay[];
  markers: readonly MapMarker[];
  pressableLayerIds: string[];
  /** The camera moves whenever this object changes. */
  camera: MapCamera | null;
  onPress: (event: MapPressEvent) => void;
  /** The user began to pan or zoom. */
  onGestureStart?: () => void;
  onViewportChange?: (viewport: MapViewport) => void;
}
