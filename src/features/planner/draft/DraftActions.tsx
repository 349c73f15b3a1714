import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFeatureName, getSequenceName } from '@features/common/featureLabels';
import { Banner } from '@ui/components/Banner';

import { FollowButton } from '../route/FollowButton';
import { SaveRouteButton } from '../saved/SaveRouteButton';
import type { Planner } from '../usePlanner';

export function DraftActions({ planner }: { planner: Planner }): ReactNode {
  const { t } = useTranslation();
  const { area, draft, editor, summary } = planner;
  const { savedRoute, steps } = draft;
  const features = steps.map(({ feature }) => feature);
  const unconnectedStep = summary.steps.findLast(({ isConnected }) => !isConnected);
  return (
    <>
      {editor && unconnectedStep && (
        <Banner
          tone="warning"
          message={t('planner.gap', { name: getFeatureName(unconnectedStep.feature, t) })}
          action={{
            label: t('planner.connect'),
            onPress: () => editor.connectStep(unconnectedStep.number - 1),
          }}
        />
      )}
      {savedRoute && !draft.hasUnsavedChanges ? (
        <FollowButton route={savedRoute} />
      ) : (
        <SaveRouteButton
          route={{
            id: savedRoute?.id,
            areaId: area.id,
            name: savedRoute?.name ?? getSequenceName(features, t),
            steps,
          }}
          label={t(savedRoute ? 'planner.saveChanges' : 'planner.saveRoute')}
          onSaved={draft.openRoute}
        />
      )}
    </>
  );
}
