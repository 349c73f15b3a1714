import type { DayImportResult } from '@core/day/types';
import { getErrorCause, type ErrorCause } from '@core/errors/errorCause';
import { checkFileSize } from '@core/trackFile/limits';
import { listTrackFileEntries, type TrackFileEntry } from '@core/trackFile/readTrackFile';
import { TrackFileError, type TrackFileErrorCode } from '@core/trackFile/trackFileError';
import type { TrackFileDay } from '@core/trackFile/types';
import type { SelectedFile } from '@services/filePicker';

import { yieldToEventLoop } from './yieldToEventLoop';

type ImportOutcome =
  | DayImportResult
  | { outcome: 'refused'; code: TrackFileErrorCode }
  | { outcome: 'failed'; cause: ErrorCause }
  | { outcome: 'canceled' };

/** `fileName` is a selected file's name, or a path inside an archive. */
export type ImportResult = ImportOutcome & { fileName: string };

interface FileImportOptions {
  signal: AbortSignal;
  importDay(day: TrackFileDay): Promise<DayImportResult>;
  onResult(result: ImportResult): void;
  /** Receives the fraction of the file's entries that are finished. */
  onProgress(fraction: number): void;
}

class ImportCanceledError extends Error {}

async function yieldUnlessCanceled(signal: AbortSignal): Promise<void> {
  await yieldToEventLoop();
  if (signal.aborted) {
    throw new ImportCanceledError();
  }
}

function getErrorOutcome(error: unknown): ImportOutcome {
  if (error instanceof ImportCanceledError) {
    return { outcome: 'canceled' };
  }
  if (error instanceof TrackFileError) {
    return { outcome: 'refused', code: error.code };
  }
  const cause = getErrorCause(error);
  if (cause === 'unknown') {
    console.error(error);
  }
  return { outcome: 'failed', cause };
}

async function readFile(file: SelectedFile): Promise<Uint8Array> {
  checkFileSize(file.name, file.getSizeBytes());
  try {
    return await file.readContent();
  } catch (error) {
    throw getErrorCause(error) === 'storageFull'
      ? error
      : new TrackFileError('unreadable', `cannot read name=${file.name}`, { cause: error });
  }
}

async function importEntry(
  entry: TrackFileEntry,
  fileName: string,
  { signal, importDay, onResult }: FileImportOptions,
): Promise<void> {
  let days: TrackFileDay[];
  try {
    days = entry.readDays();
  } catch (error) {
    onResult({ fileName, ...getErrorOutcome(error) });
    return;
  }
  for (const day of days) {
    await yieldUnlessCanceled(signal);
    onResult({ fileName, ...(await importDay(day).catch(getErrorOutcome)) });
  }
}

/** Reports a result for each day and each failure in `file`. Never rejects. */
export async function importFile(file: SelectedFile, options: FileImportOptions): Promise<void> {
  try {
    await yieldUnlessCanceled(options.signal);
    const entries = listTrackFileEntries(await readFile(file));
    for (const [entryIndex, entry] of entries.entries()) {
      await yieldUnlessCanceled(options.signal);
      await importEntry(entry, entry.path ?? file.name, options);
      options.onProgress((entryIndex + 1) / entries.length);
    }
  } catch (error) {
    options.onResult({ fileName: file.name, ...getErrorOutcome(error) });
  }
  // A leftover copy does not change the result.
  await file.deleteCopy().catch(console.error);
}
