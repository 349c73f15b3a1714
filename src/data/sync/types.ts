import type { SqlExecutor } from '@services/sqlDatabase';

export const RECORD_TYPES = ['profile', 'days', 'plannedRoutes'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

/** The record types that have ids, a change feed and tombstones. */
export type CollectionType = Exclude<RecordType, 'profile'>;

/** One user's rows, read through the database or written through a transaction. */
export interface UserScope {
  executor: SqlExecutor;
  userId: string;
}

export interface PulledPage {
  updatedIds: string[];
  deletedIds: string[];
  hasMore: boolean;
}

/** Transfers the records of one type between SQLite and the server. */
export interface RecordSync {
  pushRecord(id: string): Promise<void>;
  pullPage(): Promise<PulledPage>;
}
