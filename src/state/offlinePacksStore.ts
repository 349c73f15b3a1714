import { sum } from 'd3-array';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MapFeature, SkiArea } from '@core/area/types';
import { describePack, enqueueDownload } from '@core/offlinePack/packRecord';
import type { OfflinePack } from '@core/offlinePack/types';
import { createDownloadQueue } from '@data/offlinePacks/downloadQueue';
import type { PackContext } from '@data/offlinePacks/packContext';
import { checkDataVersions, deleteExpiredTiles } from '@data/offlinePacks/packMaintenance';
import { getMapSource } from '@data/offlinePacks/packPaths';
import { allocateDirectory, loadPackRepository } from '@data/offlinePacks/packRepository';
import { estimatePackSizeBytes } from '@data/offlinePacks/sizeEstimate';

import { subscribeToResume } from './subscribeToResume';

interface OfflinePacksState {
  packs: OfflinePack[];
  totalSizeBytes: number;
  /** From 0 to 1, for the one pack in state `downloading`. */
  downloadProgress: number;
  /** Requests one tile, and rejects when that fails. */
  estimateSizeBytes(area: SkiArea): Promise<number>;
  /** Starts a download, an update or a retry. Resolves once it is queued. */
  downloadPack(area: SkiArea): Promise<'queued' | 'proRequired'>;
  /** Keeps the installed version, if there is one. */
  cancelDownload(areaId: string): Promise<void>;
  deletePack(areaId: string): Promise<void>;
  /** Returns null when the area has no installed pack. */
  readFeatures(areaId: string): Promise<MapFeature[] | null>;
  /** Deletes expired tiles, resumes downloads and detects stale packs. */
  refreshPacks(): Promise<void>;
}

export type OfflinePacksStore = StoreApi<OfflinePacksState>;

/** Resolves with the persisted packs, and refreshes them in the background. */
export async function loadOfflinePacksStore(
  context: PackContext,
  isPro: () => boolean,
): Promise<OfflinePacksStore> {
  const { services, userId } = context;
  const repository = await loadPackRepository(context, publishPacks);
  const queue = createDownloadQueue(context, repository, {
    onActiveAreaChange: publishPacks,
    onProgress: (downloadProgress) => store.setState({ downloadProgress }),
  });

  function publishPacks(): void {
    const packs = repository
      .getRecords()
      .map((record) =>
        describePack(record, queue.getActiveAreaId(), (content) =>
          getMapSource(services.fileStore, userId, content),
        ),
      );
    store.setState({ packs, totalSizeBytes: sum(packs, ({ installed }) => installed?.sizeBytes) });
  }

  async function refreshPacks(): Promise<void> {
    await deleteExpiredTiles(context, repository, queue);
    await repository.deleteOrphanedFiles();
    queue.startDownloads();
    await checkDataVersions(context, repository);
  }

  const store: OfflinePacksStore = createStore<OfflinePacksState>(() => ({
    packs: [],
    totalSizeBytes: 0,
    downloadProgress: 0,
    refreshPacks,

    estimateSizeBytes: (area) => estimatePackSizeBytes(context, area),

    async downloadPack(area) {
      if (!isPro()) {
        return 'proRequired';
      }
      const directory = allocateDirectory(context);
      await repository.updateRecord(area.id, (record) => enqueueDownload(record, area, directory));
      queue.startDownloads();
      return 'queued';
    },

    async cancelDownload(areaId) {
      await repository.updateRecord(areaId, (record) =>
        record?.content ? { ...record, download: null } : undefined,
      );
      queue.abortDownload(areaId);
      await repository.deleteOrphanedFiles();
    },

    async deletePack(areaId) {
      await repository.updateRecord(areaId, () => undefined);
      queue.abortDownload(areaId);
      await repository.deleteOrphanedFiles();
    },

    async readFeatures(areaId) {
      const content = repository.getRecords().find(({ area }) => area.id === areaId)?.content;
      return content ? repository.readFeatures(content) : null;
    },
  }));

  publishPacks();
  subscribeToResume(context, () => void refreshPacks().catch(console.error));
  refreshPacks().catch(console.error);
  return store;
}
