import { sum } from 'd3-array';

import { expandGlyphTemplate, listGlyphRanges } from '@core/offlinePack/glyphs';
import { createPackThumbnail } from '@core/offlinePack/thumbnail';
import {
  expandTileTemplate,
  getStorableLayer,
  listPackTiles,
  MIN_PACK_ZOOM,
} from '@core/offlinePack/tiles';
import type { PackContent, PackDirectory, ThumbnailLine } from '@core/offlinePack/types';

import { downloadFiles, type RemoteFile } from './downloadFiles';
import type { PackContext } from './packContext';
import { getFeaturesPath, getPackPath, GLYPH_PATH_TEMPLATE, TILE_PATH_TEMPLATE } from './packPaths';
import { classifyFailure, FileRequestError, retryRequest, throwIfAborted } from './retry';

interface ContentRequest {
  areaId: string;
  directory: PackDirectory;
  installedContent: PackContent | null;
  onThumbnail(thumbnail: ThumbnailLine[]): Promise<void>;
  onProgress(progress: number): void;
}

/** A pack works without tiles or glyphs, but an update must not lose a file set that it has. */
async function downloadFileSet(
  context: PackContext,
  files: RemoteFile[],
  { isRequired, onProgress }: { isRequired: boolean; onProgress?: (progress: number) => void },
): Promise<{ isComplete: boolean; sizeBytes: number }> {
  async function measureSizeBytes(): Promise<number> {
    return sum(
      await Promise.all(files.map(({ path }) => context.services.fileStore.getFileSizeBytes(path))),
    );
  }

  try {
    await downloadFiles(context, files, onProgress);
    const sizeBytes = await measureSizeBytes();
    if (sizeBytes === 0) {
      throw new FileRequestError(404);
    }
    return { isComplete: true, sizeBytes };
  } catch (error) {
    if (isRequired || context.signal.aborted || classifyFailure(error) === 'storage') {
      throw error;
    }
    return { isComplete: false, sizeBytes: await measureSizeBytes() };
  }
}

/** Writes the features, glyphs and tiles of an area to `directory`. */
export async function downloadContent(
  context: PackContext,
  { areaId, directory, installedContent, onThumbnail, onProgress }: ContentRequest,
): Promise<PackContent> {
  const { areaCatalog, serverClock, services, signal, userId } = context;
  const packPath = getPackPath(userId, directory);
  const { area, features } = await retryRequest(() => areaCatalog.refreshArea(areaId), signal);
  const layers = await retryRequest(() => areaCatalog.refreshMapLayers(), signal);
  await onThumbnail(createPackThumbnail(features, area.bbox));

  const geoJson = new TextEncoder().encode(JSON.stringify({ type: 'FeatureCollection', features }));
  throwIfAborted(signal);
  await services.fileStore.writeFile(getFeaturesPath(packPath, area.dataVersion), geoJson);

  const glyphFiles = listGlyphRanges(features).map((range) => ({
    url: expandGlyphTemplate(layers.glyphsUrl, range),
    path: expandGlyphTemplate(`${packPath}/${GLYPH_PATH_TEMPLATE}`, range),
  }));
  const glyphResult = await downloadFileSet(context, glyphFiles, {
    isRequired: installedContent?.hasGlyphs === true,
  });
  const overlayContent: PackContent = {
    directory,
    area,
    downloadedAt: serverClock.getTime(),
    overlaySizeBytes: geoJson.byteLength + glyphResult.sizeBytes,
    tileSizeBytes: 0,
    baseMapStatus: 'disabled',
    maxZoom: MIN_PACK_ZOOM,
    hasGlyphs: glyphResult.isComplete,
  };

  const layer = getStorableLayer(layers);
  if (layer === null) {
    return overlayContent;
  }
  const tiles = listPackTiles(area.bbox, layer.maxZoom);
  const tileFiles = tiles.map((tile) => ({
    url: expandTileTemplate(layer.urlTemplate, tile),
    path: expandTileTemplate(`${packPath}/${TILE_PATH_TEMPLATE}`, tile),
  }));
  const tileResult = await downloadFileSet(context, tileFiles, {
    isRequired: installedContent?.baseMapStatus === 'available',
    onProgress,
  });
  return {
    ...overlayContent,
    tileSizeBytes: tileResult.sizeBytes,
    baseMapStatus: tileResult.isComplete ? 'available' : 'failed',
    maxZoom: tiles.at(-1)?.z ?? MIN_PACK_ZOOM,
  };
}
