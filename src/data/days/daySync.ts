import type { SkiDay } from '@core/day/types';
import type { AccountContext } from '@data/accountContext';
import { type ApiSchemas, unwrapResponse } from '@data/api/client';
import { createCollectionSync } from '@data/sync/collectionSync';
import type { RecordSync } from '@data/sync/types';
import { getUserScope } from '@data/sync/userScope';

import { readDay, writeServerDay } from './dayRepository';
import { readTrack } from './trackRepository';
import { uploadTrack } from './trackTransfer';

export function createDaySync(context: AccountContext): RecordSync {
  const { api } = context;

  async function uploadDay({ id, ...body }: SkiDay): Promise<ApiSchemas['DayResponse']> {
    const day = await unwrapResponse(
      api.PUT('/days/{day_id}', { params: { path: { day_id: id } }, body }),
    );
    const missingTrack = day.hasTrack ? null : await readTrack(getUserScope(context), id);
    if (missingTrack === null) {
      return day;
    }
    await uploadTrack(context, id, missingTrack);
    return { ...day, hasTrack: true };
  }

  return createCollectionSync(context, {
    type: 'days',
    readRecord: readDay,
    writeServerRecord: writeServerDay,
    uploadRecord: uploadDay,
    uploadDeletion: (id) =>
      unwrapResponse(api.DELETE('/days/{day_id}', { params: { path: { day_id: id } } })),
    fetchChanges: (since) => unwrapResponse(api.GET('/days', { params: { query: { since } } })),
  });
}
