import type { LocalDatabase, SqlValue } from '@streetglow/mobile/platform/local-database.ts';
import { get } from 'idb-keyval';
import initSqlJs from 'sql.js';
import { createPersistedValue } from './persisted-value.ts';

const STORAGE_KEY = 'database';

export async function openBrowserDatabase(
  isStorageFull: () => boolean,
): Promise<LocalDatabase & { flushChanges(): Promise<void> }> {
  const sqlJs = await initSqlJs({ locateFile: (fileName) => `/_preview/libraries/${fileName}` });
  const connection = new sqlJs.Database(await get<Uint8Array>(STORAGE_KEY));
  connection.run('PRAGMA foreign_keys = ON');

  const persistedBytes = createPersistedValue(STORAGE_KEY, () => {
    const bytes = connection.export();
    // export() reopens the connection, which resets its pragmas.
    connection.run('PRAGMA foreign_keys = ON');
    return bytes;
  });

  function prepareWrite(): void {
    if (isStorageFull()) throw new Error('database or disk is full');
    persistedBytes.scheduleSave();
  }

  function getRows<Row>(sql: string, parameters: SqlValue[] = []): Row[] {
    if (/\bRETURNING\b/i.test(sql)) prepareWrite();
    const statement = connection.prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    getRows,
    getFirstRow: <Row>(sql: string, parameters?: SqlValue[]) => getRows<Row>(sql, parameters)[0] ?? null,
    executeScript(sql) {
      persistedBytes.scheduleSave();
      connection.exec(sql);
    },
    runStatement(sql, parameters = []) {
      prepareWrite();
      return connection.run(sql, parameters).getRowsModified();
    },
    runTransaction(action) {
      connection.run('BEGIN');
      try {
        action();
        connection.run('COMMIT');
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
    },
    flushChanges: persistedBytes.saveValue,
  };
}
