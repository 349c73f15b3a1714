/** The mark never syncs, so only the recording device exports a day. */
import { MS_PER_DAY } from '@core/time/constants';
import type { UserScope } from '@data/sync/types';

/** A workout is written once, and the map can remove a lift ridden down from the totals. */
const MAP_ANALYSIS_TIMEOUT_MS = MS_PER_DAY;

export function setAwaitsHealthExport(
  { executor, userId }: UserScope,
  dayId: string,
  awaitsExport: boolean,
): Promise<void> {
  return executor.execute('UPDATE days SET awaits_health_export = ? WHERE user_id = ? AND id = ?', [
    Number(awaitsExport),
    userId,
    dayId,
  ]);
}

export async function listDayIdsAwaitingHealthExport(
  { executor, userId }: UserScope,
  now: number,
): Promise<string[]> {
  const rows = await executor.queryRows<{ id: string }>(
    `SELECT id FROM days
     WHERE user_id = ? AND awaits_health_export AND (map_source != 'none' OR ended_at <= ?)
     ORDER BY started_at`,
    [userId, now - MAP_ANALYSIS_TIMEOUT_MS],
  );
  return rows.map((row) => row.id);
}
