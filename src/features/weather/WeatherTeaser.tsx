import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SkiArea } from '@core/area/types';
import type { Formatter } from '@core/format/formatter';
import { findToday } from '@core/weather/forecastDays';
import type { AvailableForecast } from '@core/weather/types';
import { useCurrentTime } from '@features/common/useCurrentTime';
import { useFormatter } from '@features/common/useFormatter';
import { AppText } from '@ui/components/AppText';
import { Icon } from '@ui/components/Icon';
import { Column } from '@ui/components/Layout';
import { Touchable } from '@ui/components/Touchable';
import { useColors, useIsCompact } from '@ui/theme';
import { radii, spacing, touchTargets } from '@ui/tokens';

import { useForecast } from './useForecast';
import { WeatherCredit } from './WeatherCredit';
import { WeatherIcon } from './WeatherIcon';
import { formatOptional, getAgeLabel, getConditionLabel, hasSnowfall } from './weatherLabels';

/** Includes the credit, so that the sheet keeps its height when the forecast arrives. */
const MIN_TEASER_HEIGHT = 66;

interface TeaserButtonProps {
  areaId: string;
  weatherCode: number | null;
  title: string;
  caption: string;
  label: string;
}

function TeaserButton({
  areaId,
  weatherCode,
  title,
  caption,
  label,
}: TeaserButtonProps): ReactNode {
  const colors = useColors();
  const isCompact = useIsCompact();
  return (
    <Touchable
      aria-label={label}
      onPress={() => router.navigate(`/weather/${areaId}`)}
      style={[styles.button, { backgroundColor: colors.secondaryContainer }]}
    >
      <WeatherIcon weatherCode={weatherCode} size={isCompact ? 24 : 28} />
      <Column>
        <AppText variant="bodyStrong" color="secondary">
          {title}
        </AppText>
        <AppText variant="captionStrong" color="secondary">
          {caption}
        </AppText>
      </Column>
      {!isCompact && <Icon name="chevron-right" size={20} color="secondary" />}
    </Touchable>
  );
}

function getCaption(
  { status, forecast, ageMs }: AvailableForecast,
  currentTime: number,
  formatter: Formatter,
  t: TFunction,
): string {
  if (status === 'cached') {
    return getAgeLabel(ageMs, t);
  }
  const snowfallCm = findToday(forecast, currentTime)?.snowfallCm ?? 0;
  return hasSnowfall(snowfallCm, formatter)
    ? t('weather.snowfallToday', { snowfall: formatter.formatSnowDepth(snowfallCm).text })
    : t('weather.atTop');
}

function ForecastTeaser({
  areaId,
  state,
}: {
  areaId: string;
  state: AvailableForecast;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { weatherCode, topTemperatureC } = state.forecast.current;
  const temperature = formatOptional(topTemperatureC, formatter.formatTemperature, t);
  const caption = getCaption(state, useCurrentTime(), formatter, t);
  const description = [getConditionLabel(weatherCode, t), temperature.text, caption].join(', ');
  return (
    <>
      <TeaserButton
        areaId={areaId}
        weatherCode={weatherCode}
        title={temperature.value}
        caption={caption}
        label={`${t('weather.title')}: ${description}`}
      />
      <WeatherCredit isCompact />
    </>
  );
}

export function WeatherTeaser({ area }: { area: SkiArea }): ReactNode {
  const { t } = useTranslation();
  const { status, data: state } = useForecast(area.id);
  const placeholder = t(status === 'loading' ? 'common.loading' : 'weather.noForecast');
  return (
    <Column style={styles.teaser}>
      {state && 'forecast' in state ? (
        <ForecastTeaser areaId={area.id} state={state} />
      ) : (
        <TeaserButton
          areaId={area.id}
          weatherCode={null}
          title={t('weather.title')}
          caption={placeholder}
          label={`${t('weather.title')}: ${placeholder}`}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  teaser: { minHeight: MIN_TEASER_HEIGHT },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: touchTargets.standard,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
});
