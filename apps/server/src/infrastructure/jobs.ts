import { sql } from 'kysely';
import type { ServerContext } from './context.ts';
import type { Database } from './database.ts';

/** A job runs at least once and is retried with backoff when it throws, so `run` must be idempotent. */
export type Job<Payload = object> = {
  name: string;
  /** A crontab expression in UTC. */
  cronSchedule?: string;
  /** Lower values run first. The default is 0. */
  priority?: number;
  /** Marks a job that can take over a few seconds. Such jobs have worker slots of their own. */
  isLongRunning?: boolean;
  /** The default is 25, which spans about three days. */
  maxAttempts?: number;
  run(context: ServerContext, payload: Payload): Promise<void>;
};

type EnqueueOptions = {
  /** Replaces a pending run of the same job with the same key. */
  deduplicationKey?: string;
};

/** Inside a transaction, the job is enqueued only when that commits. A payload holds no user content or position. */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload>,
  payload: Payload,
  { deduplicationKey }: EnqueueOptions = {},
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      identifier => ${job.name},
      payload => ${JSON.stringify(payload)},
      job_key => ${deduplicationKey ? `${job.name}:${deduplicationKey}` : null},
      priority => ${job.priority ?? null},
      max_attempts => ${job.maxAttempts ?? null}
    )`.execute(database);
}
