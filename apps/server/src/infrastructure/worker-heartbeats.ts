import { SECOND_MS } from '@streetglow/core/clock';
import { sql } from 'kysely';
import type { Database } from './database.ts';

export const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;
const HEARTBEAT_TIMEOUT_SECONDS = 45;

/** Uses the database's clock, so that clock skew between instances has no effect. */
export async function recordHeartbeats(database: Database, poolIds: string[]): Promise<void> {
  await sql`
    insert into worker_heartbeats (pool_id, heartbeat_at) select unnest(${poolIds}::text[]), now()
    on conflict (pool_id) do update set heartbeat_at = now()`.execute(database);
}

/** Unlocks the jobs of each worker pool without a recent heartbeat, including one that crashed before its first. */
export async function unlockOrphanedJobs(database: Database): Promise<void> {
  const cutoffTime = sql<Date>`now() - make_interval(secs => ${HEARTBEAT_TIMEOUT_SECONDS})`;
  await database.deleteFrom('workerHeartbeats').where('heartbeatAt', '<', cutoffTime).execute();
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < ${cutoffTime} and locked_by not in (select pool_id from worker_heartbeats)
    ))`.execute(database);
}
