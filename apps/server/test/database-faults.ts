import { runAdminQuery } from '@streetglow/dev/database.ts';
import { sql } from 'kysely';
import { Client, escapeIdentifier } from 'pg';
import { expect, onTestFinished } from 'vitest';
import type { TestServer } from './test-server.ts';

export const POLL_OPTIONS = { timeout: 40_000, interval: 50 };

/** Terminates every connection to the server's own database. */
export async function terminateConnections(server: TestServer) {
  await runAdminQuery(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and backend_type = 'client backend'",
    [getDatabaseName(server)],
  );
}

export async function setConnectionsAllowed(server: TestServer, isAllowed: boolean) {
  await runAdminQuery(`alter database ${escapeIdentifier(getDatabaseName(server))} allow_connections ${isAllowed}`);
}

function getDatabaseName({ context }: TestServer) {
  return new URL(context.databaseUrl).pathname.slice(1);
}

/** Blocks writes to a table, which suspends a request or a job at a known statement. */
export async function lockTable({ context, database }: TestServer, tableName: string) {
  const client = new Client(context.databaseUrl);
  // `terminateConnections` ends this connection too.
  client.on('error', () => undefined);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; lock table ${escapeIdentifier(tableName)} in share mode`);

  async function countBlockedWriters() {
    const { rows } = await sql`
      select from pg_locks join pg_database on pg_database.oid = pg_locks.database
      where datname = current_database() and relation = ${tableName}::regclass and not granted`.execute(database);
    return rows.length;
  }

  return {
    async waitForBlockedWriter() {
      await expect.poll(countBlockedWriters, POLL_OPTIONS).toBeGreaterThan(0);
    },
    releaseLock: () => client.end(),
  };
}

/** Has the effect of a minute passing without a worker heartbeat. */
export async function expireHeartbeats({ database }: TestServer) {
  await sql`update graphile_worker._private_jobs set locked_at = locked_at - interval '1 minute'`.execute(database);
  await sql`update worker_heartbeats set heartbeat_at = heartbeat_at - interval '1 minute'`.execute(database);
}

/** Counts the queued and running jobs with that name. */
export async function countJobs({ database }: TestServer, jobName: string) {
  const { rows } = await sql`select from graphile_worker.jobs where task_identifier = ${jobName}`.execute(database);
  return rows.length;
}
