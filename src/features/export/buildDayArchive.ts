import type { DaySummary } from '@core/day/types';
import { getErrorCause, type ErrorCause } from '@core/errors/errorCause';
import { DayArchiveWriter, type ExportedFile } from '@core/trackFile/exportDays';
import type { DaysStore } from '@state/daysStore';
import { yieldToEventLoop } from '@state/yieldToEventLoop';

import { loadExportedDay } from './loadExportedDay';

export interface ExportProgress {
  dayIndex: number;
  dayCount: number;
}

export interface DayArchive {
  file: ExportedFile;
  exportedDayCount: number;
  /** The days whose tracks could not be loaded. */
  missingDays: { day: DaySummary; cause: ErrorCause }[];
}

/** Returns null when `signal` aborts. */
export async function buildDayArchive(
  daysStore: DaysStore,
  signal: AbortSignal,
  onProgress: (progress: ExportProgress) => void,
): Promise<DayArchive | null> {
  const { days } = daysStore.getState();
  const writer = new DayArchiveWriter();
  const missingDays: DayArchive['missingDays'] = [];
  let exportedDayCount = 0;

  for (const [dayIndex, day] of days.entries()) {
    onProgress({ dayIndex, dayCount: days.length });
    const exportedDay = await loadExportedDay(daysStore, day.id).catch((error: unknown) => {
      missingDays.push({ day, cause: getErrorCause(error) });
      return null;
    });
    await yieldToEventLoop();
    if (signal.aborted) {
      return null;
    }
    if (exportedDay) {
      writer.addDay(exportedDay);
      exportedDayCount += 1;
    }
  }
  return { file: writer.finishArchive(), exportedDayCount, missingDays };
}
