/** The two ways in which a finished day is created on this device. Both work offline. */
import { dropCachedFix } from '@core/day/activeDay';
import { truncateTitle } from '@core/day/title';
import type { DayImportResult, SkiDay } from '@core/day/types';
import { NO_EDITS } from '@core/track/edits';
import type { TimeRange, TrackPoint } from '@core/track/types';
import { encodeTrack } from '@core/trackFile/trackCodec';
import { TrackFileError } from '@core/trackFile/trackFileError';
import type { TrackFileDay } from '@core/trackFile/types';
import type { AccountContext } from '@data/accountContext';
import type { AreaCatalog } from '@data/areas/areaCatalog';
import type { UserScope } from '@data/sync/types';
import { getUserScope, runUserTransaction } from '@data/sync/userScope';

import {
  deleteActiveDay,
  pauseActiveDay,
  readActiveDay,
  readActiveDayPoints,
} from './activeDayRepository';
import { type DayMapLoader, loadCachedMap } from './dayMap';
import { findOverlappingDayId, type MapSource, saveDay, setMapSource } from './dayRepository';
import { setAwaitsHealthExport } from './healthExportRepository';
import { analyzeNewDay } from './mapAnalysis';
import { writeTrack } from './trackRepository';

/** Older than any edit, so a repeated first upload overwrites nothing, whatever the clock says. */
const INITIAL_UPDATED_AT = 0;

interface NewDay {
  day: SkiDay;
  track: Uint8Array;
  mapSource: MapSource;
}

/** Null for fewer than 2 points. */
function getTimeRange(points: readonly TrackPoint[]): TimeRange | null {
  const [first] = points;
  const last = points.at(-1);
  return first && last && first !== last ? { startT: first.t, endT: last.t } : null;
}

async function buildNewDay(
  loadMap: DayMapLoader,
  { id, points, name, utcOffsetMin, edits }: TrackFileDay & { id: string },
  { startT, endT }: TimeRange,
): Promise<NewDay> {
  const track = encodeTrack(points);
  const { area, analysis, mapSource } = await analyzeNewDay(points, edits ?? NO_EDITS, loadMap);
  const day: SkiDay = {
    id,
    startedAt: startT,
    endedAt: endT,
    utcOffsetMin,
    title: truncateTitle(name ?? ''),
    titleUpdatedAt: INITIAL_UPDATED_AT,
    areaId: area?.id ?? null,
    areaName: area?.name ?? null,
    analysis,
    analysisUpdatedAt: INITIAL_UPDATED_AT,
    healthSaved: false,
  };
  return { day, track, mapSource };
}

async function insertDay(scope: UserScope, { day, track, mapSource }: NewDay): Promise<void> {
  await saveDay(scope, day);
  await writeTrack(scope, day.id, track);
  await setMapSource(scope, day.id, mapSource);
}

/**
 * Resolves with the id of the finished day, or with null if it had fewer than 2 points and was
 * discarded. After a failure the day is still active, and paused.
 */
export async function finishActiveDay(
  context: AccountContext,
  catalog: AreaCatalog,
  { shouldExportHealth }: { shouldExportHealth: boolean },
): Promise<string | null> {
  const activeDay = await runUserTransaction(context, async (scope) => {
    await pauseActiveDay(scope, context.services.clock.getTime());
    return readActiveDay(scope);
  });
  if (activeDay === null) {
    throw new Error(`userId=${context.userId} has no active day`);
  }
  const { id, startedAt, utcOffsetMin } = activeDay;
  const points = dropCachedFix(await readActiveDayPoints(getUserScope(context)), startedAt);
  const timeRange = getTimeRange(points);
  if (timeRange === null) {
    await runUserTransaction(context, deleteActiveDay);
    return null;
  }

  const recording = { id, points, utcOffsetMin, name: null, edits: null };
  const loadMap: DayMapLoader = (positions) => loadCachedMap(catalog, positions);
  const newDay = await buildNewDay(loadMap, recording, timeRange);
  await runUserTransaction(context, async (scope) => {
    // Deleted first, so that the track reuses the pages of the point rows on a nearly full disk.
    await deleteActiveDay(scope);
    await insertDay(scope, newDay);
    await setAwaitsHealthExport(scope, id, shouldExportHealth);
  });
  return id;
}

/** Calls must not overlap: two concurrent imports of one file would both pass the duplicate check. */
export async function importDay(
  context: AccountContext,
  loadMap: DayMapLoader,
  fileDay: TrackFileDay,
): Promise<DayImportResult> {
  const timeRange = getTimeRange(fileDay.points);
  if (timeRange === null) {
    throw new TrackFileError(
      'no_points',
      `pointCount=${fileDay.points.length} is below the minimum of 2`,
    );
  }
  const existingDayId = await findOverlappingDayId(getUserScope(context), timeRange);
  if (existingDayId !== null) {
    return { outcome: 'duplicate', dayId: existingDayId };
  }
  const id = context.services.crypto.createUuid();
  const newDay = await buildNewDay(loadMap, { ...fileDay, id }, timeRange);
  await runUserTransaction(context, (scope) => insertDay(scope, newDay));
  return { outcome: 'imported', dayId: id };
}
