import { filterPistesByLabels, type Piste } from '@core/area/pistes';
import type { PisteLabel, Run } from '@core/track/types';

export interface PisteProgress {
  skiedCount: number;
  totalCount: number;
  skiedFraction: number;
  remainingPistes: Piste[];
}

export function getDistinctPisteLabels(runs: readonly Run[]): PisteLabel[] {
  const labels = runs.flatMap((run) => run.pistes);
  return [
    ...new Map(labels.map((label) => [JSON.stringify([label.ref, label.name]), label])).values(),
  ];
}

export function getPisteProgress(
  pistes: readonly Piste[],
  skiedLabels: readonly PisteLabel[],
): PisteProgress {
  const skiedPistes = new Set(filterPistesByLabels(pistes, skiedLabels));
  return {
    skiedCount: skiedPistes.size,
    totalCount: pistes.length,
    skiedFraction: pistes.length === 0 ? 0 : skiedPistes.size / pistes.length,
    remainingPistes: pistes.filter((piste) => !skiedPistes.has(piste)),
  };
}
