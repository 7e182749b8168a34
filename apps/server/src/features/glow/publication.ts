import {
  computeNewSegments,
  computeTileSegments,
  removePublishedParts,
} from '@streetglow/street-graph/publication/tile-publication';
import { acquireLock } from '../../infrastructure/advisory-locks.ts';
import type { ServerContext } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { loadSegmentShapes } from '../streets/street-tiles.ts';
import { getWindowStart, loadContributions, type ActivityContribution } from './contributions.ts';
import { GLOW_FILTERS } from './glow-filter.ts';
import { deletePublishedSegments, insertPublishedSegments, loadPublishedSegments } from './published-segments.ts';

function runWithTileLock(
  database: Database,
  tileId: number,
  run: (transaction: Database) => Promise<void>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await acquireLock(transaction, `glow-tile:${tileId}`);
    await run(transaction);
  });
}

/**
 * Publishes the segments that a contribution brings to the threshold. Published ones stay as they are: a count that
 * rose with each upload would reveal that user's path to anyone who polls.
 *
 * The contribution must be committed. Of several concurrent jobs, the last one to count then sees all of them.
 */
export function publishNewSegments(context: ServerContext, contribution: ActivityContribution): Promise<void> {
  const { tileId, type } = contribution;
  return runWithTileLock(context.database, tileId, async (transaction) => {
    for (const filter of ['all', type] as const) {
      const publishedSegments = await loadPublishedSegments(transaction, { tileId, filter });
      const unpublishedPart = removePublishedParts(tileId, contribution, publishedSegments);
      if (!unpublishedPart) continue;

      const tileData = {
        tileId,
        shapes: await loadSegmentShapes(transaction, tileId),
        contributions: await loadContributions(
          transaction,
          { tileId, filter },
          getWindowStart(context),
          unpublishedPart,
        ),
        minUserCount: context.settings.glowMinUsers,
      };
      const newSegments = computeNewSegments(tileData, unpublishedPart, publishedSegments);
      await insertPublishedSegments(transaction, { tileId, filter }, newSegments);
    }
  });
}

/** Replaces everything published in the tile with the result of its current contributions. */
export function recomputeTile(context: ServerContext, tileId: number): Promise<void> {
  return runWithTileLock(context.database, tileId, async (transaction) => {
    const shapes = await loadSegmentShapes(transaction, tileId);
    for (const filter of GLOW_FILTERS) {
      const contributions = await loadContributions(transaction, { tileId, filter }, getWindowStart(context));
      const segments = computeTileSegments({
        tileId,
        shapes,
        contributions,
        minUserCount: context.settings.glowMinUsers,
      });
      await deletePublishedSegments(transaction, { tileId, filter });
      await insertPublishedSegments(transaction, { tileId, filter }, segments);
    }
  });
}

/** Lists the street tiles that have contributions or published segments. */
export async function listActiveTileIds(database: Database): Promise<number[]> {
  const rows = await database
    .selectFrom('glowContributions')
    .select('tileId')
    .union(database.selectFrom('glowSegments').select('tileId'))
    .orderBy('tileId')
    .execute();
  return rows.map((row) => row.tileId);
}
