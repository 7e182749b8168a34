import { DAY_MS } from '@streetglow/core/clock';
import {
  computeTileContribution,
  splitLinesByTile,
  type TileContribution,
} from '@streetglow/street-graph/matching/tile-contribution';
import type { UserContribution } from '@streetglow/street-graph/publication/tile-publication';
import { sql } from 'kysely';
import { acquireSharedLock } from '../../infrastructure/advisory-locks.ts';
import type { ServerContext } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { loadGlowSource, type GlowSource } from '../activities/glow-source.ts';
import { loadSegmentGraph, STREET_TILES_LOCK } from '../streets/street-tiles.ts';
import type { TileFilter } from './glow-filter.ts';

export type ActivityContribution = TileContribution & { tileId: number; type: GlowSource['type'] };

const GLOW_WINDOW_MS = 90 * DAY_MS;

/** Activities that started before this time no longer count. */
export function getWindowStart({ clock }: ServerContext): Date {
  return new Date(clock.getTimeMs() - GLOW_WINDOW_MS);
}

/** Replaces the activity's stored contributions with a fresh match, and returns them. Publishes nothing. */
export function matchActivity(context: ServerContext, activityId: string): Promise<ActivityContribution[]> {
  return context.database.transaction().execute(async (transaction) => {
    await acquireSharedLock(transaction, STREET_TILES_LOCK);
    // Orders this match with other matches, edits and the deletion of the activity.
    await transaction.selectFrom('activities').select('id').where('id', '=', activityId).forNoKeyUpdate().execute();
    await transaction.deleteFrom('glowContributions').where('activityId', '=', activityId).execute();

    const source = await loadGlowSource(transaction, activityId);
    if (!source || source.startedAt < getWindowStart(context)) return [];

    const contributions: ActivityContribution[] = [];
    for (const [tileId, passes] of splitLinesByTile(source.lines)) {
      const graph = await loadSegmentGraph(transaction, tileId);
      const contribution = { tileId, ...computeTileContribution(tileId, graph, passes, source.hiddenCircles) };
      await transaction
        .insertInto('glowContributions')
        .values({ activityId, ...contribution })
        .execute();
      contributions.push({ ...contribution, type: source.type });
    }
    return contributions;
  });
}

/**
 * Loads the contributions that count in a tile, oldest first. With `overlapping`, loads only those that share a
 * segment with it or, if it leaves the network, that leave the network too.
 */
export function loadContributions(
  database: Database,
  { tileId, filter }: TileFilter,
  windowStart: Date,
  overlapping?: TileContribution,
): Promise<UserContribution[]> {
  let query = database
    .selectFrom('glowContributions')
    .innerJoin('activities', 'activities.id', 'glowContributions.activityId')
    .innerJoin('users', 'users.id', 'activities.userId')
    .select(['activities.userId', 'segmentKeys', 'offNetworkLines'])
    .where('tileId', '=', tileId)
    .where('activities.startedAt', '>=', windowStart)
    // A change of visibility applies even before its job has removed the contribution.
    .where('activities.traceVisibility', '=', 'everyone')
    .where('users.deletedAt', 'is', null)
    .where('users.suspendedAt', 'is', null)
    .orderBy('activities.startedAt')
    .orderBy('activities.id');
  if (filter !== 'all') query = query.where('activities.type', '=', filter);
  if (overlapping) {
    const isOffNetwork = overlapping.offNetworkLines.length > 0;
    query = query.where(
      sql<boolean>`(segment_keys && ${overlapping.segmentKeys} or (${isOffNetwork} and off_network_lines <> '{}'))`,
    );
  }
  return query.execute();
}

export async function listActivityIdsInTiles(database: Database, tileIds: number[]): Promise<string[]> {
  const rows = await database
    .selectFrom('glowContributions')
    .select('activityId')
    .where(sql<boolean>`tile_id = any(${tileIds})`)
    .groupBy('activityId')
    // Consecutive activities then use the same cached graphs.
    .orderBy(sql`min(tile_id)`)
    .execute();
  return rows.map((row) => row.activityId);
}

export async function deleteExpiredContributions(context: ServerContext): Promise<void> {
  await context.database
    .deleteFrom('glowContributions')
    .using('activities')
    .whereRef('activities.id', '=', 'glowContributions.activityId')
    .where('activities.startedAt', '<', getWindowStart(context))
    .execute();
}
