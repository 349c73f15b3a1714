import type { Feature, FeatureCollection, GeoJsonProperties, Position } from 'geojson';

import { getLifts, isLineFeature, isPointFeature } from '@core/area/features';
import type { DifficultyConvention, LineFeature, MapFeature } from '@core/area/types';
import { toCoordinate } from '@core/geo/distance';
import type { LatLon } from '@core/geo/types';
import { getPisteColor } from '@ui/pisteColor';
import { mapColors } from '@ui/tokens';

export interface MapLine {
  coordinates: Position[];
  color: string;
  /** In pixels; applies to track lines. */
  width?: number;
}

const DEFAULT_TRACK_WIDTH = 3;

function createCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

function createLine(coordinates: Position[], properties: GeoJsonProperties): Feature {
  return { type: 'Feature', geometry: { type: 'LineString', coordinates }, properties };
}

function createPoint(coordinates: Position, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates }, properties };
}

function getLineColor({ properties }: LineFeature, convention: DifficultyConvention): string {
  return properties.kind === 'lift' ? mapColors.lift : getPisteColor(properties, convention);
}

export function createAreaLineData(
  features: readonly MapFeature[],
  convention: DifficultyConvention,
  opacity: number,
): FeatureCollection {
  const lines = features.filter(isLineFeature).map((feature) => {
    const { id, kind, isUngroomed } = feature.properties;
    return createLine(feature.geometry.coordinates, {
      id,
      style: isUngroomed ? 'ungroomed' : kind,
      color: getLineColor(feature, convention),
      opacity,
    });
  });
  const stations = getLifts(features)
    .flatMap(({ geometry: { coordinates } }) => [
      ...coordinates.slice(0, 1),
      ...coordinates.slice(-1),
    ])
    .map((coordinate) => createPoint(coordinate, { style: 'station', opacity }));
  return createCollection([...lines, ...stations]);
}

export function createLineLabelData(
  features: readonly MapFeature[],
  convention: DifficultyConvention,
): FeatureCollection {
  const labeledLines = features.filter(isLineFeature).flatMap((feature) => {
    const { kind, name, ref } = feature.properties;
    const labelParts = [...new Set(kind === 'piste' ? [ref, name] : [name])].filter(Boolean);
    const properties = {
      shortLabel: labelParts[0],
      label: labelParts.join(' '),
      color: getLineColor(feature, convention),
    };
    return labelParts.length > 0 ? [createLine(feature.geometry.coordinates, properties)] : [];
  });
  return createCollection(labeledLines);
}

export function createPointOfInterestData(features: readonly MapFeature[]): FeatureCollection {
  return createCollection(
    features
      .filter(isPointFeature)
      .map(({ geometry, properties: { id, kind } }) =>
        createPoint(geometry.coordinates, { id, kind }),
      ),
  );
}

export function createLineData(lines: readonly MapLine[] = []): FeatureCollection {
  return createCollection(
    lines
      .filter(({ coordinates }) => coordinates.length >= 2)
      .map(({ coordinates, color, width = DEFAULT_TRACK_WIDTH }) =>
        createLine(coordinates, { color, width }),
      ),
  );
}

export function createPositionData(position?: LatLon | null): FeatureCollection {
  return createCollection(position ? [createPoint(toCoordinate(position), {})] : []);
}
