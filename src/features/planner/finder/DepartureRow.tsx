import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateDeparture, type TimeOfDay } from '@core/plannedRoute/timing';
import { useServices } from '@features/common/appContext';
import { useCurrentTime } from '@features/common/useCurrentTime';
import { useFormatter } from '@features/common/useFormatter';
import { ListCard } from '@ui/components/Card';
import { Icon } from '@ui/components/Icon';
import { IconButton } from '@ui/components/IconButton';
import { ListRow } from '@ui/components/ListRow';
import type { ColorName } from '@ui/tokens';

import { ArrivalTimeDialog } from './ArrivalTimeDialog';
import { formatTimeOfDay } from './formatTimeOfDay';

interface DepartureText {
  title: string;
  subtitle: string;
  titleColor?: ColorName;
}

function useDepartureText(durationSec: number, arrivalTime: TimeOfDay | null): DepartureText {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowT = useCurrentTime();
  const utcOffsetMin = useServices().clock.getUtcOffsetMin(nowT);
  if (arrivalTime === null) {
    return { title: t('planner.arrival.prompt'), subtitle: t('planner.arrival.hint') };
  }
  const time = formatTimeOfDay(arrivalTime, formatter);
  const { departureT, earliestArrivalT, isLate } = calculateDeparture({
    durationSec,
    arrivalTime,
    nowT,
    utcOffsetMin,
  });
  if (isLate) {
    return {
      title: t('planner.arrival.late', { time }),
      subtitle: t('planner.arrival.earliest', {
        time: formatter.formatClockTime(earliestArrivalT, utcOffsetMin),
      }),
      titleColor: 'warning',
    };
  }
  return {
    title: t('planner.arrival.leaveBy', {
      time: formatter.formatClockTime(departureT, utcOffsetMin),
    }),
    subtitle: t('planner.arrival.target', { time }),
  };
}

interface DepartureRowProps {
  durationSec: number;
  arrivalTime: TimeOfDay | null;
  onChange: (arrivalTime: TimeOfDay | null) => void;
}

export function DepartureRow({ durationSec, arrivalTime, onChange }: DepartureRowProps): ReactNode {
  const { t } = useTranslation();
  const text = useDepartureText(durationSec, arrivalTime);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          {...text}
          leading={<Icon name="clock-outline" color={text.titleColor ?? 'secondary'} />}
          onPress={() => setIsDialogOpen(true)}
          actions={
            arrivalTime && (
              <IconButton
                icon="close"
                label={t('planner.arrival.clear')}
                color="textSecondary"
                onPress={() => onChange(null)}
              />
            )
          }
        />
      </ListCard>
      {isDialogOpen && (
        <ArrivalTimeDialog
          initialTime={arrivalTime}
          onConfirm={onChange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
