/** Only the server merges. A device uploads its version of a record and stores the reply. */
import { ApiError } from '@core/errors/requestErrors';
import type { AccountContext } from '@data/accountContext';

import {
  hasUnsyncedDeletion,
  purgeRecord,
  readChangeCount,
  resetChangeCount,
} from './collectionRows';
import type { CollectionType, PulledPage, RecordSync, UserScope } from './types';
import { getUserScope, runUserTransaction } from './userScope';

interface ChangePage<ServerRecord> {
  records: ServerRecord[];
  deletedIds: string[];
  cursor: string;
  hasMore: boolean;
}

interface Collection<LocalRecord, ServerRecord> {
  type: CollectionType;
  readRecord(scope: UserScope, id: string): Promise<LocalRecord | null>;
  writeServerRecord(scope: UserScope, record: ServerRecord): Promise<void>;
  uploadRecord(record: LocalRecord): Promise<ServerRecord>;
  uploadDeletion(id: string): Promise<unknown>;
  fetchChanges(since: string | undefined): Promise<ChangePage<ServerRecord>>;
}

export function createCollectionSync<LocalRecord, ServerRecord extends { id: string }>(
  context: AccountContext,
  collection: Collection<LocalRecord, ServerRecord>,
): RecordSync {
  const { type } = collection;
  const readScope = getUserScope(context);

  /** Skips a record with changes that the server has not seen: their upload returns the merge. */
  async function applyServerRecord(
    scope: UserScope,
    record: ServerRecord,
    uploadedChangeCount: number,
  ): Promise<void> {
    const isChanged = (await readChangeCount(scope, type, record.id)) !== uploadedChangeCount;
    if (!isChanged && !(await hasUnsyncedDeletion(scope, type, record.id))) {
      await collection.writeServerRecord(scope, record);
      await resetChangeCount(scope, type, record.id);
    }
  }

  async function pushChanges(id: string): Promise<void> {
    // Read before the record, so that an edit between the two reads is uploaded again.
    const changeCount = await readChangeCount(readScope, type, id);
    const record = await collection.readRecord(readScope, id);
    if (record !== null) {
      const mergedRecord = await collection.uploadRecord(record);
      await runUserTransaction(context, (scope) =>
        applyServerRecord(scope, mergedRecord, changeCount),
      );
    } else if (await hasUnsyncedDeletion(readScope, type, id)) {
      await collection.uploadDeletion(id);
      await runUserTransaction(context, (scope) => purgeRecord(scope, type, id));
    }
  }

  async function pushRecord(id: string): Promise<void> {
    try {
      await pushChanges(id);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'record_deleted')) {
        throw error;
      }
      await runUserTransaction(context, (scope) => purgeRecord(scope, type, id));
    }
  }

  async function applyPage(scope: UserScope, page: ChangePage<ServerRecord>): Promise<void> {
    for (const record of page.records) {
      await applyServerRecord(scope, record, 0);
    }
    for (const id of page.deletedIds) {
      await purgeRecord(scope, type, id);
    }
    await scope.executor.execute(
      'REPLACE INTO sync_cursors (user_id, record_type, cursor, has_more) VALUES (?, ?, ?, ?)',
      [scope.userId, type, page.cursor, Number(page.hasMore)],
    );
  }

  async function pullPage(): Promise<PulledPage> {
    const [row] = await readScope.executor.queryRows<{ cursor: string }>(
      'SELECT cursor FROM sync_cursors WHERE user_id = ? AND record_type = ?',
      [context.userId, type],
    );
    const page = await collection.fetchChanges(row?.cursor);
    await runUserTransaction(context, (scope) => applyPage(scope, page));
    const { records, deletedIds, hasMore } = page;
    return { updatedIds: records.map((record) => record.id), deletedIds, hasMore };
  }

  return { pushRecord, pullPage };
}
