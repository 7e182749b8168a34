export type SqlValue = string | number | null;

/** One synchronous SQLite connection, shared by the screens and the background tasks. Foreign keys are enforced. */
export type LocalDatabase = {
  /** Executes one or more statements that take no parameters. */
  executeScript(sql: string): void;
  /** Executes one statement with `?` parameters and returns the number of changed rows. */
  runStatement(sql: string, parameters?: SqlValue[]): number;
  getRows<Row>(sql: string, parameters?: SqlValue[]): Row[];
  getFirstRow<Row>(sql: string, parameters?: SqlValue[]): Row | null;
  /** Commits when `action` returns and rolls back when it throws. Transactions do not nest. */
  runTransaction(action: () => void): void;
};
