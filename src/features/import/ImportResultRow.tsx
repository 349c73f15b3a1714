import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { DayImportResult } from '@core/day/types';
import { getStartDate } from '@core/season/seasonDays';
import { MAX_POINT_COUNT } from '@core/track/types';
import {
  MAX_ARCHIVE_SIZE_MB,
  MAX_GPX_POINT_COUNT,
  MAX_TRACK_SIZE_MB,
} from '@core/trackFile/limits';
import { useAccount } from '@features/common/appContext';
import { IconThumbnail } from '@features/common/IconThumbnail';
import { useFormatter } from '@features/common/useFormatter';
import { DayThumbnail } from '@features/logbook/DayThumbnail';
import { getDayTitle } from '@features/logbook/dayLabels';
import type { ImportResult } from '@state/importFile';
import { AppText } from '@ui/components/AppText';
import type { IconName } from '@ui/components/Icon';
import { ListRow } from '@ui/components/ListRow';

const THUMBNAIL_SIZE = 48;

interface FileRowProps {
  fileName: string;
  message: string;
  /** Without an icon, the row shows an error. */
  icon?: IconName;
}

function FileRow({ fileName, message, icon }: FileRowProps): ReactNode {
  return (
    <ListRow
      title={fileName}
      subtitle={message}
      leading={
        <IconThumbnail icon={icon ?? 'file-alert-outline'} size={THUMBNAIL_SIZE} isError={!icon} />
      }
    />
  );
}

function ImportedDayRow({
  fileName,
  outcome,
  dayId,
}: DayImportResult & { fileName: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatHeight } = useFormatter();
  const day = useStore(useAccount().daysStore, ({ days }) => days.find(({ id }) => id === dayId));
  if (day === undefined) {
    return <FileRow fileName={fileName} icon="delete-outline" message={t('errors.notFound')} />;
  }
  const isDuplicate = outcome === 'duplicate';
  const date = formatDate(getStartDate(day), 'dayMonthYear');
  const totals = [formatHeight(day.verticalM).text, t('common.runCount', { count: day.runCount })];

  return (
    <ListRow
      title={getDayTitle(day, t)}
      subtitle={isDuplicate ? t('import.duplicate') : totals.join(' · ')}
      leading={
        <DayThumbnail
          day={day}
          size={THUMBNAIL_SIZE}
          color={isDuplicate ? 'textSecondary' : 'track'}
        />
      }
      onPress={() => router.navigate(`/days/${dayId}`)}
    >
      <AppText variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
        {date} · {fileName}
      </AppText>
    </ListRow>
  );
}

export function ImportResultRow({ result }: { result: ImportResult }): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  const { fileName } = result;

  switch (result.outcome) {
    case 'imported':
    case 'duplicate':
      return <ImportedDayRow {...result} />;
    case 'canceled':
      return <FileRow fileName={fileName} icon="cancel" message={t('import.canceled')} />;
    case 'failed':
      return <FileRow fileName={fileName} message={t(`errors.${result.cause}`)} />;
    case 'refused': {
      const message = t(`import.refusal.${result.code}`, {
        dayPointCount: formatCount(MAX_POINT_COUNT).text,
        filePointCount: formatCount(MAX_GPX_POINT_COUNT).text,
        trackSizeMb: MAX_TRACK_SIZE_MB,
        archiveSizeMb: MAX_ARCHIVE_SIZE_MB,
      });
      return <FileRow fileName={fileName} message={message} />;
    }
  }
}
