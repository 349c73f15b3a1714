import type { PackDownload, PackRecord } from '@core/offlinePack/types';

import { downloadContent } from './downloadContent';
import type { PackContext } from './packContext';
import { getTilesPath } from './packPaths';
import type { PackRepository } from './packRepository';
import { classifyFailure } from './retry';

export interface DownloadQueue {
  /** Downloads the queued packs one at a time, while the device is online. */
  startDownloads(): void;
  abortDownload(areaId: string): void;
  getActiveAreaId(): string | null;
}

interface QueueListeners {
  onActiveAreaChange(): void;
  onProgress(progress: number): void;
}

export function createDownloadQueue(
  context: PackContext,
  repository: PackRepository,
  { onActiveAreaChange, onProgress }: QueueListeners,
): DownloadQueue {
  const { network } = context.services;
  let activeDownload: { areaId: string; controller: AbortController } | null = null;

  async function runDownload(
    { area, content: installedContent }: PackRecord,
    { directory }: PackDownload,
    signal: AbortSignal,
  ): Promise<void> {
    function saveFields(fields: Partial<PackRecord>): Promise<void> {
      return repository.updateRecord(area.id, (record) =>
        record?.download && !signal.aborted ? { ...record, ...fields } : record,
      );
    }

    try {
      const content = await downloadContent(
        { ...context, signal },
        {
          areaId: area.id,
          directory,
          installedContent,
          onThumbnail: (thumbnail) => saveFields({ thumbnail }),
          onProgress,
        },
      );
      await saveFields({ area: content.area, content, download: null });
    } catch (error) {
      const failure = classifyFailure(error);
      if (failure === 'storage' && !signal.aborted) {
        // A disk that stays full would also stop the recording of a day.
        await context.services.fileStore.deleteDirectory(getTilesPath(context.userId, directory));
      }
      await saveFields({ download: { directory, failure } });
    }
    await repository.deleteOrphanedFiles();
  }

  async function drainQueue(): Promise<void> {
    while (activeDownload === null && network.isOnline() && !context.signal.aborted) {
      const record = repository.getRecords().find(({ download }) => download?.failure === null);
      if (!record?.download) {
        return;
      }
      const controller = new AbortController();
      activeDownload = { areaId: record.area.id, controller };
      onProgress(0);
      onActiveAreaChange();
      try {
        await runDownload(record, record.download, controller.signal);
      } finally {
        activeDownload = null;
        onActiveAreaChange();
      }
    }
  }

  // An aborted download stays queued and keeps its files.
  const unsubscribe = network.subscribe((isOnline) => {
    if (!isOnline) {
      activeDownload?.controller.abort();
    }
  });
  context.signal.addEventListener('abort', () => {
    unsubscribe();
    activeDownload?.controller.abort();
  });

  return {
    startDownloads: () => void drainQueue().catch(console.error),
    abortDownload(areaId) {
      if (activeDownload?.areaId === areaId) {
        activeDownload.controller.abort();
      }
    },
    getActiveAreaId: () => activeDownload?.areaId ?? null,
  };
}
