import { useMemo, useState } from 'react';

import { isLineFeature } from '@core/area/features';
import type { MapFeature } from '@core/area/types';
import type { LatLon } from '@core/geo/types';
import { summarizeRoute, type RouteSummary } from '@core/plannedRoute/summary';
import type { Pace } from '@core/plannedRoute/timing';
import type { PlannedRoute } from '@core/plannedRoute/types';
import { useIsPro } from '@features/paywall/useIsPro';
import type { AreaMap } from '@features/skiMap/useAreaMap';
import type { CameraTarget } from '@services/mapView';

import { useDraftEditor, type DraftEditor } from './draft/useDraftEditor';
import { useRouteDraft, type RouteDraft } from './draft/useRouteDraft';
import { useRouteFinder, type RouteFinder } from './finder/useRouteFinder';
import { usePace } from './usePace';
import { usePlannerCamera } from './usePlannerCamera';
import { useRouteNetwork } from './useRouteNetwork';

export const PLANNER_MODES = ['manual', 'search'] as const;
type PlannerMode = (typeof PLANNER_MODES)[number];

export interface Planner extends AreaMap {
  isPro: boolean;
  mode: PlannerMode;
  draft: RouteDraft;
  /** Null without Pro, and until the network is built. */
  editor: DraftEditor | null;
  finder: RouteFinder;
  pace: Pace;
  /** The route of the current mode. */
  summary: RouteSummary;
  cameraTarget: CameraTarget;
  setMode: (mode: PlannerMode) => void;
  openSavedRoute: (route: PlannedRoute) => void;
  handleMapPress: (feature: MapFeature | null, position: LatLon) => void;
}

export function usePlanner({ area, features }: AreaMap, destinationId?: string): Planner {
  const isPro = useIsPro();
  const [selectedMode, setMode] = useState<PlannerMode>(destinationId ? 'search' : 'manual');
  const [initialDestination] = useState(
    () => features.find(({ properties }) => properties.id === destinationId) ?? null,
  );
  const mode = isPro ? selectedMode : 'manual';

  const network = useRouteNetwork(features, isPro);
  const draft = useRouteDraft(area.id);
  const editor = useDraftEditor(network, draft);
  const finder = useRouteFinder(network, initialDestination);
  const pace = usePace();

  const foundRoute = mode === 'search' ? finder.route : null;
  const summary = useMemo(
    () => summarizeRoute(foundRoute ?? { steps: mode === 'manual' ? draft.steps : [] }, pace),
    [foundRoute, mode, draft.steps, pace],
  );
  const { cameraTarget, fitSteps } = usePlannerCamera(area.bbox, foundRoute);

  return {
    area,
    features,
    isPro,
    mode,
    draft,
    editor,
    finder,
    pace,
    summary,
    cameraTarget,
    setMode,
    openSavedRoute({ id, steps }) {
      draft.openRoute(id);
      fitSteps(steps);
    },
    handleMapPress(feature, position) {
      if (mode === 'search') {
        finder.handleMapPress(feature, position);
      } else if (feature && isLineFeature(feature)) {
        editor?.appendFeature(feature);
      }
    },
  };
}
