import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase, SqlExecutor } from '@services/sqlDatabase';

import { createSerializedDatabase } from './serializedDatabase';

async function openConnection(): Promise<SqlExecutor> {
  const connection = await openDatabaseAsync('firnline.db');
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  return {
    async execute(sql, parameters = []) {
      await connection.runAsync(sql, parameters);
    },
    executeScript: (sql) => connection.execAsync(sql),
    queryRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
  };
}

export function openSqliteDatabase(): SqlDatabase {
  return createSerializedDatabase(openConnection());
}
