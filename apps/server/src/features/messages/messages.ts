import { ORPCError } from '@orpc/server';
import type { Message, NewMessage } from '@streetglow/api/contracts/messages';
import { DAY_MS } from '@streetglow/core/clock';
import type { Selectable } from 'kysely';
import { getCurrentDate, type ServerContext } from '../../infrastructure/context.ts';
import type { Messages } from '../../infrastructure/database-types.ts';
import type { Database } from '../../infrastructure/database.ts';
import { publishEvent, type EventTopic } from '../../infrastructure/event-bus.ts';
import { consumeRateLimit, type RateLimit } from '../../infrastructure/rate-limit.ts';
import { evaluateCondition, isFriend } from '../access/access-rules.ts';
import { lockUser } from '../account/users.ts';
import { runPairTransaction } from '../friends/relationship-changes.ts';
import { assertCanContactUser } from '../profiles/profiles.ts';
import { enqueuePushes } from '../push/push-jobs.ts';
import { findThreadBetween, getVisibleThread, threadChangedTopic, type ThreadRow } from './threads.ts';

type ReadReceipt = { threadId: string; readerId: string; sequenceNumber: number; readAt: number };

export const messageSentTopic: EventTopic<{ threadId: string; messageId: string }> = { name: 'messageSent' };
export const messagesReadTopic: EventTopic<ReadReceipt> = { name: 'messagesRead' };

const PAGE_SIZE = 50;
const SENT_MESSAGES: RateLimit = { name: 'messages', maxCount: 1000, windowSeconds: 3600 };
/** Each request notifies a stranger, so its limit is far below that of messages. */
const MAX_DAILY_REQUEST_COUNT = 20;

/** Sending the same `id` again returns the stored message. */
export async function sendMessage(
  context: ServerContext,
  senderId: string,
  { id, recipientId, body }: NewMessage,
): Promise<Message> {
  await consumeRateLimit(context, SENT_MESSAGES, senderId);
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

export async function listMessages(
  database: Database,
  viewerId: string,
  { threadId, beforeSequenceNumber }: { threadId: string; beforeSequenceNumber?: number },
): Promise<Message[]> {
  const thread = await getVisibleThread(database, viewerId, threadId);
  const rows = await database
    .selectFrom('messages')
    .selectAll()
    .where('threadId', '=', thread.id)
    .where('sequenceNumber', '<', beforeSequenceNumber ?? thread.lastSequenceNumber + 1)
    .orderBy('sequenceNumber', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  return rows.map(toMessage);
}

export async function markMessagesRead(
  context: ServerContext,
  readerId: string,
  { threadId, sequenceNumber }: { threadId: string; sequenceNumber: number },
): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    const thread = await getVisibleThread(transaction, readerId, threadId);
    // A read receipt would tell the sender of a request when its recipient was online.
    if (thread.state !== 'accepted') return;

    const readAt = getCurrentDate(context);
    const { numUpdatedRows } = await transaction
      .updateTable('messages')
      .set({ readAt })
      .where('threadId', '=', threadId)
      .where('senderId', '<>', readerId)
      .where('readAt', 'is', null)
      .where('sequenceNumber', '<=', sequenceNumber)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) return;

    await publishEvent(transaction, messagesReadTopic, {
      threadId,
      readerId,
      sequenceNumber,
      readAt: readAt.getTime(),
    });
    await publishEvent(transaction, threadChangedTopic, { threadId, viewerIds: [readerId] });
  });
}

/** Deletes the body, and delivers the message again so that open conversations replace it. */
export async function removeMessage(transaction: Database, messageId: string): Promise<void> {
  const { threadId, creatorId, recipientId } = await transaction
    .updateTable('messages')
    .from('threads')
    .set({ body: null })
    .whereRef('threads.id', '=', 'messages.threadId')
    .where('messages.id', '=', messageId)
    .returning(['threadId', 'creatorId', 'recipientId'])
    .executeTakeFirstOrThrow();
  await publishEvent(transaction, messageSentTopic, { threadId, messageId });
  await publishEvent(transaction, threadChangedTopic, { threadId, viewerIds: [creatorId, recipientId] });
}

export async function findMessage(database: Database, messageId: string): Promise<Message | null> {
  const row = await database.selectFrom('messages').selectAll().where('id', '=', messageId).executeTakeFirst();
  return row ? toMessage(row) : null;
}

export function toMessage(row: Selectable<Messages>): Message {
  return {
    id: row.id,
    threadId: row.threadId,
    sequenceNumber: row.sequenceNumber,
    senderId: row.senderId,
    body: row.body,
    sentAt: row.sentAt.getTime(),
    readAt: row.readAt?.getTime() ?? null,
  };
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
