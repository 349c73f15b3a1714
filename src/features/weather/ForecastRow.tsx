import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Quantity } from '@core/format/quantityFormatter';
import type { RelativeDay } from '@core/weather/forecastDays';
import type { ForecastDay } from '@core/weather/types';
import { useFormatter } from '@features/common/useFormatter';
import { Row } from '@ui/components/Layout';
import { useColors } from '@ui/theme';
import { spacing, touchTargets } from '@ui/tokens';

import { CellText, ForecastCells } from './ForecastCells';
import { WeatherIcon } from './WeatherIcon';
import { describeForecastDay, formatOptional, hasSnowfall } from './weatherLabels';

interface ValuePairProps {
  values: [primary: number | null, secondary: number | null];
  formatValue: (value: number) => Quantity;
  isStrong?: boolean;
}

function ValuePair({ values, formatValue, isStrong = false }: ValuePairProps): ReactNode {
  const { t } = useTranslation();
  const [primary, secondary] = values.map((value) => formatOptional(value, formatValue, t).value);
  return (
    <>
      <CellText variant={isStrong ? 'secondaryStrong' : 'secondary'}>{primary}</CellText>
      <CellText variant="caption" color="textSecondary">
        {secondary}
      </CellText>
    </>
  );
}

function Snowfall({ snowfallCm }: { snowfallCm: number | null }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const formatter = useFormatter();
  const { value } = formatOptional(snowfallCm, formatter.formatSnowDepth, t);
  return hasSnowfall(snowfallCm, formatter) ? (
    <View style={[styles.snowBadge, { backgroundColor: colors.secondaryContainer }]}>
      <CellText variant="secondaryStrong" color="secondary">
        {value}
      </CellText>
    </View>
  ) : (
    <View style={styles.snowBadge}>
      <CellText variant="secondary" color="textSecondary">
        {value}
      </CellText>
    </View>
  );
}

interface ForecastRowProps {
  day: ForecastDay;
  relativeDay: RelativeDay;
}

export function ForecastRow({ day, relativeDay }: ForecastRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDate, formatHeight, formatSpeed, formatTemperature } = formatter;
  const isPast = relativeDay === 'past';
  // A past day shows its date, because its weekday would read as next week's.
  const shortDate = formatDate(day.date, isPast ? 'dayMonth' : 'weekday');
  const todayLabel = relativeDay === 'today' ? t('common.today') : null;
  const spokenDate = todayLabel ?? formatDate(day.date, 'weekdayDayMonth');

  return (
    <Row
      accessible
      role="listitem"
      aria-label={`${spokenDate}: ${describeForecastDay(day, formatter, t)}`}
      style={styles.row}
    >
      <ForecastCells
        day={
          <>
            <CellText
              variant={isPast ? 'caption' : 'secondaryStrong'}
              color={isPast ? 'textSecondary' : 'textPrimary'}
              numberOfLines={isPast ? 2 : 1}
            >
              {todayLabel ?? shortDate}
            </CellText>
            <WeatherIcon weatherCode={day.weatherCode} />
          </>
        }
        top={
          <ValuePair
            isStrong
            values={[day.topMaxTemperatureC, day.topMinTemperatureC]}
            formatValue={formatTemperature}
          />
        }
        base={
          <ValuePair
            values={[day.baseMaxTemperatureC, day.baseMinTemperatureC]}
            formatValue={formatTemperature}
          />
        }
        snow={<Snowfall snowfallCm={day.snowfallCm} />}
        wind={<ValuePair values={[day.windSpeedKmh, day.windGustKmh]} formatValue={formatSpeed} />}
        freezing={
          <CellText variant="secondary">
            {formatOptional(day.freezingLevelM, formatHeight, t).value}
          </CellText>
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: touchTargets.standard, paddingVertical: 6 },
  snowBadge: { paddingHorizontal: 7, paddingVertical: 3, borderRadius: spacing.sm },
});
