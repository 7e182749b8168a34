import type { HiddenCircle, TrimSettings } from '@streetglow/core/privacy';
import { computeZoneCircles } from '@streetglow/core/hidden-circles';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database.ts';

/** Everything that a live update reads. */
export type SharerState = {
  isShareKnown: boolean;
  isShareEnded: boolean;
  /** The user's stored location, which may belong to another share. */
  previousLocation: { shareId: string; recordedAt: Date; updatedAt: Date } | null;
  zoneCircles: HiddenCircle[];
};

/** Call it after locking the user. A statement that waits for the lock itself would read an older snapshot. */
export async function getSharerState(transaction: Database, userId: string, shareId: string): Promise<SharerState> {
  const zones = sql<TrimSettings['zones']>`array(
    select json_build_object('id', id, 'kind', kind, 'lat', lat, 'lon', lon, 'radiusMeters', radius_meters)
    from privacy_zones where user_id = users.id)`;
  const shareEnd = sql<boolean | null>`(select is_ended from live_shares where user_id = users.id and id = ${shareId})`;
  const { isEnded, previousShareId, recordedAt, updatedAt, ...trimSettings } = await transaction
    .selectFrom('users')
    .leftJoin('liveLocations', 'liveLocations.userId', 'users.id')
    .select(['shareId as previousShareId', 'recordedAt', 'updatedAt', shareEnd.as('isEnded')])
    .select(['hideEnds', 'endTrimMeters', 'offsetSecret', zones.as('zones')])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();

  const hasLocation = previousShareId !== null && recordedAt !== null && updatedAt !== null;
  return {
    isShareKnown: isEnded !== null,
    isShareEnded: isEnded === true,
    previousLocation: hasLocation ? { shareId: previousShareId, recordedAt, updatedAt } : null,
    zoneCircles: computeZoneCircles(trimSettings),
  };
}
