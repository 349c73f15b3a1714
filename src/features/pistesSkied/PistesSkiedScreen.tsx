import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SkiArea } from '@core/area/types';
import type { PisteProgress } from '@core/season/pisteProgress';
import { ErrorState, LoadingState } from '@features/common/LoadStates';
import { MapBackButton } from '@features/common/MapBackButton';
import { Screen, ScreenScrollView } from '@features/common/Screen';
import { MapScaffold } from '@features/skiMap/MapScaffold';
import { AppText } from '@ui/components/AppText';
import { Banner } from '@ui/components/Banner';
import { Column } from '@ui/components/Layout';
import { ProgressBar } from '@ui/components/ProgressBar';
import { SegmentedControl } from '@ui/components/SegmentedControl';

import { RemainingPisteList } from './RemainingPisteList';
import { SelectedPisteChip } from './SelectedPisteChip';
import { usePisteMap } from './usePisteMap';
import { usePisteProgress } from './usePisteProgress';

interface ProgressSectionProps {
  area: SkiArea;
  progress: PisteProgress;
  onSelect: (pisteId: string) => void;
}

function ProgressSection({ area, progress, onSelect }: ProgressSectionProps): ReactNode {
  const { t } = useTranslation();
  const { skiedCount, totalCount, skiedFraction, remainingPistes } = progress;
  if (totalCount === 0) {
    return <Banner message={t('pistesSkied.noPistes')} />;
  }
  return (
    <Column gap="sm">
      <AppText variant="bodyStrong">
        {t('pistesSkied.progress', { skiedCount, count: totalCount })}
      </AppText>
      <ProgressBar label={t('pistesSkied.title')} fraction={skiedFraction} />
      <RemainingPisteList
        pistes={remainingPistes}
        convention={area.difficultyConvention}
        onSelect={onSelect}
      />
    </Column>
  );
}

export function PistesSkiedScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ areaId: string; season?: string }>();
  const [season, setSeason] = useState(params.season ?? null);
  const { areaMap, progress, failure } = usePisteProgress(params.areaId, season);
  const { mapProps, selectedPiste, selectPiste } = usePisteMap(areaMap, progress?.remainingPistes);
  const area = areaMap?.area;

  if (failure) {
    return (
      <Screen title={t('pistesSkied.title')}>
        <ScreenScrollView>
          <ErrorState error={failure.error} onRetry={failure.reload} />
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <MapScaffold
      map={mapProps}
      collapsedFraction={0.45}
      topControls={
        <>
          <MapBackButton />
          {area && selectedPiste && (
            <SelectedPisteChip
              piste={selectedPiste}
              convention={area.difficultyConvention}
              onClose={() => selectPiste(undefined)}
            />
          )}
        </>
      }
    >
      <AppText role="heading" variant="sheetTitle" numberOfLines={2}>
        {area?.name ?? t('pistesSkied.title')}
      </AppText>
      {params.season ? (
        <SegmentedControl
          label={t('common.season')}
          options={[
            { value: params.season, label: params.season },
            { value: null, label: t('records.allTime') },
          ]}
          value={season}
          onChange={setSeason}
        />
      ) : null}
      {area && progress ? (
        <ProgressSection area={area} progress={progress} onSelect={selectPiste} />
      ) : (
        <LoadingState blockHeights={[40, 56, 56, 56]} />
      )}
    </MapScaffold>
  );
}
