import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { LineFeature } from '@core/area/types';
import { appendStep, connectStep, removeStep, type EditResult } from '@core/plannedRoute/editRoute';
import type { RouteNetwork } from '@core/plannedRoute/network';
import type { RouteAlternative, RouteOptions } from '@core/plannedRoute/search';
import { useAccount } from '@features/common/appContext';
import { useShowToast } from '@ui/components/Toast';

import type { RouteDraft } from './useRouteDraft';

interface FailedConnection {
  index: number;
  alternatives: RouteAlternative[];
}

export interface DraftEditor {
  failedConnection: FailedConnection | null;
  appendFeature: (feature: LineFeature) => void;
  removeStep: (index: number) => void;
  /** `options` defaults to the skier's stored limits. */
  connectStep: (index: number, options?: RouteOptions) => void;
  dismissFailedConnection: () => void;
}

/** Null without a network. */
export function useDraftEditor(
  network: RouteNetwork | null,
  { steps, applyEdit }: RouteDraft,
): DraftEditor | null {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const storedOptions = useStore(useAccount().plannedRoutesStore, (state) => state.routeOptions);
  const [failedConnection, setFailedConnection] = useState<FailedConnection | null>(null);

  function applyResult(result: EditResult): void {
    if (result.status === 'edited') {
      applyEdit(result.steps);
    } else {
      showToast(t('planner.tooManySteps', { maxStepCount: result.maxStepCount }));
    }
  }

  if (network === null) {
    return null;
  }
  return {
    failedConnection,
    appendFeature: (feature) => applyResult(appendStep(network, steps, feature)),
    removeStep: (index) => applyEdit(removeStep(network, steps, index)),
    connectStep(index, options = storedOptions) {
      const result = connectStep(network, steps, index, options);
      if (result.status === 'noRoute') {
        setFailedConnection({ index, alternatives: result.alternatives });
      } else {
        setFailedConnection(null);
        applyResult(result);
      }
    },
    dismissFailedConnection: () => setFailedConnection(null),
  };
}
