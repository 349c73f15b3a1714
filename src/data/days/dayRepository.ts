import { summarizeDay } from '@core/day/summary';
import type { DaySummary, SkiDay } from '@core/day/types';
import type { Coordinate } from '@core/geo/types';
import { getDistinctPisteLabels } from '@core/season/pisteProgress';
import { findBestRuns, type RunRecord } from '@core/season/records';
import type { PisteLabel, TimeRange } from '@core/track/types';
import type { ApiSchemas } from '@data/api/client';
import { incrementChangeCount, selectRows } from '@data/sync/collectionRows';
import type { UserScope } from '@data/sync/types';

/** Where the map of a day's analysis came from. `server` also covers a day outside every area. */
export type MapSource = 'none' | 'cache' | 'server';

/** `backup` reflects only whether the server has the track. Without `ids`, lists every day. */
export async function listDaySummaries(
  scope: UserScope,
  ids?: readonly string[],
): Promise<DaySummary[]> {
  const rows = await selectRows<{ summaryJson: string; isTrackUploaded: number }>(scope, 'days', {
    columns: 'summary_json AS summaryJson, is_track_uploaded AS isTrackUploaded',
    ids,
  });
  return rows.map((row) => ({
    backup: { state: row.isTrackUploaded ? 'synced' : 'pending' },
    ...JSON.parse(row.summaryJson),
  }));
}

/** Concatenates the JSON arrays in `column`. Without `ids`, reads every day. */
async function selectJsonArrays<Item>(
  scope: UserScope,
  column: string,
  ids?: readonly string[],
): Promise<Item[]> {
  const rows = await selectRows<{ json: string }>(scope, 'days', {
    columns: `${column} AS json`,
    ids,
  });
  return rows.flatMap(({ json }) => JSON.parse(json));
}

/** The best run of every day by each metric. */
export function listBestRuns(scope: UserScope): Promise<RunRecord[]> {
  return selectJsonArrays(scope, 'best_runs_json');
}

export function listPisteLabels(scope: UserScope, ids: readonly string[]): Promise<PisteLabel[]> {
  return selectJsonArrays(scope, 'piste_labels_json', ids);
}

/** Whether this device has reached the end of the server's change feed. */
export async function hasDownloadedAllDays({ executor, userId }: UserScope): Promise<boolean> {
  const rows = await executor.queryRows(
    "SELECT 1 FROM sync_cursors WHERE user_id = ? AND record_type = 'days' AND NOT has_more",
    [userId],
  );
  return rows.length > 0;
}

export async function readDay({ executor, userId }: UserScope, id: string): Promise<SkiDay | null> {
  const [row] = await executor.queryRows<{ dayJson: string }>(
    'SELECT day_json AS dayJson FROM days WHERE user_id = ? AND id = ?',
    [userId, id],
  );
  return row ? JSON.parse(row.dayJson) : null;
}

/** Empty for a deleted day. */
export function readThumbnail(scope: UserScope, id: string): Promise<Coordinate[][]> {
  return selectJsonArrays(scope, "json_extract(day_json, '$.analysis.thumbnail')", [id]);
}

export async function findOverlappingDayId(
  { executor, userId }: UserScope,
  { startT, endT }: TimeRange,
): Promise<string | null> {
  const [row] = await executor.queryRows<{ id: string }>(
    'SELECT id FROM days WHERE user_id = ? AND started_at < ? AND ended_at > ? LIMIT 1',
    [userId, endT, startT],
  );
  return row?.id ?? null;
}

function writeDay({ executor, userId }: UserScope, day: SkiDay): Promise<void> {
  return executor.execute(
    `INSERT INTO days (
       user_id, id, started_at, ended_at, best_runs_json, summary_json, piste_labels_json, day_json
     ) VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET
       best_runs_json = excluded.best_runs_json,
       summary_json = excluded.summary_json,
       piste_labels_json = excluded.piste_labels_json,
       day_json = excluded.day_json`,
    [
      userId,
      day.id,
      day.startedAt,
      day.endedAt,
      JSON.stringify(findBestRuns(day)),
      JSON.stringify(summarizeDay(day)),
      JSON.stringify(getDistinctPisteLabels(day.analysis.runs)),
      JSON.stringify(day),
    ],
  );
}

/** Stores a change made on this device. */
export async function saveDay(scope: UserScope, day: SkiDay): Promise<void> {
  await writeDay(scope, day);
  await incrementChangeCount(scope, 'days', day.id);
}

/** Does nothing if the day has been deleted. */
export async function updateDay(
  scope: UserScope,
  id: string,
  getChanges: (day: SkiDay) => Partial<SkiDay>,
): Promise<void> {
  const day = await readDay(scope, id);
  if (day) {
    await saveDay(scope, { ...day, ...getChanges(day) });
  }
}

export async function writeServerDay(
  scope: UserScope,
  { hasTrack, ...day }: ApiSchemas['DayResponse'],
): Promise<void> {
  await writeDay(scope, day);
  await scope.executor.execute(
    'UPDATE days SET is_track_uploaded = ? WHERE user_id = ? AND id = ?',
    [Number(hasTrack), scope.userId, day.id],
  );
}

export function setMapSource(
  { executor, userId }: UserScope,
  id: string,
  mapSource: MapSource,
): Promise<void> {
  return executor.execute('UPDATE days SET map_source = ? WHERE user_id = ? AND id = ?', [
    mapSource,
    userId,
    id,
  ]);
}

export async function readMapSource(
  { executor, userId }: UserScope,
  id: string,
): Promise<MapSource | null> {
  const [row] = await executor.queryRows<{ mapSource: MapSource }>(
    'SELECT map_source AS mapSource FROM days WHERE user_id = ? AND id = ?',
    [userId, id],
  );
  return row?.mapSource ?? null;
}
