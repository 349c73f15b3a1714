import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SkiArea } from '@core/area/types';
import { getErrorCause } from '@core/errors/errorCause';
import { LoadingState } from '@features/common/LoadStates';
import type { AsyncData } from '@features/common/useAsyncData';
import { useFormatter } from '@features/common/useFormatter';
import { DownloadButton } from '@features/offlineMaps/DownloadButton';
import { PlanRouteButton } from '@features/planner/PlanRouteButton';
import { RecordButton } from '@features/recording/RecordButton';
import { WeatherTeaser } from '@features/weather/WeatherTeaser';
import type { AreaSelection } from '@state/selectedAreaStore';
import { AppText } from '@ui/components/AppText';
import { Banner } from '@ui/components/Banner';
import { Column, Row } from '@ui/components/Layout';
import { useIsCompact } from '@ui/theme';

import { NoAreaNotice } from './NoAreaNotice';

function AreaHeader({ area }: { area: SkiArea }): ReactNode {
  const { t } = useTranslation();
  const { formatHeight } = useFormatter();
  const elevationRange = `${formatHeight(area.baseElevM).value}–${formatHeight(area.topElevM).text}`;
  return (
    <Row gap="sm">
      <Column fill>
        <AppText role="heading" variant={useIsCompact() ? 'title' : 'sheetTitle'} numberOfLines={3}>
          {area.name}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {elevationRange} · {t('map.liftCount', { count: area.liftCount })}
        </AppText>
      </Column>
      <WeatherTeaser area={area} />
    </Row>
  );
}

function LoadErrorBanner({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const cause = getErrorCause(error);
  const action = { label: t('common.retry'), onPress: onRetry };
  return cause === 'offline' ? (
    <Banner icon="cloud-off-outline" message={t('map.featuresOffline')} action={action} />
  ) : (
    <Banner tone="error" message={t(`errors.${cause}`)} action={action} />
  );
}

/** Side by side where both labels fit on one line, else stacked. */
function AreaActions({ area }: { area: SkiArea }): ReactNode {
  return (
    <Row gap="sm" align="stretch" style={styles.actions}>
      <View style={styles.action}>
        <PlanRouteButton area={area} />
      </View>
      <View style={styles.action}>
        <DownloadButton area={area} />
      </View>
    </Row>
  );
}

interface AreaSheetProps {
  selection: AreaSelection;
  area: SkiArea | null;
  areaMap: AsyncData<unknown>;
  onLocate: () => void;
}

/** `RecordButton` stays mounted in every state, so a selection change cannot close its dialogs. */
export function AreaSheet({ selection, area, areaMap, onLocate }: AreaSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {area && <AreaHeader area={area} />}
      {selection.type === 'loading' && <LoadingState blockHeights={[52]} />}
      {selection.type === 'empty' && (
        <NoAreaNotice nearestMatch={selection.nearestMatch} isFromCache={selection.isFromCache} />
      )}
      {selection.type === 'suggested' && (
        <Banner
          icon="map-marker-question-outline"
          message={t('map.suggestion')}
          action={{ label: t('map.useLocation'), onPress: onLocate }}
        />
      )}
      {areaMap.status === 'error' && (
        <LoadErrorBanner error={areaMap.error} onRetry={areaMap.reload} />
      )}
      <RecordButton />
      {area && <AreaActions key={area.id} area={area} />}
    </>
  );
}

const styles = StyleSheet.create({ actions: { flexWrap: 'wrap' }, action: { flexGrow: 1 } });
