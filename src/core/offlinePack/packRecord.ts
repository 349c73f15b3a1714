import type { SkiArea } from '@core/area/types';
import { MS_PER_DAY } from '@core/time/constants';

import type { OfflinePack, PackContent, PackDirectory, PackMapSource, PackRecord } from './types';

/** Continues in the directory of an incomplete download, and otherwise uses `newDirectory`. */
export function enqueueDownload(
  record: PackRecord | undefined,
  area: SkiArea,
  newDirectory: PackDirectory,
): PackRecord {
  const content = record?.content ?? null;
  const partialDirectory =
    content?.baseMapStatus === 'failed' && content.tileSizeBytes > 0 ? content.directory : null;
  const directory = record?.download?.directory ?? partialDirectory ?? newDirectory;
  return { area, thumbnail: [], ...record, content, download: { directory, failure: null } };
}

export function hasExpiredTiles(
  directory: PackDirectory,
  maxAgeDays: number,
  time: number,
): boolean {
  return time - directory.createdAt >= maxAgeDays * MS_PER_DAY;
}

function getPackState({ download }: PackRecord, isActive: boolean): OfflinePack['state'] {
  if (download === null) {
    return 'ready';
  }
  if (download.failure !== null) {
    return 'failed';
  }
  return isActive ? 'downloading' : 'queued';
}

export function describePack(
  record: PackRecord,
  activeAreaId: string | null,
  getMapSource: (content: PackContent) => PackMapSource,
): OfflinePack {
  const { area, content, download, thumbnail } = record;
  return {
    area: content?.area ?? area,
    state: getPackState(record, area.id === activeAreaId),
    failure: download?.failure ?? null,
    thumbnail,
    installed: content && {
      sizeBytes: content.overlaySizeBytes + content.tileSizeBytes,
      downloadedAt: content.downloadedAt,
      dataVersion: content.area.dataVersion,
      isStale: content.area.dataVersion !== area.dataVersion,
      baseMapStatus: content.baseMapStatus,
      mapSource: getMapSource(content),
    },
  };
}
