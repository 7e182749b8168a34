import { ORPCError } from '@orpc/server';
import type { Message, NewMessage } from '@streetglow/api/contracts/messages';
import { DAY_MS } from '@streetglow/core/clock';
import { getCurrentDate, type ServerContext } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { publishEvent } from '../../infrastructure/event-bus.ts';
import { consumeRateLimit, type RateLimit } from '../../infrastructure/rate-limit.ts';
import { evaluateCondition, isFriend } from '../access/access-rules.ts';
import { lockUser } from '../account/users.ts';
import { runPairTransaction } from '../friends/relationship-changes.ts';
import { assertCanContactUser } from '../profiles/profiles.ts';
import { enqueuePushes } from '../push/push-jobs.ts';
import { findMessage, messageSentTopic, toMessage } from './messages.ts';
import { findThreadBetween, threadChangedTopic, type ThreadRow } from './threads.ts';

const MESSAGE_RATE_LIMIT: RateLimit = { name: 'messages', maxCount: 1000, windowSeconds: 3600 };
/** Each request notifies a stranger, so its limit is far below that of messages. */
const MAX_DAILY_REQUEST_COUNT = 20;

/** Sending the same `id` again returns the stored message. */
export async function sendMessage(
  context: ServerContext,
  senderId: string,
  { id, recipientId, body }: NewMessage,
): Promise<Message> {
  await consumeRateLimit(context, MESSAGE_RATE_LIMIT, senderId);
  return runPairTransaction(context.database, [senderId, recipientId], async (transaction) => {
    await assertCanContactUser(transaction, senderId, recipientId);
    const existingMessage = await findMessage(transaction, id);
    if (existingMessage?.senderId === senderId) return existingMessage;
    if (existingMessage) throw new ORPCError('FORBIDDEN', { message: `message id ${id} belongs to another user` });

    const sentAt = getCurrentDate(context);
    const thread = await advanceThread(transaction, senderId, recipientId, sentAt);
    const row = await transaction
      .insertInto('messages')
      .values({ id, threadId: thread.id, sequenceNumber: thread.lastSequenceNumber, senderId, body, sentAt })
      .returningAll()
      .executeTakeFirstOrThrow();

    await publishEvent(transaction, messageSentTopic, { threadId: thread.id, messageId: id });
    await publishEvent(transaction, threadChangedTopic, { threadId: thread.id, viewerIds: [senderId, recipientId] });
    await enqueuePushes(transaction, { kind: 'message', senderId }, [recipientId]);
    return toMessage(row);
  });
}

/** Creates the thread or increments its sequence number. A message from a request's recipient accepts the request. */
async function advanceThread(
  transaction: Database,
  senderId: string,
  recipientId: string,
  lastMessageAt: Date,
): Promise<ThreadRow> {
  const thread = await findThreadBetween(transaction, senderId, recipientId);
  if (!thread) {
    const state = (await evaluateCondition(transaction, isFriend(senderId, recipientId))) ? 'accepted' : 'request';
    if (state === 'request') await assertRequestLimit(transaction, senderId, lastMessageAt);
    return transaction
      .insertInto('threads')
      .values({ creatorId: senderId, recipientId, state, lastSequenceNumber: 1, lastMessageAt })
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  if (thread.state !== 'accepted' && thread.creatorId === senderId) {
    throw new ORPCError('CONFLICT', { message: `thread ${thread.id} holds one message until it is accepted` });
  }
  return transaction
    .updateTable('threads')
    .set({ state: 'accepted', lastSequenceNumber: thread.lastSequenceNumber + 1, lastMessageAt })
    .where('id', '=', thread.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Declined requests count like pending ones, or the limit would tell them apart. */
async function assertRequestLimit(transaction: Database, senderId: string, sentAt: Date): Promise<void> {
  await lockUser(transaction, senderId);
  const recentRequests = await transaction
    .selectFrom('threads')
    .select('id')
    .where('creatorId', '=', senderId)
    .where('state', '<>', 'accepted')
    .where('lastMessageAt', '>', new Date(sentAt.getTime() - DAY_MS))
    .execute();
  if (recentRequests.length >= MAX_DAILY_REQUEST_COUNT) {
    // Not TOO_MANY_REQUESTS, which the app retries without telling the user.
    throw new ORPCError('UNPROCESSABLE_CONTENT', {
      message: `a user has at most ${MAX_DAILY_REQUEST_COUNT} unaccepted message requests from the last 24 hours`,
    });
  }
}
