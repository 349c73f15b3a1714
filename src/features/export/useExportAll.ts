import { useEffect, useRef, useState } from 'react';

import { useAccount, useServices } from '@features/common/appContext';
import { useAction, type Action } from '@features/common/useAction';

import { buildDayArchive, type DayArchive, type ExportProgress } from './buildDayArchive';

interface ExportAll {
  exportAll: Action<[]>;
  progress: ExportProgress | null;
  /** An archive with missing days, which is shared only if the user agrees. */
  incompleteArchive: DayArchive | null;
  cancelExport: () => void;
}

export function useExportAll(): ExportAll {
  const { daysStore } = useAccount();
  const { share } = useServices();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const [incompleteArchive, setIncompleteArchive] = useState<DayArchive | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const exportAll = useAction(async () => {
    const controller = new AbortController();
    controllerRef.current = controller;
    setIncompleteArchive(null);
    const archive = await buildDayArchive(daysStore, controller.signal, setProgress).finally(() =>
      setProgress(null),
    );
    if (archive?.missingDays.length === 0) {
      await share.shareFile(archive.file);
    } else {
      setIncompleteArchive(archive);
    }
  });

  function cancelExport(): void {
    controllerRef.current?.abort();
    setProgress(null);
    setIncompleteArchive(null);
  }

  return { exportAll, progress, incompleteArchive, cancelExport };
}
