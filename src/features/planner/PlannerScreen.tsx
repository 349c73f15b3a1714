import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, LoadingState } from '@features/common/LoadStates';
import { MapBackButton } from '@features/common/MapBackButton';
import { Screen, ScreenScrollView } from '@features/common/Screen';
import { useAreaMap, type AreaMap } from '@features/skiMap/useAreaMap';
import { Banner } from '@ui/components/Banner';
import { Button } from '@ui/components/Button';
import { SegmentedControl } from '@ui/components/SegmentedControl';

import { DraftActions } from './draft/DraftActions';
import { DraftControls } from './draft/DraftControls';
import { DraftPanel } from './draft/DraftPanel';
import { UnsavedChangesGuard } from './draft/UnsavedChangesGuard';
import { FinderActions } from './finder/FinderActions';
import { FinderPanel } from './finder/FinderPanel';
import { PlannerLayout } from './PlannerLayout';
import { PLANNER_MODES, usePlanner } from './usePlanner';
import { usePlannerMap } from './usePlannerMap';

const COLLAPSED_FRACTIONS = { manual: 0.5, search: 0.6 };

function ProNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Banner icon="lock-outline" message={t('planner.locked.message')} />
      <Button
        label={t('planner.locked.action')}
        variant="accent"
        onPress={() => router.navigate('/paywall')}
      />
    </>
  );
}

function AreaPlanner({
  areaMap,
  destinationId,
}: {
  areaMap: AreaMap;
  destinationId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const planner = usePlanner(areaMap, destinationId);
  const map = usePlannerMap(planner);
  const { area, draft, finder, mode } = planner;
  const isManual = mode === 'manual';
  return (
    <PlannerLayout
      map={map}
      collapsedFraction={COLLAPSED_FRACTIONS[mode]}
      hasFixedHeight={isManual && planner.isPro}
      topControls={
        <>
          <MapBackButton />
          {isManual && <DraftControls draft={draft} isEditable={planner.isPro} />}
        </>
      }
      footer={
        isManual ? (
          draft.steps.length > 0 && <DraftActions planner={planner} />
        ) : (
          <FinderActions areaId={area.id} finder={finder} />
        )
      }
    >
      {planner.isPro ? (
        <SegmentedControl
          label={t('planner.title')}
          options={PLANNER_MODES.map((value) => ({ value, label: t(`planner.mode.${value}`) }))}
          value={mode}
          onChange={planner.setMode}
        />
      ) : (
        <ProNotice />
      )}
      {isManual ? <DraftPanel planner={planner} /> : <FinderPanel planner={planner} />}
      <UnsavedChangesGuard isEnabled={draft.hasUnsavedChanges} />
    </PlannerLayout>
  );
}

export function PlannerScreen(): ReactNode {
  const { t } = useTranslation();
  const { areaId, destinationId } = useLocalSearchParams<{
    areaId: string;
    destinationId?: string;
  }>();
  const areaMap = useAreaMap(areaId);
  if (areaMap.data) {
    return <AreaPlanner key={destinationId} areaMap={areaMap.data} destinationId={destinationId} />;
  }
  return (
    <Screen title={t('planner.title')}>
      <ScreenScrollView>
        {areaMap.status === 'error' ? (
          <ErrorState error={areaMap.error} onRetry={areaMap.reload} />
        ) : (
          <LoadingState blockHeights={[360, 48, 80]} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
