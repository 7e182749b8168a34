import { sql } from 'kysely';
import { getCurrentDate } from '../../infrastructure/context.ts';
import type { Job } from '../../infrastructure/jobs.ts';

/**
 * Foreign keys cascade to every row of a user, and triggers enqueue the deletion of each photo and import file.
 * Each deletion enqueues this job. The schedule expires tombstones, and covers a run that exhausted its attempts.
 */
export const purgeDeletedAccountsJob: Job = {
  name: 'purgeDeletedAccounts',
  isLongRunning: true,
  cronSchedule: '30 2 * * *',
  async run(context) {
    const { database } = context;
    const users = await database.selectFrom('users').select('id').where('deletedAt', 'is not', null).execute();
    for (const { id } of users) await database.deleteFrom('users').where('id', '=', id).execute();
    await database.deleteFrom('deletedAccounts').where('expiresAt', '<', getCurrentDate(context)).execute();
  },
};

/** The queue keeps a permanently failed job forever, and its payload can hold the id of a deleted user. */
export const deleteFailedJobsJob: Job = {
  name: 'deleteFailedJobs',
  cronSchedule: '40 2 * * *',
  async run({ database }) {
    await sql`
      select from graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs where attempts >= max_attempts and run_at < now() - interval '7 days'
      ))`.execute(database);
  },
};
