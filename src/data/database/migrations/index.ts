import { CREATE_ACCOUNT_TABLES } from './001_accountTables';
import { CREATE_AREA_TABLES } from './002_areaTables';
import { CREATE_PACK_TABLES } from './003_packTables';

/** Append only: `user_version` is the number of migrations that a database has applied. */
export const MIGRATIONS: readonly string[] = [
  CREATE_ACCOUNT_TABLES,
  CREATE_AREA_TABLES,
  CREATE_PACK_TABLES,
];
