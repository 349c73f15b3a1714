import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapFeature } from '@core/area/types';
import { useAccount } from '@features/common/appContext';
import { getFeatureName } from '@features/common/featureLabels';
import { useAsyncData } from '@features/common/useAsyncData';
import { DownloadButton } from '@features/offlineMaps/DownloadButton';
import { PlanRouteButton } from '@features/planner/PlanRouteButton';
import { RecordButton } from '@features/recording/RecordButton';
import { MapScaffold } from '@features/skiMap/MapScaffold';
import { useAreaMap } from '@features/skiMap/useAreaMap';
import { WeatherTeaser } from '@features/weather/WeatherTeaser';
import { AppText } from '@ui/components/AppText';

export function MapScreen(): ReactNode {
  const { t } = useTranslation();
  const { areaCatalog } = useAccount();
  const nearest = useAsyncData(
    useCallback(() => areaCatalog.findNearestAreas({ lat: 45.62, lon: 14.72 }), [areaCatalog]),
  );
  const { data } = useAreaMap(nearest.data?.matches[0]?.area.id ?? null);
  const cameraTarget = useMemo(() => (data ? { bounds: data.area.bbox } : null), [data]);
  const [feature, setFeature] = useState<MapFeature | null>(null);
  return (
    <MapScaffold isTab map={{ ...data, cameraTarget, onPress: setFeature }} topControls={null}>
      <AppText variant="sheetTitle">
        {feature ? getFeatureName(feature.properties, t) : data?.area.name}
      </AppText>
      {data && <WeatherTeaser area={data.area} />}
      <RecordButton />
      {data && <PlanRouteButton area={data.area} />}
      {data && <DownloadButton area={data.area} />}
    </MapScaffold>
  );
}
