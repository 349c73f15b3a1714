import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DayHeader } from '@core/day/types';
import type { Quantity } from '@core/format/quantityFormatter';
import { getStartDate } from '@core/season/seasonDays';
import { useFormatter } from '@features/common/useFormatter';
import { getDayTitle } from '@features/logbook/dayLabels';
import { AppText } from '@ui/components/AppText';
import type { IconName } from '@ui/components/Icon';
import { IconBadge } from '@ui/components/IconBadge';
import { ListRow } from '@ui/components/ListRow';
import { useIsCompact } from '@ui/theme';

interface RecordRowProps {
  title: string;
  icon: IconName;
  quantity: Quantity;
  day: DayHeader;
  onPress: () => void;
}

export function RecordRow({ title, icon, quantity, day, onPress }: RecordRowProps): ReactNode {
  const { t } = useTranslation();
  const date = useFormatter().formatDate(getStartDate(day), 'dayMonthYear');
  const isCompact = useIsCompact();
  const figure = <AppText variant="figureSmall">{quantity.text}</AppText>;
  return (
    <ListRow
      title={title}
      leading={<IconBadge icon={icon} />}
      trailing={!isCompact && figure}
      onPress={onPress}
    >
      {isCompact && figure}
      <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
        {getDayTitle(day, t)}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {date}
      </AppText>
    </ListRow>
  );
}
