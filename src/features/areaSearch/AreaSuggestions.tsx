import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createMatch } from '@core/area/areaSearch';
import type { SkiArea } from '@core/area/types';
import type { LatLon } from '@core/geo/types';
import { useAccount } from '@features/common/appContext';
import { ErrorState, LoadingState } from '@features/common/LoadStates';
import { useAsyncData } from '@features/common/useAsyncData';
import { EmptyState } from '@ui/components/EmptyState';

import { AreaList } from './AreaList';

const MAX_NEARBY_AREA_COUNT = 6;

interface AreaSuggestionsProps {
  position: LatLon | null;
  onSelect: (area: SkiArea) => void;
}

/** Recent and nearby areas. They load separately, so the recent ones never wait for the network. */
export function AreaSuggestions({ position, onSelect }: AreaSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const { areaCatalog } = useAccount();
  const recentAreas = useAsyncData(areaCatalog.getRecentAreas);
  const nearestAreas = useAsyncData(
    useCallback(
      async () => position && areaCatalog.findNearestAreas(position),
      [areaCatalog, position],
    ),
  );

  if (recentAreas.status === 'error') {
    return <ErrorState error={recentAreas.error} onRetry={recentAreas.reload} />;
  }
  const recentMatches = (recentAreas.data ?? []).map((area) => createMatch(area, position));
  const recentIds = new Set(recentMatches.map(({ area }) => area.id));
  const nearbyMatches = (nearestAreas.data?.matches ?? [])
    .filter(({ area }) => !recentIds.has(area.id))
    .slice(0, MAX_NEARBY_AREA_COUNT);

  if (recentMatches.length > 0 || nearbyMatches.length > 0) {
    return (
      <>
        <AreaList title={t('areaSearch.recent')} matches={recentMatches} onSelect={onSelect} />
        <AreaList title={t('areaSearch.nearby')} matches={nearbyMatches} onSelect={onSelect} />
      </>
    );
  }
  return recentAreas.status === 'loading' || nearestAreas.status === 'loading' ? (
    <LoadingState blockHeights={[60, 60, 60]} />
  ) : (
    <EmptyState title={t('areaSearch.promptTitle')} message={t('areaSearch.prompt')} />
  );
}
