import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getRecordedDurationMs } from '@core/day/activeDay';
import type { ActiveDay } from '@core/day/types';
import { MS_PER_SECOND } from '@core/time/constants';
import { useCurrentTime } from '@features/common/useCurrentTime';
import { useFormatter } from '@features/common/useFormatter';
import { AppText } from '@ui/components/AppText';
import type { ColorName } from '@ui/tokens';

export function RecordingTimer({ day, color }: { day: ActiveDay; color?: ColorName }): ReactNode {
  const { t } = useTranslation();
  const durationMs = getRecordedDurationMs(day, useCurrentTime(MS_PER_SECOND));
  const { text } = useFormatter().formatTimer(durationMs / MS_PER_SECOND);
  return (
    <AppText aria-label={`${t('stats.time')}: ${text}`} variant="figureSmall" color={color}>
      {text}
    </AppText>
  );
}
