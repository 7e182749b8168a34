import { LIVE_LOCATION_LIFETIME_MS, type LiveLocation } from '@streetglow/api/contracts/live';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../../infrastructure/context.ts';
import { isFriend } from '../access/access-rules.ts';
import { selectUserSummary } from '../profiles/profiles.ts';

export function listFriendLocations(context: ServerContext, viewerId: string): Promise<LiveLocation[]> {
  return queryLiveLocations(context, isFriend(viewerId, sql.ref('users.id')));
}

/** The caller checks that each recipient is a friend. */
export async function findLiveLocation(context: ServerContext, userId: string): Promise<LiveLocation | null> {
  const [location] = await queryLiveLocations(context, sql`users.id = ${userId}`);
  return location ?? null;
}

async function queryLiveLocations(
  { database, clock, settings }: ServerContext,
  filter: RawBuilder<boolean>,
): Promise<LiveLocation[]> {
  if (!settings.isLiveShareEnabled) return [];

  const rows = await database
    .selectFrom('liveLocations')
    .innerJoin('users', 'users.id', 'liveLocations.userId')
    .select(['activityType', 'lat', 'lon', 'updatedAt', selectUserSummary().as('user')])
    .where('updatedAt', '>', new Date(clock.getTimeMs() - LIVE_LOCATION_LIFETIME_MS))
    .where(filter)
    .execute();
  return rows.map(({ user, activityType, lat, lon, updatedAt }) => ({
    user,
    activityType,
    position: lat === null || lon === null ? null : { lat, lon },
    ageMs: clock.getTimeMs() - updatedAt.getTime(),
  }));
}
