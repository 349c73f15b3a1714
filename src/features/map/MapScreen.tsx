import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { toLatLon } from '@core/geo/distance';
import { useAccount } from '@features/common/appContext';
import { MapScaffold } from '@features/skiMap/MapScaffold';
import type { MapViewport } from '@services/mapView';

import { AreaSheet } from './AreaSheet';
import { FeatureSheet } from './FeatureSheet';
import { LoadingIndicator } from './LoadingIndicator';
import { LocationOffDialog } from './LocationOffDialog';
import { MapControls } from './MapControls';
import { useFeatureSelection } from './useFeatureSelection';
import { useOwnPosition } from './useOwnPosition';
import { useRefreshedAreaMap } from './useRefreshedAreaMap';

export function MapScreen(): ReactNode {
  const { selection, cameraTarget, browseRegion, fitCameraToPistes } = useStore(
    useAccount().selectedAreaStore,
  );
  const { position, locateUser, isLocationOff, dismissLocationOff } = useOwnPosition();
  const areaMap = useRefreshedAreaMap(selection.area?.id ?? null);
  const area = areaMap.data?.area ?? selection.area;
  const features = areaMap.data?.features;
  const { detail, highlight, selectFeature } = useFeatureSelection(features);

  useEffect(() => {
    if (cameraTarget && features) {
      fitCameraToPistes(features);
    }
  }, [cameraTarget, features, fitCameraToPistes]);

  function handleViewportChange({ center, bounds, isUserInteraction }: MapViewport): void {
    if (isUserInteraction) {
      void browseRegion({ center: toLatLon(center), bounds });
    }
  }

  return (
    <>
      <MapScaffold
        isTab
        map={{
          area,
          features,
          position,
          cameraTarget,
          ...highlight,
          onPress: selectFeature,
          onViewportChange: handleViewportChange,
        }}
        topControls={<MapControls area={area} onLocate={locateUser} />}
        sheetAccessory={area && areaMap.status === 'loading' && <LoadingIndicator />}
      >
        {area && detail ? (
          <FeatureSheet area={area} detail={detail} onClose={() => selectFeature(null)} />
        ) : (
          <AreaSheet selection={selection} area={area} areaMap={areaMap} onLocate={locateUser} />
        )}
      </MapScaffold>
      {isLocationOff && <LocationOffDialog onClose={dismissLocationOff} />}
    </>
  );
}
