import { groups } from 'd3-array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getStartDate } from '@core/season/seasonDays';
import { useServices } from '@features/common/appContext';
import { Dialog } from '@features/common/dialogs/Dialog';
import { useAction } from '@features/common/useAction';
import { useFormatter } from '@features/common/useFormatter';
import { AppText } from '@ui/components/AppText';
import { Button } from '@ui/components/Button';
import { Column } from '@ui/components/Layout';

import type { DayArchive } from './buildDayArchive';

const MAX_LISTED_DATE_COUNT = 8;

interface MissingDaysDialogProps {
  archive: DayArchive;
  onRetry: () => void;
  onClose: () => void;
}

export function MissingDaysDialog({
  archive,
  onRetry,
  onClose,
}: MissingDaysDialogProps): ReactNode {
  const { t } = useTranslation();
  const { share } = useServices();
  const { formatDate } = useFormatter();
  const shareArchive = useAction(async () => {
    await share.shareFile(archive.file);
    onClose();
  });

  function formatDates(missingDays: DayArchive['missingDays']): string {
    const dates = missingDays
      .slice(0, MAX_LISTED_DATE_COUNT)
      .map(({ day }) => formatDate(getStartDate(day), 'dayMonthYear'))
      .join(' · ');
    return missingDays.length > MAX_LISTED_DATE_COUNT ? `${dates} …` : dates;
  }

  return (
    <Dialog
      icon="cloud-alert-outline"
      title={t('export.missingTitle', { count: archive.missingDays.length })}
      onClose={onClose}
    >
      {groups(archive.missingDays, ({ cause }) => cause).map(([cause, missingDays]) => (
        <Column key={cause} gap="xs">
          <AppText variant="bodyStrong">{formatDates(missingDays)}</AppText>
          <AppText color="textSecondary">
            {t(cause === 'notFound' ? 'export.notUploaded' : `errors.${cause}`)}
          </AppText>
        </Column>
      ))}
      <Button size="primary" label={t('common.retry')} onPress={onRetry} />
      {archive.exportedDayCount > 0 && (
        <Button
          variant="outlined"
          label={t('export.exportRest')}
          isLoading={shareArchive.isPending}
          onPress={shareArchive.run}
        />
      )}
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
