import type { Server } from '@streetglow/server/create-server';
import { matchActivity } from '@streetglow/server/features/glow/contributions';
import { recomputeGlowJob, updateGlowContributionJob } from '@streetglow/server/features/glow/glow-jobs';

/** Matches every activity and runs the nightly recompute, which is faster than publishing each activity in its own job. */
export async function publishDemoGlow({ context }: Server, reportProgress: (ratio: number) => void): Promise<void> {
  const activities = await context.database.selectFrom('activities').select('id').orderBy('startedAt').execute();
  for (const [index, { id }] of activities.entries()) {
    reportProgress(index / activities.length);
    await matchActivity(context, id);
  }
  await recomputeGlowJob.run(context, {});
  await context.pool.query(
    'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs where task_identifier = $1))',
    [updateGlowContributionJob.name],
  );
}
