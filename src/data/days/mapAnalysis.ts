/** A day is analyzed at once with what is cached. Sync checks its area with the server later. */
import { selectArea } from '@core/area/selectArea';
import type { SkiArea } from '@core/area/types';
import { selectRunPoints } from '@core/day/runPoints';
import { getBoundingBox } from '@core/geo/boundingBox';
import { toCoordinate } from '@core/geo/distance';
import type { BoundingBox } from '@core/geo/types';
import { analyzeTrack } from '@core/track/analyzeTrack';
import type { DayAnalysis, DayEdits, TrackPoint } from '@core/track/types';
import type { AccountContext } from '@data/accountContext';
import type { AreaCatalog } from '@data/areas/areaCatalog';
import { getNextUpdatedAt } from '@data/sync/collectionRows';
import { getUserScope, runUserTransaction } from '@data/sync/userScope';

import { type MapSource, readDay, readMapSource, setMapSource, updateDay } from './dayRepository';
import { loadDayPoints } from './trackRepository';

interface CachedMapAnalysis {
  area: SkiArea | null;
  analysis: DayAnalysis;
  mapSource: MapSource;
}

async function findArea(
  points: readonly TrackPoint[],
  analysis: DayAnalysis,
  findCandidates: (bbox: BoundingBox) => Promise<SkiArea[]>,
): Promise<SkiArea | null> {
  const runPoints = selectRunPoints(points, analysis.runs);
  const bbox = getBoundingBox(runPoints.map(toCoordinate));
  return bbox && selectArea(runPoints, await findCandidates(bbox));
}

export async function analyzeWithCachedMap(
  catalog: AreaCatalog,
  points: readonly TrackPoint[],
  edits: DayEdits,
): Promise<CachedMapAnalysis> {
  const analysisWithoutMap = analyzeTrack(points, { edits });
  const area = await findArea(points, analysisWithoutMap, catalog.findCachedAreasInBounds);
  const features = area && (await catalog.getCachedFeatures(area.id));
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
  const analysis = analyzeTrack(points, { features: features ?? undefined, edits });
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
  const area = await findArea(points, initialDay.analysis, catalog.findAreasInBounds);
  const features = area ? await catalog.getFeatures(area.id) : undefined;
  const areaId = area?.id ?? null;

  return runUserTransaction(context, async (scope) => {
    const isMapMissing = area !== null && (await readMapSource(scope, dayId)) === 'none';
    const isOutdated = isMapMissing || (await readDay(scope, dayId))?.areaId !== areaId;
    if (isOutdated) {
      await updateDay(scope, dayId, (day) => ({
        areaId,
        areaName: area?.name ?? null,
        analysis: analyzeTrack(points, { features, edits: day.analysis.edits }),
        // The smallest increment, so that an edit made meanwhile on another device stays newer.
        analysisUpdatedAt: day.analysisUpdatedAt + 1,
      }));
    }
    await setMapSource(scope, dayId, 'server');
    return isOutdated;
  });
}
