import { sql } from 'kysely';
import { expect } from 'vitest';
import { POLL_OPTIONS } from './database-faults.ts';
import type { TestServer } from './test-server.ts';

/** Makes every job due that is waiting for a retry. */
export async function skipRetryDelays({ database }: TestServer): Promise<void> {
  // `runDueJobs` can return before a failed job is unlocked, and `reschedule_jobs` skips locked jobs.
  const lockedJobs = sql`select from graphile_worker.jobs where locked_at is not null`;
  await expect.poll(async () => (await lockedJobs.execute(database)).rows, POLL_OPTIONS).toEqual([]);
  await sql`select from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())`.execute(
    database,
  );
}
