import { ORPCError } from '@orpc/server';
import { LIVE_LOCATION_LIFETIME_MS, type LiveUpdate } from '@streetglow/api/contracts/live';
import { MINUTE_MS, SECOND_MS } from '@streetglow/core/clock';
import { isInsideHiddenCircle } from '@streetglow/core/hidden-circles';
import { sql } from 'kysely';
import type { Session } from '../../infrastructure/authentication.ts';
import { getCurrentDate, type ServerContext } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { buildNotifyCall, publishEvent, type EventTopic } from '../../infrastructure/event-bus.ts';
import { lockUser } from '../account/users.ts';
import { listFriendIds } from '../friends/friendships.ts';
import { presenceChangedTopic } from '../presence/presence.ts';
import { enqueuePushes } from '../push/push-jobs.ts';
import { getSharerState, type SharerState } from './sharer-state.ts';

export const liveLocationChangedTopic: EventTopic<{ userId: string }> = { name: 'liveLocationChanged' };

const MIN_PUSH_INTERVAL_MS = 5 * MINUTE_MS;
/** A phone abandons an update after 3 s. An older fix that arrives much later means that its clock was set back. */
const MAX_REORDERING_DELAY_MS = 30 * SECOND_MS;

export async function updateLiveShare(context: ServerContext, session: Session, update: LiveUpdate): Promise<void> {
  if (!context.settings.isLiveShareEnabled)
    throw new ORPCError('FORBIDDEN', { message: 'live_share_enabled is false' });

  const { userId } = session;
  await context.database.transaction().execute(async (transaction) => {
    // Commits that notify are serialized, disk flush included. The next update replaces one that a database crash loses.
    await sql`set local synchronous_commit = off`.execute(transaction);
    await lockUser(transaction, userId);
    const sharer = await getSharerState(transaction, userId, update.shareId);
    if (sharer.isShareEnded) throw new ORPCError('GONE', { message: `live share ${update.shareId} has ended` });

    const updatedAt = getCurrentDate(context);
    if (!sharer.isShareKnown) await startLiveShare(transaction, userId, update, updatedAt);
    await saveLiveLocation(transaction, { ...session, ...sharer }, update, updatedAt);
  });
}

/** Records the end even of an unknown share, because its first update may still be in flight. */
export async function endLiveShare(context: ServerContext, userId: string, shareId: string): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    await transaction
      .insertInto('liveShares')
      .values({ userId, id: shareId, isEnded: true, createdAt: getCurrentDate(context) })
      .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet({ isEnded: true }))
      .execute();
    await transaction
      .deleteFrom('liveLocations')
      .where((expression) => expression.and({ userId, shareId }))
      .execute();
    await publishLiveShareEnd(transaction, userId);
  });
}

export async function publishLiveShareEnd(database: Database, userId: string): Promise<void> {
  await publishEvent(database, liveLocationChangedTopic, { userId });
  await publishEvent(database, presenceChangedTopic, { userId });
}

/** Friends get one push per activity, and none for a share that follows another within `MIN_PUSH_INTERVAL_MS`. */
async function startLiveShare(
  transaction: Database,
  userId: string,
  { shareId, activityId }: LiveUpdate,
  createdAt: Date,
): Promise<void> {
  const intervalStart = new Date(createdAt.getTime() - MIN_PUSH_INTERVAL_MS);
  const earlierShare = await transaction
    .selectFrom('liveShares')
    .select('id')
    .where('userId', '=', userId)
    .where('activityId', 'is not', null)
    .where((expression) => expression('activityId', '=', activityId).or('createdAt', '>', intervalStart))
    .executeTakeFirst();
  await transaction
    .insertInto('liveShares')
    .values({ userId, id: shareId, activityId, isEnded: false, createdAt })
    .execute();
  if (earlierShare) return;
  await enqueuePushes(transaction, { kind: 'live_share', senderId: userId }, await listFriendIds(transaction, userId));
}

async function saveLiveLocation(
  transaction: Database,
  { userId, sessionId, previousLocation, zoneCircles }: Session & SharerState,
  { shareId, activityType, position, recordedAt }: LiveUpdate,
  updatedAt: Date,
): Promise<void> {
  const previousAgeMs = previousLocation ? updatedAt.getTime() - previousLocation.updatedAt.getTime() : Infinity;
  const isOutOfOrder = previousLocation?.shareId === shareId && previousLocation.recordedAt.getTime() > recordedAt;
  if (isOutOfOrder && previousAgeMs < MAX_REORDERING_DELAY_MS) return;

  // The phone withholds these positions too, but it may not know a zone that was added on another phone.
  const isVisible = position !== null && !isInsideHiddenCircle(position, zoneCircles);
  const { lat, lon } = isVisible ? position : { lat: null, lon: null };

  const row = { sessionId, shareId, activityType, lat, lon, recordedAt: new Date(recordedAt), updatedAt };
  await transaction
    .insertInto('liveLocations')
    .values({ userId, ...row })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
    .returning(buildNotifyCall(liveLocationChangedTopic, { userId }).as('notification'))
    .execute();
  if (previousAgeMs >= LIVE_LOCATION_LIFETIME_MS) await publishEvent(transaction, presenceChangedTopic, { userId });
}
