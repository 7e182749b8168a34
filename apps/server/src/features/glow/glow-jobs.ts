import { enqueueJob, type Job } from '../../infrastructure/jobs.ts';
import { deleteExpiredContributions, listActivityIdsInTiles, matchActivity } from './contributions.ts';
import { listActiveTileIds, publishNewSegments, recomputeTile } from './publication.ts';
import { renderStaleTiles } from './tile-rendering.ts';

/** A job of its own, so that a burst of uploads shares one rendering. */
const renderGlowTilesJob: Job = {
  name: 'renderGlowTiles',
  run: ({ database }) => renderStaleTiles(database),
};

export const updateGlowContributionJob: Job<{ activityId: string }> = {
  name: 'updateGlowContribution',
  async run(context, { activityId }) {
    for (const contribution of await matchActivity(context, activityId)) {
      await publishNewSegments(context, contribution);
    }
    await enqueueJob(context.database, renderGlowTilesJob, {}, { deduplicationKey: 'stale' });
  },
};

/** Follows a street import. The recompute replaces the glow that was derived or matched without the new streets. */
export const rematchGlowTilesJob: Job<{ tileIds: number[] }> = {
  name: 'rematchGlowTiles',
  isLongRunning: true,
  async run(context, { tileIds }) {
    for (const activityId of await listActivityIdsInTiles(context.database, tileIds)) {
      await matchActivity(context, activityId);
    }
    const activeTileIds = new Set(await listActiveTileIds(context.database));
    for (const tileId of activeTileIds.intersection(new Set(tileIds))) await recomputeTile(context, tileId);
    await renderStaleTiles(context.database);
  },
};

/** Applies changed counts, expiry and removals together, so that none can be attributed to one activity. */
export const recomputeGlowJob: Job = {
  name: 'recomputeGlow',
  isLongRunning: true,
  cronSchedule: '0 3 * * *',
  async run(context) {
    await deleteExpiredContributions(context);
    for (const tileId of await listActiveTileIds(context.database)) await recomputeTile(context, tileId);
    await renderStaleTiles(context.database);
  },
};

export const glowJobs: Job[] = [updateGlowContributionJob, renderGlowTilesJob, rematchGlowTilesJob, recomputeGlowJob];
