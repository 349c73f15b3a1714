import type { SqlDatabase } from '@services/sqlDatabase';

import { MIGRATIONS } from './migrations';

/** Idempotent, and safe to call concurrently: the app and the location task both call it. */
export function migrateDatabase(
  database: SqlDatabase,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const [row] = await transaction.queryRows<{ user_version: number }>('PRAGMA user_version');
    const version = row?.user_version ?? 0;
    if (version > migrations.length) {
      throw new Error(`user_version=${version} exceeds the supported version ${migrations.length}`);
    }
    if (version < migrations.length) {
      await transaction.executeScript(migrations.slice(version).join(';'));
      await transaction.executeScript(`PRAGMA user_version = ${migrations.length}`);
    }
  });
}
