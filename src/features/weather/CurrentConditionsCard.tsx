import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SkiArea } from '@core/area/types';
import { findToday } from '@core/weather/forecastDays';
import type { Forecast } from '@core/weather/types';
import { useCurrentTime } from '@features/common/useCurrentTime';
import { useFormatter } from '@features/common/useFormatter';
import { AppText } from '@ui/components/AppText';
import { SummaryCard } from '@ui/components/Card';
import { Column, Row } from '@ui/components/Layout';
import { Stat, StatGrid } from '@ui/components/Stat';
import { useIsCompact } from '@ui/theme';

import { WeatherIcon } from './WeatherIcon';
import { formatOptional, getConditionLabel } from './weatherLabels';

interface CurrentConditionsCardProps {
  forecast: Forecast;
  area: SkiArea | undefined;
}

export function CurrentConditionsCard({ forecast, area }: CurrentConditionsCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatHeight, formatSnowDepth, formatSpeed, formatTemperature } = useFormatter();
  const iconSize = useIsCompact() ? 56 : 72;
  const snowfallCm = findToday(forecast, useCurrentTime())?.snowfallCm ?? null;
  const { current } = forecast;
  const levels = [
    { name: t('weather.top'), elevM: area?.topElevM, temperatureC: current.topTemperatureC },
    { name: t('weather.base'), elevM: area?.baseElevM, temperatureC: current.baseTemperatureC },
  ];

  return (
    <SummaryCard>
      <Row gap="xl">
        {levels.map(({ name, elevM, temperatureC }) => (
          <Column key={name}>
            <Stat
              isInverse
              size="headline"
              label={name}
              quantity={formatOptional(temperatureC, formatTemperature, t)}
            />
            {elevM !== undefined && (
              <AppText variant="caption" color="onInverseSecondary">
                {formatHeight(elevM).text}
              </AppText>
            )}
          </Column>
        ))}
        <Column
          fill
          align="flex-end"
          accessible
          role="img"
          aria-label={getConditionLabel(current.weatherCode, t)}
        >
          <WeatherIcon weatherCode={current.weatherCode} size={iconSize} color="inverseSecondary" />
        </Column>
      </Row>
      <StatGrid
        isInverse
        size="small"
        stats={[
          {
            label: t('weather.snowToday'),
            quantity: formatOptional(snowfallCm, formatSnowDepth, t),
          },
          {
            label: t('weather.wind'),
            quantity: formatOptional(current.windSpeedKmh, formatSpeed, t),
          },
          {
            label: t('weather.freezing'),
            quantity: formatOptional(current.freezingLevelM, formatHeight, t),
          },
        ]}
      />
    </SummaryCard>
  );
}
