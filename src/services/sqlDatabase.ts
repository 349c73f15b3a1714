export type SqlValue = string | number | Uint8Array | null;

export interface SqlExecutor {
  /** Runs one statement. */
  execute(sql: string, parameters?: SqlValue[]): Promise<void>;
  /** Runs several statements without parameters. */
  executeScript(sql: string): Promise<void>;
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** Statements and transactions run one at a time, so no statement joins a foreign transaction. */
export interface SqlDatabase extends SqlExecutor {
  /** `operation` must use `transaction`: a call on the database itself would deadlock. */
  runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}
