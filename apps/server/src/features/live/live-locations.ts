import { LIVE_LOCATION_LIFETIME_MS, type LiveLocation } from '@streetglow/api/contracts/live';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../../infrastructure/context.ts';
import { isFriend } from '../access/access-rules.ts';
import { selectUserSummary } from '../profiles/profiles.ts';

export async function listFriendLocations(context: ServerContext, viewerId: string): Promise<LiveLocation[]> {
  const query = selectLiveLocations(context, isFriend(viewerId, sql.ref('users.id')));
  const { rows } = await query.execute(context.database);
  return rows.map(({ location }) => location);
}

/** The caller checks that each recipient is a friend. */
export function selectLiveLocation(context: ServerContext, userId: string): RawBuilder<LiveLocation | null> {
  return sql`(${selectLiveLocations(context, sql`users.id = ${userId}`)})`;
}

function selectLiveLocations(
  { clock, settings }: ServerContext,
  filter: RawBuilder<boolean>,
): RawBuilder<{ location: LiveLocation }> {
  const nowMs = clock.getTimeMs();
  return sql`
    select json_build_object(
      'user', ${selectUserSummary()},
      'activityType', activity_type,
      'position', case when lat is not null then json_build_object('lat', lat, 'lon', lon) end,
      'ageMs', greatest(0, round(${nowMs} - extract(epoch from updated_at) * 1000))
    ) as location
    from live_locations join users on users.id = live_locations.user_id
    where ${settings.isLiveShareEnabled} and updated_at > ${new Date(nowMs - LIVE_LOCATION_LIFETIME_MS)} and ${filter}`;
}
