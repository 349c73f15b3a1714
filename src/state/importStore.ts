import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountContext } from '@data/accountContext';
import type { SelectedFile } from '@services/filePicker';

import type { AccountData } from './accountData';
import { importFile, type ImportResult } from './importFile';

interface ImportProgress {
  fileName: string;
  fileIndex: number;
  /** The finished fraction of the current file. */
  fileFraction: number;
}

interface ImportState {
  /** The number of files in the running or last import. */
  fileCount: number;
  /** Null while no import is running. */
  progress: ImportProgress | null;
  /** In order of completion. */
  results: ImportResult[];
  /** Starts an import, or extends the running one. Never rejects. */
  importFiles(files: readonly SelectedFile[]): Promise<void>;
  /** Keeps the days that are already imported. */
  cancelImport(): void;
  /** Does nothing while an import is running. */
  clearResults(): void;
}

export type ImportStore = StoreApi<ImportState>;

export function createImportStore(
  context: AccountContext,
  { daysStore }: AccountData,
): ImportStore {
  // Keeps one file in memory at a time.
  const fileMutex = new Mutex();
  let controller = new AbortController();

  async function runFileImport(
    file: SelectedFile,
    fileIndex: number,
    signal: AbortSignal,
  ): Promise<void> {
    function setProgress(fileFraction: number): void {
      store.setState({ progress: { fileName: file.name, fileIndex, fileFraction } });
    }

    setProgress(0);
    await importFile(file, {
      signal,
      importDay: daysStore.getState().importDay,
      onProgress: setProgress,
      onResult: (result) => store.setState(({ results }) => ({ results: [...results, result] })),
    });
    if (fileIndex === store.getState().fileCount - 1) {
      store.setState({ progress: null });
    }
  }

  function enqueueFile(file: SelectedFile): Promise<void> {
    if (store.getState().progress === null) {
      const progress = { fileName: file.name, fileIndex: 0, fileFraction: 0 };
      store.setState({ fileCount: 0, progress, results: [] });
    }
    const { signal } = controller;
    const fileIndex = store.getState().fileCount;
    store.setState({ fileCount: fileIndex + 1 });
    return fileMutex.runExclusive(() => runFileImport(file, fileIndex, signal));
  }

  const store = createStore<ImportState>((setState, getState) => ({
    fileCount: 0,
    progress: null,
    results: [],

    async importFiles(files) {
      await Promise.all(files.map(enqueueFile));
    },

    cancelImport() {
      controller.abort();
      controller = new AbortController();
    },

    clearResults() {
      if (getState().progress === null) {
        setState({ fileCount: 0, results: [] });
      }
    },
  }));

  context.signal.addEventListener('abort', () => controller.abort());
  return store;
}
