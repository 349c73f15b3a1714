import type { TileLayer } from '@core/area/mapLayers';
import type { SkiArea } from '@core/area/types';
import {
  expandTileTemplate,
  getCenterTile,
  getStorableLayer,
  listPackTiles,
  MIN_PACK_ZOOM,
} from '@core/offlinePack/tiles';

import { fetchFile } from './downloadFiles';
import type { PackContext } from './packContext';

/** Includes the pistes that an average lift serves. */
const FEATURE_BYTES_PER_LIFT = 5000;
const GLYPH_SIZE_BYTES = 150_000;

/** Samples the highest zoom level, which has most of the tiles. */
async function estimateTilesSizeBytes(
  context: PackContext,
  { bbox }: SkiArea,
  layer: TileLayer,
): Promise<number> {
  const tiles = listPackTiles(bbox, layer.maxZoom);
  const sampleTile = getCenterTile(bbox, tiles.at(-1)?.z ?? MIN_PACK_ZOOM);
  const content = await fetchFile(context, expandTileTemplate(layer.urlTemplate, sampleTile));
  return tiles.length * (content?.byteLength ?? 0);
}

export async function estimatePackSizeBytes(context: PackContext, area: SkiArea): Promise<number> {
  const layer = getStorableLayer(await context.areaCatalog.getMapLayers());
  const tilesSizeBytes = layer ? await estimateTilesSizeBytes(context, area, layer) : 0;
  return tilesSizeBytes + area.liftCount * FEATURE_BYTES_PER_LIFT + GLYPH_SIZE_BYTES;
}
