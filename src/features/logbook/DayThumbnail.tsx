import { useCallback, useState, type ReactNode } from 'react';

import type { DaySummary } from '@core/day/types';
import { useAccount } from '@features/common/appContext';
import { IconThumbnail } from '@features/common/IconThumbnail';
import { useAsyncData } from '@features/common/useAsyncData';
import { LineThumbnail } from '@ui/components/LineThumbnail';
import { useColors } from '@ui/theme';
import type { ColorName } from '@ui/tokens';

interface DayThumbnailProps {
  day: DaySummary;
  size?: number;
  color?: ColorName;
}

/** Read per row, because a thumbnail is several times as large as a summary. */
export function DayThumbnail({ day, size, color = 'track' }: DayThumbnailProps): ReactNode {
  const colors = useColors();
  const { daysStore } = useAccount();
  const { data: thumbnail, reload } = useAsyncData(
    useCallback(() => daysStore.getState().readThumbnail(day.id), [daysStore, day.id]),
  );
  // `reload` keeps the previous lines visible while a changed day is read again.
  const [loadedDay, setLoadedDay] = useState(day);
  if (day !== loadedDay) {
    setLoadedDay(day);
    reload();
  }

  if (thumbnail?.length === 0) {
    return <IconThumbnail icon="map-marker-outline" size={size} />;
  }
  return (
    <LineThumbnail
      lines={(thumbnail ?? []).map((coordinates) => ({ coordinates, color: colors[color] }))}
      size={size}
    />
  );
}
