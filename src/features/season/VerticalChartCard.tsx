import { reverse } from 'd3-array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DaySummary } from '@core/day/types';
import { getStartDate } from '@core/season/seasonDays';
import { useFormatter } from '@features/common/useFormatter';
import { BarChart, BarLabels } from '@ui/charts/BarChart';
import { Card } from '@ui/components/Card';
import { Column } from '@ui/components/Layout';

import { CardHeader } from './CardHeader';

interface VerticalChartCardProps {
  /** Newest first. */
  days: readonly DaySummary[];
  bestDay: DaySummary;
}

export function VerticalChartCard({ days, bestDay }: VerticalChartCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const ascendingDays = reverse(days);
  const vertical = formatter.formatHeight(bestDay.verticalM).text;
  const dayCount = t('common.dayCount', { count: days.length });
  return (
    <Card>
      <CardHeader
        title={t('season.verticalPerDay')}
        detail={t('season.bestVertical', { vertical })}
      />
      <Column gap="xs">
        <BarChart
          label={t('season.chartLabel', { dayCount, vertical })}
          bars={ascendingDays.map((day) => ({
            value: day.verticalM,
            isHighlighted: day === bestDay,
          }))}
          height={112}
        />
        <BarLabels
          items={ascendingDays}
          formatLabel={(day) => formatter.formatDate(getStartDate(day), 'dayMonth')}
        />
      </Column>
    </Card>
  );
}
