import { PointLimitError } from '@core/day/activeDay';
import type { TrackFix } from '@core/day/types';
import { hasAcceptableAccuracy } from '@core/track/passes/filter';
import { MAX_POINT_COUNT, type TrackPoint } from '@core/track/types';
import { roundTrackPoint } from '@core/trackFile/trackCodec';
import { migrateDatabase } from '@data/database/migrate';
import type { UserScope } from '@data/sync/types';
import type { SqlDatabase } from '@services/sqlDatabase';

interface RecordingDay {
  userId: string;
  segmentIndex: number;
  pointCount: number;
}

/** Skips repeated timestamps and invalid positions. Returns the number of inserted points. */
async function insertPoints(
  { executor, userId }: UserScope,
  points: readonly TrackPoint[],
): Promise<number> {
  const insertedRows = await executor.queryRows(
    `INSERT OR IGNORE INTO active_day_points
       (user_id, t, lat, lon, alt_m, accuracy_m, speed_ms, segment_index)
     SELECT ?, value ->> 't', value ->> 'lat', value ->> 'lon', value ->> 'altM',
       value ->> 'accuracyM', value ->> 'speedMs', value ->> 'segmentIndex'
     FROM json_each(?) RETURNING t`,
    [userId, JSON.stringify(points)],
  );
  return insertedRows.length;
}

/**
 * Stores the accurate fixes in the day that is recording. Needs no session or store, so the
 * location task can call it without a UI. Resolves with false if no day is recording.
 *
 * @throws PointLimitError
 */
export async function appendTrackPoints(
  database: SqlDatabase,
  fixes: readonly TrackFix[],
): Promise<boolean> {
  await migrateDatabase(database);
  return database.runTransaction(async (executor) => {
    const [day] = await executor.queryRows<RecordingDay>(
      `SELECT user_id AS userId, segment_index AS segmentIndex, point_count AS pointCount
       FROM active_days WHERE state = 'recording'`,
    );
    if (!day) {
      return false;
    }
    const { userId, segmentIndex, pointCount } = day;
    if (pointCount >= MAX_POINT_COUNT) {
      throw new PointLimitError();
    }
    const points = fixes
      .filter(hasAcceptableAccuracy)
      .slice(0, MAX_POINT_COUNT - pointCount)
      .map((fix) => roundTrackPoint({ ...fix, segmentIndex }));
    const insertedCount = await insertPoints({ executor, userId }, points);
    await executor.execute('UPDATE active_days SET point_count = ? WHERE user_id = ?', [
      pointCount + insertedCount,
      userId,
    ]);
    return true;
  });
}
