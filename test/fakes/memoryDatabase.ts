import initSqlJs from 'sql.js';

import { createSerializedDatabase } from '@lib/database/serializedDatabase';
import type { SqlExecutor, SqlValue } from '@services/sqlDatabase';

async function openConnection(): Promise<SqlExecutor> {
  const database = new (await initSqlJs()).Database();
  database.exec('PRAGMA foreign_keys = ON');
  return {
    async execute(sql, parameters = []) {
      database.run(sql, parameters);
    },
    async executeScript(sql) {
      database.exec(sql);
    },
    async queryRows<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = database.prepare(sql, parameters);
      const rows: Row[] = [];
      try {
        while (statement.step()) {
          // eslint-disable-next-line @typescript-eslint/consistent-type-assertions -- the caller declares the row type
          rows.push(statement.getAsObject() as Row);
        }
      } finally {
        statement.free();
      }
      return rows;
    },
  };
}

export function createMemoryDatabase() {
  return createSerializedDatabase(openConnection());
}
