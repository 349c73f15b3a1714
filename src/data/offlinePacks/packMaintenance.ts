/** Maintenance repeats at each resume, so a failed request only postpones it. */
import { ignoreRequestError } from '@core/errors/requestErrors';
import { hasExpiredTiles } from '@core/offlinePack/packRecord';
import type { PackDirectory } from '@core/offlinePack/types';
import { fetchArea } from '@data/areas/areaApi';

import type { DownloadQueue } from './downloadQueue';
import type { PackContext } from './packContext';
import { getTilesPath } from './packPaths';
import { allocateDirectory, type PackRepository } from './packRepository';

/** Applies the server's tile age limit to installed packs and to incomplete downloads. */
export async function deleteExpiredTiles(
  context: PackContext,
  repository: PackRepository,
  queue: DownloadQueue,
): Promise<void> {
  const { areaCatalog, serverClock, services, userId } = context;
  if (repository.getRecords().length === 0) {
    return;
  }
  const layers = await areaCatalog.getMapLayers().catch(ignoreRequestError);

  function isExpired(directory: PackDirectory): boolean {
    return (
      layers !== null &&
      hasExpiredTiles(directory, layers.tileCacheMaxAgeDays, serverClock.getTime())
    );
  }

  for (const { area, content, download } of repository.getRecords()) {
    if (download && isExpired(download.directory)) {
      const directory = allocateDirectory(context);
      await repository.updateRecord(area.id, (record) =>
        record?.download ? { ...record, download: { ...record.download, directory } } : record,
      );
      queue.abortDownload(area.id);
    }
    if (content && isExpired(content.directory)) {
      const baseMapStatus = layers?.tileCacheMaxAgeDays === 0 ? 'disabled' : 'expired';
      await repository.updateRecord(area.id, (record) =>
        record?.content === content && content.tileSizeBytes > 0
          ? { ...record, content: { ...content, baseMapStatus, tileSizeBytes: 0 } }
          : record,
      );
      await services.fileStore.deleteDirectory(getTilesPath(userId, content.directory));
    }
  }
}

/** Records the current `dataVersion` of each area, which marks an older pack as stale. */
export async function checkDataVersions(
  { api }: PackContext,
  repository: PackRepository,
): Promise<void> {
  for (const { area } of repository.getRecords().filter(({ content }) => content !== null)) {
    const latestArea = await fetchArea(api, area.id).catch(ignoreRequestError);
    if (latestArea && latestArea.dataVersion !== area.dataVersion) {
      await repository.updateRecord(area.id, (record) => record && { ...record, area: latestArea });
    }
  }
}
