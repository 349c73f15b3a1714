import { Mutex } from 'async-mutex';

import type { SqlDatabase, SqlExecutor } from '@services/sqlDatabase';

/** Gives each statement and transaction exclusive use of one connection. */
export function createSerializedDatabase(pendingConnection: Promise<SqlExecutor>): SqlDatabase {
  const mutex = new Mutex();

  function runExclusive<Result>(
    operation: (connection: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => operation(await pendingConnection));
  }

  return {
    execute: (sql, parameters) => runExclusive((connection) => connection.execute(sql, parameters)),
    executeScript: (sql) => runExclusive((connection) => connection.executeScript(sql)),
    queryRows: (sql, parameters) =>
      runExclusive((connection) => connection.queryRows(sql, parameters)),
    runTransaction: (operation) =>
      runExclusive(async (connection) => {
        await connection.executeScript('BEGIN IMMEDIATE');
        try {
          const result = await operation(connection);
          await connection.executeScript('COMMIT');
          return result;
        } catch (error) {
          // SQLite rolls back by itself when the disk is full. The savepoint then opens a new
          // transaction, so that ROLLBACK cannot fail and hide `error`.
          await connection.executeScript('SAVEPOINT before_rollback; ROLLBACK');
          throw error;
        }
      }),
  };
}
