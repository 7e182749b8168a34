import { LIVE_LOCATION_LIFETIME_MS } from '@streetglow/api/contracts/live';
import type { Presence } from '@streetglow/api/contracts/profiles';
import { HEARTBEAT_INTERVAL_MS } from '@streetglow/api/realtime';
import { sql, type RawBuilder } from 'kysely';
import { getCurrentDate, type ServerContext } from '../../infrastructure/context.ts';
import { publishEvent, type EventTopic } from '../../infrastructure/event-bus.ts';
import type { Job } from '../../infrastructure/jobs.ts';
import type { UserIdOperand } from '../access/access-rules.ts';

export const presenceChangedTopic: EventTopic<{ userId: string }> = { name: 'presenceChanged' };

const CONNECTION_LIFETIME_MS = 3 * HEARTBEAT_INTERVAL_MS;

/** The caller checks that the viewer is a friend. */
export function selectPresence({ clock, settings }: ServerContext, userId: UserIdOperand): RawBuilder<Presence> {
  const oldestHeartbeat = new Date(clock.getTimeMs() - CONNECTION_LIFETIME_MS);
  const oldestLiveUpdate = new Date(clock.getTimeMs() - LIVE_LOCATION_LIFETIME_MS);
  return sql`json_build_object(
    'isOnline', exists (select from realtime_connections where user_id = ${userId} and heartbeat_at > ${oldestHeartbeat}),
    'isRecording', ${settings.isLiveShareEnabled}
      and exists (select from live_locations where user_id = ${userId} and updated_at > ${oldestLiveUpdate}),
    'lastSeenAt', (select round(extract(epoch from last_seen_at) * 1000) from presences where user_id = ${userId}))`;
}

export async function recordConnection(context: ServerContext, id: string, userId: string): Promise<void> {
  await context.database
    .insertInto('realtimeConnections')
    .values({ id, userId, heartbeatAt: getCurrentDate(context) })
    .execute();
  await publishEvent(context.database, presenceChangedTopic, { userId });
}

export async function renewConnections(context: ServerContext, connectionIds: string[]): Promise<void> {
  await context.database
    .updateTable('realtimeConnections')
    .set({ heartbeatAt: getCurrentDate(context) })
    .where(sql<boolean>`id = any(${connectionIds})`)
    .execute();
}

export async function recordDisconnection({ database }: ServerContext, id: string, lastSeenAt: Date): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    // An account purge locks the user's row and then the connection's. The opposite order would deadlock.
    const connection = await transaction
      .selectFrom('realtimeConnections')
      .innerJoin('users', 'users.id', 'realtimeConnections.userId')
      .select('userId')
      .where('realtimeConnections.id', '=', id)
      .forKeyShare('users')
      .executeTakeFirst();
    if (!connection) return;

    await transaction.deleteFrom('realtimeConnections').where('id', '=', id).execute();

    await transaction
      .insertInto('presences')
      .values({ userId: connection.userId, lastSeenAt })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet({ lastSeenAt }))
      .execute();
    await publishEvent(transaction, presenceChangedTopic, connection);
  });
}

/** Records a disconnection for each connection of a crashed instance. */
export const expireConnectionsJob: Job = {
  name: 'expireConnections',
  cronSchedule: '* * * * *',
  async run(context) {
    const expiredConnections = await context.database
      .selectFrom('realtimeConnections')
      .select(['id', 'heartbeatAt'])
      .where('heartbeatAt', '<=', new Date(context.clock.getTimeMs() - CONNECTION_LIFETIME_MS))
      .execute();
    for (const { id, heartbeatAt } of expiredConnections) await recordDisconnection(context, id, heartbeatAt);
  },
};
