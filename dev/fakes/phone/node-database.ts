import type { LocalDatabase, SqlValue } from '@streetglow/mobile/platform/local-database.ts';
import { DatabaseSync } from 'node:sqlite';

export type NodeDatabase = LocalDatabase & {
  /** While true, every write throws, as on a full disk. */
  setReadOnly(isReadOnly: boolean): void;
};

export function createNodeDatabase(filePath = ':memory:'): NodeDatabase {
  const connection = new DatabaseSync(filePath, { enableForeignKeyConstraints: true });

  function getRows<Row>(sql: string, parameters: SqlValue[] = []): Row[] {
    const rows = connection.prepare(sql).all(...parameters);
    // node:sqlite returns rows without a prototype, and expo-sqlite returns plain objects.
    return rows.map((row) => ({ ...row }) as Row);
  }

  return {
    getRows,
    getFirstRow: <Row>(sql: string, parameters?: SqlValue[]) => getRows<Row>(sql, parameters)[0] ?? null,
    executeScript: (sql) => connection.exec(sql),
    runStatement: (sql, parameters = []) => Number(connection.prepare(sql).run(...parameters).changes),
    runTransaction(action) {
      connection.exec('BEGIN');
      try {
        action();
        connection.exec('COMMIT');
      } catch (error) {
        if (connection.isTransaction) connection.exec('ROLLBACK');
        throw error;
      }
    },
    setReadOnly: (isReadOnly) => connection.exec(`PRAGMA query_only = ${isReadOnly}`),
  };
}
