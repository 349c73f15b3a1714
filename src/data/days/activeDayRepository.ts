import { getRecordedDurationMs } from '@core/day/activeDay';
import type { ActiveDay } from '@core/day/types';
import type { TrackPoint } from '@core/track/types';
import type { UserScope } from '@data/sync/types';

export async function readActiveDay({ executor, userId }: UserScope): Promise<ActiveDay | null> {
  const [day] = await executor.queryRows<ActiveDay>(
    `SELECT id, state, started_at AS startedAt, utc_offset_min AS utcOffsetMin,
       segment_index AS segmentIndex, segment_started_at AS segmentStartedAt,
       closed_duration_ms AS closedDurationMs
     FROM active_days WHERE user_id = ?`,
    [userId],
  );
  return day ?? null;
}

/** In time order. */
export function readActiveDayPoints(
  { executor, userId }: UserScope,
  afterT = 0,
): Promise<TrackPoint[]> {
  return executor.queryRows<TrackPoint>(
    `SELECT t, lat, lon, alt_m AS altM, accuracy_m AS accuracyM, speed_ms AS speedMs,
       segment_index AS segmentIndex
     FROM active_day_points WHERE user_id = ? AND t > ? ORDER BY t`,
    [userId, afterT],
  );
}

export async function pauseActiveDay(scope: UserScope, pausedAt: number): Promise<void> {
  const day = await readActiveDay(scope);
  if (day?.state === 'recording') {
    await scope.executor.execute(
      "UPDATE active_days SET state = 'paused', closed_duration_ms = ? WHERE user_id = ?",
      [getRecordedDurationMs(day, pausedAt), scope.userId],
    );
  }
}

/** Pauses as of the last stored point, so the time since a crash does not count as recorded. */
async function pauseAtLastPoint(scope: UserScope, now: number): Promise<void> {
  const [row] = await scope.executor.queryRows<{ lastT: number | null }>(
    'SELECT max(t) AS lastT FROM active_day_points WHERE user_id = ?',
    [scope.userId],
  );
  await pauseActiveDay(scope, Math.min(row?.lastT ?? 0, now));
}

/** A user who signed out during a recording must not receive the next user's fixes. */
async function pauseOtherUserDay({ executor, userId }: UserScope, now: number): Promise<void> {
  const [other] = await executor.queryRows<{ userId: string }>(
    "SELECT user_id AS userId FROM active_days WHERE state = 'recording' AND user_id != ?",
    [userId],
  );
  if (other) {
    await pauseAtLastPoint({ executor, userId: other.userId }, now);
  }
}

/** Pauses the day that is recording on this device, whichever user it belongs to. */
export async function pauseInterruptedDay(scope: UserScope, now: number): Promise<void> {
  await pauseOtherUserDay(scope, now);
  await pauseAtLastPoint(scope, now);
}

/** Keeps the user's active day if there is one. */
export async function createActiveDay(
  scope: UserScope,
  { id, startedAt, utcOffsetMin }: Pick<ActiveDay, 'id' | 'startedAt' | 'utcOffsetMin'>,
): Promise<void> {
  await pauseOtherUserDay(scope, startedAt);
  await scope.executor.execute(
    `INSERT INTO active_days (user_id, id, state, started_at, segment_started_at, utc_offset_min)
     VALUES (?, ?, 'recording', ?, ?, ?) ON CONFLICT (user_id) DO NOTHING`,
    [scope.userId, id, startedAt, startedAt, utcOffsetMin],
  );
}

export async function resumeActiveDay(scope: UserScope, resumedAt: number): Promise<void> {
  await pauseOtherUserDay(scope, resumedAt);
  await scope.executor.execute(
    `UPDATE active_days
     SET state = 'recording', segment_index = segment_index + 1, segment_started_at = ?
     WHERE user_id = ? AND state = 'paused'`,
    [resumedAt, scope.userId],
  );
}

export async function startSegment(scope: UserScope, startedAt: number): Promise<void> {
  await pauseActiveDay(scope, startedAt);
  await resumeActiveDay(scope, startedAt);
}

export async function deleteActiveDay({ executor, userId }: UserScope): Promise<void> {
  await executor.execute('DELETE FROM active_day_points WHERE user_id = ?', [userId]);
  await executor.execute('DELETE FROM active_days WHERE user_id = ?', [userId]);
}
