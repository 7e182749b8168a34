import { sql } from 'kysely';
import type { TestServer } from './test-server.ts';

/** Makes every job due that is waiting for a retry. */
export async function skipRetryDelays({ database }: TestServer): Promise<void> {
  await sql`select from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())`.execute(
    database,
  );
}
