import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { addMinutes, type TimeOfDay } from '@core/plannedRoute/timing';
import { ConfirmDialog } from '@features/common/dialogs/ConfirmDialog';
import { useFormatter } from '@features/common/useFormatter';
import { AppText } from '@ui/components/AppText';
import { Button } from '@ui/components/Button';
import { Row } from '@ui/components/Layout';

import { formatTimeOfDay } from './formatTimeOfDay';

const DEFAULT_ARRIVAL_TIME: TimeOfDay = { hour: 16, minute: 0 };
const ADJUSTMENTS = [
  { label: '−1 h', offsetMin: -60 },
  { label: '−5 min', offsetMin: -5 },
  { label: '+5 min', offsetMin: 5 },
  { label: '+1 h', offsetMin: 60 },
];

interface ArrivalTimeDialogProps {
  initialTime: TimeOfDay | null;
  onConfirm: (time: TimeOfDay) => void;
  onClose: () => void;
}

/** Uses buttons, because a wheel or dial picker is hard to operate with gloves. */
export function ArrivalTimeDialog({
  initialTime,
  onConfirm,
  onClose,
}: ArrivalTimeDialogProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [time, setTime] = useState(initialTime ?? DEFAULT_ARRIVAL_TIME);
  return (
    <ConfirmDialog
      title={t('planner.arrival.title')}
      message={t('planner.openingUnknown')}
      confirmLabel={t('common.done')}
      onConfirm={() => onConfirm(time)}
      onClose={onClose}
    >
      <AppText aria-live="polite" variant="figureHero" align="center">
        {formatTimeOfDay(time, formatter)}
      </AppText>
      <Row gap="sm">
        {ADJUSTMENTS.map(({ label, offsetMin }) => (
          <Button
            key={label}
            label={label}
            variant="outlined"
            size="primary"
            onPress={() => setTime(addMinutes(time, offsetMin))}
            style={{ flexGrow: 1, paddingHorizontal: 0 }}
          />
        ))}
      </Row>
    </ConfirmDialog>
  );
}
