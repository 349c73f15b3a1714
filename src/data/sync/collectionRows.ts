/** Bookkeeping of local changes that days and planned routes share. */
import type { ServerClock } from '@data/api/serverClock';

import type { CollectionType, UserScope } from './types';

const TABLE_NAMES: Record<CollectionType, string> = {
  days: 'days',
  plannedRoutes: 'planned_routes',
};

/** An edit is newer than the version it replaces, even on a device with a slow clock. */
export function getNextUpdatedAt(serverClock: ServerClock, previousUpdatedAt: number): number {
  return Math.max(serverClock.getTime(), previousUpdatedAt + 1);
}

/** Without `ids`, selects every row of the user. */
export function selectRows<Row>(
  { executor, userId }: UserScope,
  type: CollectionType,
  { columns, ids }: { columns: string; ids?: readonly string[] },
): Promise<Row[]> {
  const idFilter = ids ? `AND id IN (${ids.map(() => '?').join()})` : '';
  return executor.queryRows<Row>(
    `SELECT ${columns} FROM ${TABLE_NAMES[type]} WHERE user_id = ? ${idFilter}`,
    [userId, ...(ids ?? [])],
  );
}

export async function readChangeCount(
  scope: UserScope,
  type: CollectionType,
  id: string,
): Promise<number> {
  const [row] = await selectRows<{ changeCount: number }>(scope, type, {
    columns: 'unsynced_change_count AS changeCount',
    ids: [id],
  });
  return row?.changeCount ?? 0;
}

export function incrementChangeCount(
  { executor, userId }: UserScope,
  type: CollectionType,
  id: string,
): Promise<void> {
  return executor.execute(
    `UPDATE ${TABLE_NAMES[type]} SET unsynced_change_count = unsynced_change_count + 1
     WHERE user_id = ? AND id = ?`,
    [userId, id],
  );
}

export function resetChangeCount(
  { executor, userId }: UserScope,
  type: CollectionType,
  id: string,
): Promise<void> {
  return executor.execute(
    `UPDATE ${TABLE_NAMES[type]} SET unsynced_change_count = 0 WHERE user_id = ? AND id = ?`,
    [userId, id],
  );
}

export async function hasUnsyncedDeletion(
  { executor, userId }: UserScope,
  type: CollectionType,
  id: string,
): Promise<boolean> {
  const rows = await executor.queryRows(
    'SELECT 1 FROM unsynced_deletions WHERE user_id = ? AND record_type = ? AND id = ?',
    [userId, type, id],
  );
  return rows.length > 0;
}

/** For a record that the server has deleted. */
export async function purgeRecord(
  { executor, userId }: UserScope,
  type: CollectionType,
  id: string,
): Promise<void> {
  await executor.execute(`DELETE FROM ${TABLE_NAMES[type]} WHERE user_id = ? AND id = ?`, [
    userId,
    id,
  ]);
  await executor.execute(
    'DELETE FROM unsynced_deletions WHERE user_id = ? AND record_type = ? AND id = ?',
    [userId, type, id],
  );
}

/** For a record that the user deletes on this device. */
export async function deleteRecord(
  scope: UserScope,
  type: CollectionType,
  id: string,
): Promise<void> {
  await purgeRecord(scope, type, id);
  await scope.executor.execute(
    'INSERT INTO unsynced_deletions (user_id, record_type, id) VALUES (?, ?, ?)',
    [scope.userId, type, id],
  );
}
