import { useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SkiArea } from '@core/area/types';
import type { ForecastState } from '@core/weather/types';
import { useAccount } from '@features/common/appContext';
import { ErrorState, LoadingState } from '@features/common/LoadStates';
import { navigateBack } from '@features/common/navigateBack';
import { Screen, ScreenScrollView } from '@features/common/Screen';
import { useAction } from '@features/common/useAction';
import { useAsyncData } from '@features/common/useAsyncData';
import { AppText } from '@ui/components/AppText';
import { Banner } from '@ui/components/Banner';
import { Button } from '@ui/components/Button';
import { EmptyState } from '@ui/components/EmptyState';
import { Icon } from '@ui/components/Icon';
import { Column, Row } from '@ui/components/Layout';

import { CurrentConditionsCard } from './CurrentConditionsCard';
import { ForecastTable } from './ForecastTable';
import { useForecast } from './useForecast';
import { WeatherCredit } from './WeatherCredit';
import { getAgeLabel } from './weatherLabels';

interface ForecastContentProps {
  state: ForecastState;
  area: SkiArea | undefined;
  onRetry: () => Promise<void>;
}

function ForecastContent({ state, area, onRetry }: ForecastContentProps): ReactNode {
  const { t } = useTranslation();
  const retry = useAction(onRetry);

  if (state.status === 'unavailableOffline') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('weather.offlineTitle')}
        message={t('weather.offlineMessage')}
      >
        <Button label={t('common.retry')} isLoading={retry.isPending} onPress={() => retry.run()} />
      </EmptyState>
    );
  }
  if (state.status === 'unavailableForArea') {
    return (
      <EmptyState
        icon="weather-cloudy-alert"
        title={t('weather.noDataTitle')}
        message={t('weather.noDataMessage')}
      >
        <Button variant="outlined" label={t('common.close')} onPress={navigateBack} />
      </EmptyState>
    );
  }
  return (
    <>
      {state.status === 'cached' && (
        <Banner
          tone="warning"
          icon="history"
          message={t('weather.cached', { age: getAgeLabel(state.ageMs, t) })}
        />
      )}
      <CurrentConditionsCard forecast={state.forecast} area={area} />
      <ForecastTable forecast={state.forecast} />
    </>
  );
}

function WeatherNotes({ state }: { state: ForecastState | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm" align="flex-start">
      <Icon name="information-outline" size={20} color="textSecondary" />
      <Column fill gap="xs">
        <AppText variant="secondary" color="textSecondary">
          {t('weather.liftStatusNote')}
        </AppText>
        {state?.status === 'fresh' && (
          <AppText variant="caption" color="textSecondary">
            {t('weather.updated', { age: getAgeLabel(state.ageMs, t) })}
          </AppText>
        )}
        {state && 'forecast' in state && <WeatherCredit />}
      </Column>
    </Row>
  );
}

export function WeatherScreen(): ReactNode {
  const { t } = useTranslation();
  const { areaId } = useLocalSearchParams<{ areaId: string }>();
  const { areaCatalog, forecastCache } = useAccount();
  const forecast = useForecast(areaId);
  // The area supplies only a name and elevations, so the forecast does not wait for it.
  const area = useAsyncData(useCallback(() => areaCatalog.getArea(areaId), [areaCatalog, areaId]));

  async function refreshForecast(): Promise<void> {
    await forecastCache.getForecast(areaId);
    forecast.reload();
    area.reload();
  }

  return (
    <Screen
      title={area.data ? t('weather.areaTitle', { area: area.data.name }) : t('weather.title')}
    >
      <ScreenScrollView onRefresh={refreshForecast}>
        {forecast.status === 'loading' && <LoadingState blockHeights={[170, 446]} />}
        {forecast.status === 'error' && (
          <ErrorState error={forecast.error} onRetry={forecast.reload} />
        )}
        {forecast.status === 'success' && (
          <ForecastContent state={forecast.data} area={area.data} onRetry={refreshForecast} />
        )}
        <WeatherNotes state={forecast.data} />
      </ScreenScrollView>
    </Screen>
  );
}
