import type { MapLayers } from '@core/area/mapLayers';
import type { SkiArea } from '@core/area/types';

import { getStorableLayer, listPackTiles } from './tiles';

/** Assumed mean of a 512 px road map tile in the mountains. */
const TILE_SIZE_BYTES = 20_000;
/** Includes the pistes that an average lift serves. */
const FEATURE_BYTES_PER_LIFT = 5000;
const GLYPH_SIZE_BYTES = 150_000;

export function estimatePackSizeBytes(area: SkiArea, layers: MapLayers): number {
  const layer = getStorableLayer(layers);
  const tileCount = layer ? listPackTiles(area.bbox, layer.maxZoom).length : 0;
  return tileCount * TILE_SIZE_BYTES + area.liftCount * FEATURE_BYTES_PER_LIFT + GLYPH_SIZE_BYTES;
}
