import type { Profile } from '@streetglow/api/contracts/profiles';
import type { PushRouting } from '@streetglow/api/contracts/push';
import { DAY_MS, HOUR_MS } from '@streetglow/core/clock';
import { sql } from 'kysely';
import type { ServerContext } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { enqueueJob, type Job } from '../../infrastructure/jobs.ts';
import type { PushMessage } from '../../infrastructure/push/push-sender.ts';
import { findProfile } from '../profiles/profiles.ts';

/** A push names the sender only: never message text or a position. */
const TEMPLATE_BY_KIND: Record<PushRouting['kind'], Pick<PushMessage, 'body' | 'lifetimeMs'>> = {
  friend_request: { body: 'Sent you a friend request', lifetimeMs: 7 * DAY_MS },
  message: { body: 'Sent you a message', lifetimeMs: 7 * DAY_MS },
  live_share: { body: 'Started sharing live location', lifetimeMs: HOUR_MS },
};

/** Enqueues one job per phone, so that a retry for one phone never repeats the push on another. */
export async function enqueuePushes(
  transaction: Database,
  routing: PushRouting,
  recipientIds: string[],
): Promise<void> {
  const devices = await transaction
    .selectFrom('deviceTokens')
    .innerJoin('sessions', 'sessions.id', 'deviceTokens.sessionId')
    .select('sessionId')
    .where(sql<boolean>`sessions.user_id = any(${recipientIds})`)
    .execute();
  for (const { sessionId } of devices) await enqueueJob(transaction, sendPushJob, { sessionId, routing });
}

export const sendPushJob: Job<{ sessionId: string; routing: PushRouting }> = {
  name: 'sendPush',
  priority: -1,
  // Eight attempts span about half an hour, after which a push is obsolete.
  maxAttempts: 8,
  run: (context, { sessionId, routing }) => sendPush(context, sessionId, routing),
};

async function sendPush(context: ServerContext, sessionId: string, routing: PushRouting): Promise<void> {
  const device = await context.database
    .selectFrom('deviceTokens')
    .innerJoin('sessions', 'sessions.id', 'deviceTokens.sessionId')
    .select(['token', 'provider', 'userId'])
    .where('sessionId', '=', sessionId)
    .executeTakeFirst();
  if (!device) return;

  // The audience is checked at delivery, because a block or an unfriending may have come since the event.
  const sender = await findProfile(context, device.userId, routing.senderId);
  if (!sender || !isEventCurrent(routing.kind, sender)) return;

  const { token, provider } = device;
  const message = {
    ...TEMPLATE_BY_KIND[routing.kind],
    title: sender.displayName,
    collapseKey: `${routing.kind}:${routing.senderId}`,
    routingData: routing,
  };
  const result = await context.pushSender.sendPush({ token, provider }, message);
  if (result === 'unregistered') await context.database.deleteFrom('deviceTokens').where('token', '=', token).execute();
}

function isEventCurrent(kind: PushRouting['kind'], sender: Profile): boolean {
  switch (kind) {
    case 'friend_request':
      return sender.relationship === 'request_received';
    case 'live_share':
      return sender.presence?.isRecording === true;
    case 'message':
      return true;
  }
}
