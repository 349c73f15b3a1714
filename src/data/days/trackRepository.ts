import { getErrorCause } from '@core/errors/errorCause';
import type { TrackPoint } from '@core/track/types';
import { decodeTrack } from '@core/trackFile/trackCodec';
import type { AccountContext } from '@data/accountContext';
import type { UserScope } from '@data/sync/types';
import { getUserScope, runUserTransaction } from '@data/sync/userScope';

import { downloadTrack } from './trackTransfer';

export async function readTrack(
  { executor, userId }: UserScope,
  dayId: string,
): Promise<Uint8Array | null> {
  const [row] = await executor.queryRows<{ content: Uint8Array }>(
    'SELECT content FROM day_tracks WHERE user_id = ? AND day_id = ?',
    [userId, dayId],
  );
  return row?.content ?? null;
}

/** Does nothing if the day has been deleted. */
export function writeTrack(
  { executor, userId }: UserScope,
  dayId: string,
  content: Uint8Array,
): Promise<void> {
  return executor.execute(
    `REPLACE INTO day_tracks (user_id, day_id, content)
     SELECT user_id, id, ? FROM days WHERE user_id = ? AND id = ?`,
    [content, userId, dayId],
  );
}

/** Downloads the track of another device's day on first use. */
export async function loadDayPoints(context: AccountContext, dayId: string): Promise<TrackPoint[]> {
  const storedContent = await readTrack(getUserScope(context), dayId);
  if (storedContent) {
    return decodeTrack(storedContent);
  }
  const content = await downloadTrack(context, dayId);
  // Decoded first, so that a damaged download is not stored.
  const points = decodeTrack(content);
  try {
    await runUserTransaction(context, (scope) => writeTrack(scope, dayId, content));
  } catch (error) {
    // A full disk must not hide a track that has been downloaded.
    if (getErrorCause(error) !== 'storageFull') {
      throw error;
    }
  }
  return points;
}
