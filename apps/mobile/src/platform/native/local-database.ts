import { openDatabaseSync } from 'expo-sqlite';
import type { LocalDatabase } from '../local-database.ts';

/** Throws when the file cannot be opened or written, as on a full disk. */
export function openLocalDatabase(): LocalDatabase {
  const connection = openDatabaseSync('streetglow.db');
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
