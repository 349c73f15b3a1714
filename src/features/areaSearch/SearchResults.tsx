import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SkiArea } from '@core/area/types';
import type { LatLon } from '@core/geo/types';
import { ErrorState, LoadingState } from '@features/common/LoadStates';
import { EmptyState } from '@ui/components/EmptyState';

import { AreaList } from './AreaList';
import { CachedResultsBanner } from './CachedResultsBanner';
import { useAreaSearch } from './useAreaSearch';

interface SearchResultsProps {
  query: string;
  position: LatLon | null;
  onSelect: (area: SkiArea) => void;
}

export function SearchResults({ query, position, onSelect }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const search = useAreaSearch(query, position);
  if (search.status === 'loading') {
    return <LoadingState blockHeights={[60, 60, 60]} />;
  }
  if (search.status === 'error') {
    return <ErrorState error={search.error} onRetry={search.reload} />;
  }
  const { matches, isFromCache } = search.data;
  return (
    <>
      {isFromCache && <CachedResultsBanner onRetry={search.reload} />}
      <AreaList matches={matches} onSelect={onSelect} />
      {matches.length === 0 && (
        <EmptyState
          icon="map-search-outline"
          title={t('areaSearch.noResultsTitle')}
          message={t('areaSearch.noResults')}
        />
      )}
    </>
  );
}
