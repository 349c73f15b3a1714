import { useCallback, type ReactNode } from 'react';

import type { DaySummary } from '@core/day/types';
import { useAccount } from '@features/common/appContext';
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
  const { data: thumbnail = [] } = useAsyncData(
    useCallback(() => daysStore.getState().readThumbnail(day.id), [daysStore, day]),
  );
  return (
    <LineThumbnail
      lines={thumbnail.map((coordinates) => ({ coordinates, color: colors[color] }))}
      size={size}
    />
  );
}
