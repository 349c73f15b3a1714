import { cross, range, sum } from 'd3-array';

import type { MapLayers, TileLayer } from '@core/area/mapLayers';
import { getCenter } from '@core/geo/boundingBox';
import { RADIANS_PER_DEGREE } from '@core/geo/distance';
import type { BoundingBox } from '@core/geo/types';

export const MIN_PACK_ZOOM = 9;
const MAX_PACK_ZOOM = 15;
/** Five minutes at the download rate limit. */
const MAX_TILE_COUNT = 1500;
/** In tiles, so that the margin has the same width on screen at every zoom level. */
const TILE_MARGIN = 0.5;

export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** Web Mercator, from 0 at the west edge to 1 at the east edge. */
function projectLongitude(lon: number): number {
  return (lon + 180) / 360;
}

/** Web Mercator, from 0 at the north edge to 1 at the south edge. */
function projectLatitude(lat: number): number {
  return (1 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / Math.PI) / 2;
}

function getTileIndexes(start: number, end: number, zoom: number): number[] {
  const gridSize = 2 ** zoom;
  return range(
    Math.max(0, Math.floor(start * gridSize - TILE_MARGIN)),
    Math.min(gridSize, Math.ceil(end * gridSize + TILE_MARGIN)),
  );
}

function getTileGrid(
  [west, south, east, north]: BoundingBox,
  zoom: number,
): { columns: number[]; rows: number[] } {
  return {
    columns: getTileIndexes(projectLongitude(west), projectLongitude(east), zoom),
    rows: getTileIndexes(projectLatitude(north), projectLatitude(south), zoom),
  };
}

function countTiles(bbox: BoundingBox, maxZoom: number): number {
  return sum(range(MIN_PACK_ZOOM, maxZoom + 1), (zoom) => {
    const { columns, rows } = getTileGrid(bbox, zoom);
    return columns.length * rows.length;
  });
}

/** Returns null when packs may hold overlays only. */
export function getStorableLayer({ standard, tileCacheMaxAgeDays }: MapLayers): TileLayer | null {
  return tileCacheMaxAgeDays > 0 ? standard : null;
}

/** Covers `bbox` in ascending zoom order, up to the last level that fits MAX_TILE_COUNT. */
export function listPackTiles(bbox: BoundingBox, layerMaxZoom: number): Tile[] {
  return range(MIN_PACK_ZOOM, Math.min(MAX_PACK_ZOOM, layerMaxZoom) + 1)
    .filter((z) => countTiles(bbox, z) <= MAX_TILE_COUNT)
    .flatMap((z) => {
      const { columns, rows } = getTileGrid(bbox, z);
      return cross(columns, rows, (x, y) => ({ z, x, y }));
    });
}

export function getCenterTile(bbox: BoundingBox, zoom: number): Tile {
  const { lat, lon } = getCenter(bbox);
  return {
    z: zoom,
    x: Math.floor(projectLongitude(lon) * 2 ** zoom),
    y: Math.floor(projectLatitude(lat) * 2 ** zoom),
  };
}

export function expandTileTemplate(template: string, { z, x, y }: Tile): string {
  return template.replace('{z}', String(z)).replace('{x}', String(x)).replace('{y}', String(y));
}
