import type { AccountContext } from '@data/accountContext';
import { unwrapResponse } from '@data/api/client';
import type { RecordSync } from '@data/sync/types';
import { getUserScope, runUserTransaction } from '@data/sync/userScope';

import { readProfileChanges, removeProfileChanges, writeServerProfile } from './profileRepository';

export function createProfileSync(context: AccountContext): RecordSync {
  return {
    async pushRecord() {
      const changes = await readProfileChanges(getUserScope(context));
      if (Object.keys(changes).length > 0) {
        const profile = await unwrapResponse(context.api.PUT('/me', { body: changes }));
        await runUserTransaction(context, async (scope) => {
          await writeServerProfile(scope, profile);
          await removeProfileChanges(scope, changes);
        });
      }
    },

    async pullPage() {
      const profile = await unwrapResponse(context.api.GET('/me'));
      await runUserTransaction(context, (scope) => writeServerProfile(scope, profile));
      return { updatedIds: [context.userId], deletedIds: [], hasMore: false };
    },
  };
}
