import { openDatabaseSync } from 'expo-sqlite';
import type { LocalDatabase } from '../local-database.ts';

/** Throws when the file cannot be opened or written, as on a full disk. */
export function openLocalDatabase(): LocalDatabase {
  // Without useNewConnection, a retry shares the failed attempt's native handle, which Android closes when that
  // attempt's object is garbage-collected.
  const connection = openDatabaseSync('streetglow.db', { useNewConnection: true });
  // secure_delete overwrites deleted rows, so that deleted track points do not remain in free pages.
  connection.execSync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
  return {
    executeScript: (sql) => connection.execSync(sql),
    runStatement: (sql, parameters = []) => connection.runSync(sql, parameters).changes,
    getRows: (sql, parameters = []) => connection.getAllSync(sql, parameters),
    getFirstRow: (sql, parameters = []) => connection.getFirstSync(sql, parameters),
    runTransaction: (action) => connection.withTransactionSync(action),
  };
}
