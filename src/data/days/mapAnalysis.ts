/** A day is analyzed at once with the available map. Sync checks its area with the server later. */
import type { SkiArea } from '@core/area/types';
import { selectAreaPoints } from '@core/day/areaPoints';
import { analyzeTrack } from '@core/track/analyzeTrack';
import type { DayAnalysis, DayEdits, TrackPoint } from '@core/track/types';
import type { AccountContext } from '@data/accountContext';
import type { AreaCatalog } from '@data/areas/areaCatalog';
import { getNextUpdatedAt } from '@data/sync/collectionRows';
import { getUserScope, runUserTransaction } from '@data/sync/userScope';

import { type DayMapLoader, loadServerMap } from './dayMap';
import { type MapSource, readDay, readMapSource, setMapSource, updateDay } from './dayRepository';
import { loadDayPoints } from './trackRepository';

interface InitialAnalysis {
  area: SkiArea | null;
  analysis: DayAnalysis;
  mapSource: MapSource;
}

export async function analyzeNewDay(
  points: readonly TrackPoint[],
  edits: DayEdits,
  loadMap: DayMapLoader,
): Promise<InitialAnalysis> {
  const analysisWithoutMap = analyzeTrack(points, { edits });
  const { area, features } = await loadMap(selectAreaPoints(points, analysisWithoutMap));
  return features
    ? { area, analysis: analyzeTrack(points, { features, edits }), mapSource: 'cache' }
    : { area, analysis: analysisWithoutMap, mapSource: 'none' };
}

export async function applyDayEdits(
  context: AccountContext,
  catalog: AreaCatalog,
  { dayId, points, edits }: { dayId: string; points: readonly TrackPoint[]; edits: DayEdits },
): Promise<void> {
  const areaId = (await readDay(getUserScope(context), dayId))?.areaId;
  const features = areaId ? await catalog.getCachedFeatures(areaId) : null;
  const analysis = analyzeTrack(points, { features: features ?? [], edits });
  await runUserTransaction(context, async (scope) => {
    // Sync can assign another area while the features load.
    const isMapCurrent = features !== null && (await readDay(scope, dayId))?.areaId === areaId;
    await updateDay(scope, dayId, (day) => ({
      analysis,
      analysisUpdatedAt: getNextUpdatedAt(context.serverClock, day.analysisUpdatedAt),
    }));
    await setMapSource(scope, dayId, isMapCurrent ? 'cache' : 'none');
  });
}

/** Gives a day the server's area and an analysis with its map. Resolves with true if it changed. */
export async function applyServerMap(
  context: AccountContext,
  catalog: AreaCatalog,
  dayId: string,
): Promise<boolean> {
  const initialDay = await readDay(getUserScope(context), dayId);
  if (initialDay === null) {
    return false;
  }
  const points = await loadDayPoints(context, dayId);
  const { area, features } = await loadServerMap(
    catalog,
    selectAreaPoints(points, initialDay.analysis),
  );
  const areaId = area?.id ?? null;

  return runUserTransaction(context, async (scope) => {
    const isMapMissing = area !== null && (await readMapSource(scope, dayId)) === 'none';
    const isOutdated = isMapMissing || (await readDay(scope, dayId))?.areaId !== areaId;
    if (isOutdated) {
      await updateDay(scope, dayId, (day) => ({
        areaId,
        areaName: area?.name ?? null,
        analysis: analyzeTrack(points, { features: features ?? [], edits: day.analysis.edits }),
        // The smallest increment, so that an edit made meanwhile on another device stays newer.
        analysisUpdatedAt: day.analysisUpdatedAt + 1,
      }));
    }
    await setMapSource(scope, dayId, 'server');
    return isOutdated;
  });
}
