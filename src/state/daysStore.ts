import { Mutex } from 'async-mutex';
import { sort } from 'd3-array';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { normalizeTitle } from '@core/day/title';
import type { DayImportResult, DaySummary, SkiDay } from '@core/day/types';
import type { Coordinate } from '@core/geo/types';
import { findRunRecords, type RunRecord } from '@core/season/records';
import type { DayEdits, PisteLabel, TrackPoint } from '@core/track/types';
import type { TrackFileDay } from '@core/trackFile/types';
import type { AccountContext } from '@data/accountContext';
import { resolveWithFallback } from '@data/api/cacheFallback';
import type { AreaCatalog } from '@data/areas/areaCatalog';
import { importDay } from '@data/days/dayCreation';
import { createImportMapLoader, IMPORT_REQUEST_TIMEOUT_MS } from '@data/days/dayMap';
import {
  hasDownloadedAllDays,
  listBestRuns,
  listDaySummaries,
  listPisteLabels,
  readDay,
  readThumbnail,
  updateDay,
} from '@data/days/dayRepository';
import {
  listDayIdsAwaitingHealthExport,
  setAwaitsHealthExport,
} from '@data/days/healthExportRepository';
import { applyDayEdits } from '@data/days/mapAnalysis';
import { loadDayPoints } from '@data/days/trackRepository';
import { deleteRecord, getNextUpdatedAt } from '@data/sync/collectionRows';
import type { SyncEngine } from '@data/sync/syncEngine';
import { getUserScope, runUserTransaction } from '@data/sync/userScope';

/** An action resolves once `days` shows its result. It does not wait for the upload. */
export interface DaysState {
  /** Finished days, newest first. A summary is replaced whenever its day changes. */
  days: DaySummary[];
  /** Until the first download is `complete`, `days` can lack days that the account has. */
  downloadState: 'running' | 'failed' | 'complete';
  readRunRecords(): Promise<RunRecord[]>;
  /** The pistes that the runs of `dayIds` followed. */
  listPisteLabels(dayIds: readonly string[]): Promise<PisteLabel[]>;
  /** Null for a deleted day. */
  readDay(dayId: string): Promise<SkiDay | null>;
  readThumbnail(dayId: string): Promise<Coordinate[][]>;
  /** Rejects with a request error if the track is not on this device and cannot be downloaded. */
  loadPoints(dayId: string): Promise<readonly TrackPoint[]>;
  renameDay(dayId: string, title: string): Promise<void>;
  /** Replaces the day's edits and analyzes it again. Can reject like `loadPoints`. */
  applyEdits(dayId: string, edits: DayEdits): Promise<void>;
  deleteDay(dayId: string): Promise<void>;
  importDay(fileDay: TrackFileDay): Promise<DayImportResult>;
  /** Omits a recent day until it has been analyzed with its map. */
  listDayIdsAwaitingHealthExport(): Promise<string[]>;
  /** `isSaved` is false when the export is abandoned, as after a denied permission. */
  completeHealthExport(dayId: string, result: { isSaved: boolean }): Promise<void>;
}

export type DaysStore = StoreApi<DaysState>;

export async function loadDaysStore(
  context: AccountContext,
  engine: SyncEngine,
  areaCatalog: AreaCatalog,
): Promise<DaysStore> {
  const readScope = getUserScope(context);
  const isDownloadComplete = await hasDownloadedAllDays(readScope);
  const importMutex = new Mutex();
  const loadImportMap = createImportMapLoader(areaCatalog);
  // A track never changes, and a day's summary, runs and edits all need the same one.
  let lastTrack: { dayId: string; points: readonly TrackPoint[] } | null = null;

  async function loadPoints(dayId: string): Promise<readonly TrackPoint[]> {
    if (lastTrack?.dayId !== dayId) {
      lastTrack = { dayId, points: await loadDayPoints(context, dayId) };
    }
    return lastTrack.points;
  }

  /** On a new device, the duplicate check of an import needs the days that the account has. */
  async function waitForFirstDownload(): Promise<void> {
    if (store.getState().downloadState === 'running') {
      await resolveWithFallback(engine.downloadChanges('days'), {
        fallback: undefined,
        timeoutMs: IMPORT_REQUEST_TIMEOUT_MS,
      });
    }
  }

  const store: DaysStore = createStore<DaysState>(() => ({
    days: [],
    downloadState: isDownloadComplete ? 'complete' : 'running',
    readRunRecords: async () => findRunRecords(await listBestRuns(readScope)),
    listPisteLabels: (dayIds) => listPisteLabels(readScope, dayIds),
    readDay: (dayId) => readDay(readScope, dayId),
    readThumbnail: (dayId) => readThumbnail(readScope, dayId),
    loadPoints,

    async renameDay(dayId, title) {
      await runUserTransaction(context, (scope) =>
        updateDay(scope, dayId, (day) => ({
          title: normalizeTitle(title),
          titleUpdatedAt: getNextUpdatedAt(context.serverClock, day.titleUpdatedAt),
        })),
      );
      await engine.enqueueUpload('days', dayId);
    },

    async applyEdits(dayId, edits) {
      await applyDayEdits(context, areaCatalog, { dayId, edits, points: await loadPoints(dayId) });
      await engine.enqueueAnalyzedDay(dayId);
    },

    async deleteDay(dayId) {
      await runUserTransaction(context, (scope) => deleteRecord(scope, 'days', dayId));
      await engine.enqueueUpload('days', dayId);
    },

    async importDay(fileDay) {
      await waitForFirstDownload();
      const result = await importMutex.runExclusive(() =>
        importDay(context, loadImportMap, fileDay),
      );
      if (result.outcome === 'imported') {
        await engine.enqueueAnalyzedDay(result.dayId);
      }
      return result;
    },

    listDayIdsAwaitingHealthExport: () =>
      listDayIdsAwaitingHealthExport(readScope, context.serverClock.getTime()),

    async completeHealthExport(dayId, { isSaved }) {
      await runUserTransaction(context, async (scope) => {
        await setAwaitsHealthExport(scope, dayId, false);
        await updateDay(scope, dayId, (day) => ({ healthSaved: day.healthSaved || isSaved }));
      });
      await engine.enqueueUpload('days', dayId);
    },
  }));

  function applyQueueStatus(day: DaySummary): DaySummary {
    const backup = engine.getBackupStatus('days', day.id);
    return backup.state === 'synced' ? day : { ...day, backup };
  }

  /** Without `ids`, loads every day. */
  async function reloadDays(ids?: string[]): Promise<void> {
    const loadedDays = (await listDaySummaries(readScope, ids)).map(applyQueueStatus);
    const keptDays = store.getState().days.filter(({ id }) => ids && !ids.includes(id));
    store.setState({ days: sort([...keptDays, ...loadedDays], (day) => -day.startedAt) });
  }

  async function updateDownloadState(): Promise<void> {
    const isComplete = await hasDownloadedAllDays(readScope);
    store.setState({ downloadState: isComplete ? 'complete' : 'failed' });
  }

  engine.statusStore.subscribe(({ phase }, previousStatus) => {
    const hasPassEnded = previousStatus.phase === 'syncing' && phase !== 'syncing';
    if (hasPassEnded && store.getState().downloadState !== 'complete') {
      void updateDownloadState();
    }
  });
  engine.subscribeToRecords('days', reloadDays);
  await reloadDays();
  return store;
}
