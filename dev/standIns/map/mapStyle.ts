import type { LayerSpecification, SourceSpecification, StyleSpecification } from 'maplibre-gl';

import type { MapViewProps } from '@services/mapView';

export function createMapStyle({
  backgroundColor,
  glyphsUrl,
  offlineTiles,
  onlineTiles,
  overlays,
}: MapViewProps): StyleSpecification {
  const sources: Record<string, SourceSpecification> = {};
  const layers: LayerSpecification[] = [
    { id: 'background', type: 'background', paint: { 'background-color': backgroundColor } },
  ];

  for (const { urlTemplate, minZoom, maxZoom } of [offlineTiles, onlineTiles].filter(
    (tiles) => tiles !== null,
  )) {
    sources[urlTemplate] = {
      type: 'raster',
      tiles: [urlTemplate],
      tileSize: 256,
      minzoom: minZoom,
      maxzoom: maxZoom,
    };
    layers.push({
      id: urlTemplate,
      type: 'raster',
      source: urlTemplate,
      paint: { 'raster-fade-duration': 0 },
    });
  }
  for (const { id, data, layers: overlayLayers, sourceOptions } of overlays) {
    sources[id] = { type: 'geojson', data, ...sourceOptions };
    layers.push(...overlayLayers.map((layer) => ({ ...layer, source: id })));
  }
  return { version: 8, glyphs: glyphsUrl, sources, layers };
}
