import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@features/common/appContext';
import { Dialog } from '@features/common/dialogs/Dialog';
import { Button } from '@ui/components/Button';
import { IconBadge } from '@ui/components/IconBadge';
import { ListRow } from '@ui/components/ListRow';
import { ProgressBar } from '@ui/components/ProgressBar';

import type { ExportProgress } from './buildDayArchive';
import { MissingDaysDialog } from './MissingDaysDialog';
import { useExportAll } from './useExportAll';

function ProgressDialog({
  dayIndex,
  dayCount,
  onCancel,
}: ExportProgress & { onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      icon="folder-zip-outline"
      title={t('export.progressTitle')}
      message={t('export.progress', { dayNumber: dayIndex + 1, dayCount })}
      isDismissable={false}
      onClose={onCancel}
    >
      <ProgressBar label={t('export.progressTitle')} fraction={dayIndex / dayCount} />
      <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
    </Dialog>
  );
}

/** Shares every day as one ZIP of GPX files. */
export function ExportAllRow(): ReactNode {
  const { t } = useTranslation();
  const dayCount = useStore(useAccount().daysStore, (state) => state.days.length);
  const { exportAll, progress, incompleteArchive, cancelExport } = useExportAll();
  const description = `${t('common.dayCount', { count: dayCount })} · ${t('export.format')}`;
  return (
    <>
      <ListRow
        leading={<IconBadge icon="tray-arrow-up" />}
        title={t('export.allDays')}
        subtitle={dayCount > 0 ? description : t('export.noDays')}
        onPress={dayCount > 0 ? exportAll.run : undefined}
      />
      {progress && <ProgressDialog {...progress} onCancel={cancelExport} />}
      {incompleteArchive && (
        <MissingDaysDialog
          archive={incompleteArchive}
          onRetry={exportAll.run}
          onClose={cancelExport}
        />
      )}
    </>
  );
}
