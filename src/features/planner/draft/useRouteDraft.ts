import { useState } from 'react';

import type { PlannedRoute, RouteStep } from '@core/plannedRoute/types';

import { useSavedRoutes } from '../saved/useSavedRoutes';

const NO_STEPS: RouteStep[] = [];

export interface RouteDraft {
  steps: RouteStep[];
  /** The saved route that is open. Null for a new route. */
  savedRoute: PlannedRoute | null;
  canUndo: boolean;
  hasUnsavedChanges: boolean;
  applyEdit: (steps: RouteStep[]) => void;
  undoEdit: () => void;
  /** Discards the edits. */
  openRoute: (routeId: string) => void;
  /** Discards the edits. */
  closeRoute: () => void;
}

export function useRouteDraft(areaId: string): RouteDraft {
  const [routeId, setRouteId] = useState<string | null>(null);
  const [revisions, setRevisions] = useState<RouteStep[][]>([]);
  const savedRoute = useSavedRoutes(areaId).find(({ id }) => id === routeId) ?? null;
  const steps = revisions.at(-1) ?? savedRoute?.steps ?? NO_STEPS;

  function resetDraft(newRouteId: string | null): void {
    setRouteId(newRouteId);
    setRevisions([]);
  }

  return {
    steps,
    savedRoute,
    canUndo: revisions.length > 0,
    hasUnsavedChanges: revisions.length > 0 && steps.length > 0,
    applyEdit: (newSteps) => setRevisions((current) => [...current, newSteps]),
    undoEdit: () => setRevisions((current) => current.slice(0, -1)),
    openRoute: resetDraft,
    closeRoute: () => resetDraft(null),
  };
}
