import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { runMigrations } from 'graphile-worker';
import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { ConfigurationError } from './command.ts';
import { createDatabase, createPool } from './database.ts';
import { createWorkerLogger } from './logger.ts';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

/** Applies the pending migrations. Several instances may call it at once. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const pool = createPool(databaseUrl, logger);
  try {
    await checkDatabaseServer(pool);
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
    const migrator = new Migrator({ db: createDatabase(pool), provider: { getMigrations: readMigrations } });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  } finally {
    await pool.end();
  }
}

export async function checkDatabaseServer(pool: Pool): Promise<void> {
  const { rowCount } = await pool
    .query("select from pg_available_extensions where name = 'postgis'")
    .catch((error: NodeJS.ErrnoException) => {
      throw new ConfigurationError(
        `Cannot connect to PostgreSQL (${error.message || error.code}): start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.`,
      );
    });
  if (rowCount === 0) {
    throw new ConfigurationError('The PostgreSQL server at DATABASE_URL lacks PostGIS: install PostGIS 3 on it.');
  }
}

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  const fileNames = (await readdir(MIGRATION_DIRECTORY)).filter((fileName) => fileName.endsWith('.sql'));
  for (const fileName of fileNames) {
    const statements = await readFile(path.join(MIGRATION_DIRECTORY, fileName), 'utf8');
    migrations[fileName] = {
      async up(database) {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}
