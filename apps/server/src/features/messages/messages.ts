import type { Message } from '@streetglow/api/contracts/messages';
import type { Selectable } from 'kysely';
import { getCurrentDate, type ServerContext } from '../../infrastructure/context.ts';
import type { Messages } from '../../infrastructure/database-types.ts';
import type { Database } from '../../infrastructure/database.ts';
import { publishEvent, type EventTopic } from '../../infrastructure/event-bus.ts';
import { getVisibleThread, threadChangedTopic } from './threads.ts';

type ReadReceipt = { threadId: string; readerId: string; sequenceNumber: number; readAt: number };

export const messageSentTopic: EventTopic<{ threadId: string; messageId: string }> = { name: 'messageSent' };
export const messagesReadTopic: EventTopic<ReadReceipt> = { name: 'messagesRead' };

const PAGE_SIZE = 50;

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
