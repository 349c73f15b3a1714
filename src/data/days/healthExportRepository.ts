/** The mark never syncs, so only the recording device exports a day. */
import type { UserScope } from '@data/sync/types';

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

export async function listDayIdsAwaitingHealthExport({
  executor,
  userId,
}: UserScope): Promise<string[]> {
  const rows = await executor.queryRows<{ id: string }>(
    'SELECT id FROM days WHERE user_id = ? AND awaits_health_export ORDER BY started_at',
    [userId],
  );
  return rows.map((row) => row.id);
}
