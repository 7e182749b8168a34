import { jest } from '@jest/globals';
import type { SqlValue } from '../../src/platform/local-database.ts';

// Jest 29 cannot resolve built-in modules that exist only under the `node:` prefix.
const { DatabaseSync } = process.getBuiltinModule('node:sqlite');

/** The synchronous API of expo-sqlite over an in-memory database. */
export const openDatabaseSync = jest.fn(() => {
  const database = new DatabaseSync(':memory:', { enableForeignKeyConstraints: false });
  return {
    execSync: (sql: string) => database.exec(sql),
    runSync: (sql: string, parameters: SqlValue[]) => database.prepare(sql).run(...parameters),
    getAllSync: (sql: string, parameters: SqlValue[]) => database.prepare(sql).all(...parameters),
    getFirstSync: (sql: string, parameters: SqlValue[]) => database.prepare(sql).get(...parameters) ?? null,
    withTransactionSync(action: () => void) {
      try {
        database.exec('BEGIN');
        action();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
});
