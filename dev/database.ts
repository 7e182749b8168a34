import { randomBytes } from 'node:crypto';
import { readDatabaseUrl } from '@streetglow/server/environment';
import { createLogger } from '@streetglow/server/infrastructure/logger';
import { checkDatabaseServer, migrateDatabase } from '@streetglow/server/infrastructure/migrations';
import { escapeIdentifier, Pool } from 'pg';

export const DEVELOPMENT_DATABASE_URL = readDatabaseUrl();

/** Returns the URL of another database on the development server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEVELOPMENT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function hasDatabase(databaseUrl: string): Promise<boolean> {
  const rowCount = await runAdminQuery('select from pg_database where datname = $1', [getDatabaseName(databaseUrl)]);
  return rowCount > 0;
}

/** Creates the database if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  if (!(await hasDatabase(databaseUrl))) await runAdminQuery(`create database ${escapeDatabaseName(databaseUrl)}`);
  await migrateDatabase(databaseUrl, createLogger('error'));
}

/** Creates a migrated database with a random name, as a copy of `templateUrl` if given, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseUrl = getDatabaseUrl(`streetglow_temporary_${randomBytes(6).toString('hex')}`);
  if (templateUrl) {
    await runAdminQuery(
      `create database ${escapeDatabaseName(databaseUrl)} template ${escapeDatabaseName(templateUrl)}`,
    );
  } else {
    await prepareDatabase(databaseUrl);
  }
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminQuery(`drop database if exists ${escapeDatabaseName(databaseUrl)} with (force)`);
}

/** Runs a statement in the server's maintenance database and returns its row count. */
export async function runAdminQuery(statement: string, parameters: string[] = []): Promise<number> {
  const pool = new Pool({ connectionString: getDatabaseUrl('postgres'), max: 1 });
  try {
    await checkDatabaseServer(pool);
    return (await pool.query(statement, parameters)).rowCount ?? 0;
  } finally {
    await pool.end();
  }
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function escapeDatabaseName(databaseUrl: string): string {
  return escapeIdentifier(getDatabaseName(databaseUrl));
}
