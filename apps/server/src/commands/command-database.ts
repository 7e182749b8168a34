import { readDatabaseUrl } from '../environment.ts';
import { createDatabase, createPool, type Database } from '../infrastructure/database.ts';
import { createLogger } from '../infrastructure/logger.ts';
import { migrateDatabase } from '../infrastructure/migrations.ts';

/** Migrates the database at DATABASE_URL, and keeps a connection pool open while `action` runs. */
export async function runWithDatabase<Result>(action: (database: Database) => Promise<Result>): Promise<Result> {
  const databaseUrl = readDatabaseUrl();
  const logger = createLogger('warn');
  await migrateDatabase(databaseUrl, logger);
  const pool = createPool(databaseUrl, logger);
  try {
    return await action(createDatabase(pool));
  } finally {
    await pool.end();
  }
}
