import { MIN_PACK_ZOOM } from '@core/offlinePack/tiles';
import type { PackContent, PackDirectory, PackMapSource } from '@core/offlinePack/types';
import type { FileStore } from '@services/fileStore';

const TILE_DIRECTORY_NAME = 'tiles';
export const TILE_PATH_TEMPLATE = `${TILE_DIRECTORY_NAME}/{z}/{x}/{y}.png`;
export const GLYPH_PATH_TEMPLATE = 'glyphs/{fontstack}/{range}.pbf';

export function getUserPacksPath(userId: string): string {
  return `packs/${userId}`;
}

export function getPackPath(userId: string, directory: PackDirectory): string {
  return `${getUserPacksPath(userId)}/${directory.name}`;
}

export function getTilesPath(userId: string, directory: PackDirectory): string {
  return `${getPackPath(userId, directory)}/${TILE_DIRECTORY_NAME}`;
}

/** Versioned, because a download can continue in the directory of the installed pack. */
export function getFeaturesPath(packPath: string, dataVersion: number): string {
  return `${packPath}/features-${dataVersion}.geojson`;
}

export function getMapSource(
  fileStore: FileStore,
  userId: string,
  content: PackContent,
): PackMapSource {
  const uri = fileStore.getDirectoryUri(getPackPath(userId, content.directory));
  return {
    tileUrlTemplate: content.baseMapStatus === 'available' ? `${uri}/${TILE_PATH_TEMPLATE}` : null,
    minZoom: MIN_PACK_ZOOM,
    maxZoom: content.maxZoom,
    glyphsUrl: content.hasGlyphs ? `${uri}/${GLYPH_PATH_TEMPLATE}` : null,
  };
}
