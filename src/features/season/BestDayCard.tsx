import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DaySummary } from '@core/day/types';
import { DayRow } from '@features/logbook/DayRow';
import { Card } from '@ui/components/Card';
import { SectionLabel } from '@ui/components/SectionLabel';
import { spacing } from '@ui/tokens';

export function BestDayCard({ day }: { day: DaySummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={{ paddingVertical: spacing.xs, gap: 0 }}>
      <SectionLabel>{t('season.bestDay')}</SectionLabel>
      <DayRow day={day} />
    </Card>
  );
}
