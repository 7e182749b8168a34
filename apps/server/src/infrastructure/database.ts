import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { DatabaseError, Pool, type ClientConfig } from 'pg';
import type { Logger } from 'pino';
import type { Tables } from './database-schema.ts';

/** A connection pool or an open transaction. */
export type Database = Kysely<Tables>;

const DEFAULT_MAX_CONNECTION_COUNT = 20;
/** Below the app's 10 s request timeout, so that an overloaded server answers instead of hanging. */
const CONNECTION_TIMEOUT_MS = 8000;
/** A new connection starts with empty caches and no prepared statements, which delays a burst of queries. */
const IDLE_TIMEOUT_MS = 60_000;
const UNIQUE_VIOLATION_CODE = '23505';

export function createConnectionOptions(databaseUrl: string): ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Detects a database host that disappears without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
}

export function createPool(
  databaseUrl: string,
  logger: Logger,
  maxConnectionCount = DEFAULT_MAX_CONNECTION_COUNT,
): Pool {
  const pool = new Pool({
    ...createConnectionOptions(databaseUrl),
    max: maxConnectionCount,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    // The access rules raise a query's estimated cost above `jit_above_cost`. Compiling takes far longer than running it.
    onConnect: (client) => client.query('set jit = off'),
  });
  // Without both listeners, a lost connection is an uncaught exception. The pool replaces the connection.
  const logError = (error: Error): void => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

export function createDatabase(pool: Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof DatabaseError && error.code === UNIQUE_VIOLATION_CODE;
}
