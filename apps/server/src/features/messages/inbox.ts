import type { Thread } from '@streetglow/api/contracts/messages';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { canSeeThread, selectOtherMemberId } from '../access/access-rules.ts';
import { selectProfile } from '../profiles/profiles.ts';
import { toMessage } from './messages.ts';

const PAGE_SIZE = 30;

/** The cursor is the id of a thread's last message, which keeps its position when that thread gets a new one. */
export async function listThreads(
  context: ServerContext,
  viewerId: string,
  { category, cursor }: { category: 'accepted' | 'requests'; cursor?: string },
): Promise<{ threads: Thread[]; nextCursor: string | null }> {
  const isInCategory = category === 'accepted' ? sql`state = 'accepted'` : sql`state <> 'accepted'`;
  const isAfterCursor = cursor
    ? sql`(last_message_at, id) < (select sent_at, thread_id from messages where id = ${cursor})`
    : sql`true`;
  const threads = await queryThreads(context, viewerId, sql`${isInCategory} and ${isAfterCursor}`);
  return { threads, nextCursor: threads[PAGE_SIZE - 1]?.lastMessage.id ?? null };
}

export async function findThreadWithUser(
  context: ServerContext,
  viewerId: string,
  userId: string,
): Promise<Thread | null> {
  const [thread] = await queryThreads(context, viewerId, sql`${selectOtherMemberId(viewerId)} = ${userId}`);
  return thread ?? null;
}

export function getUnreadCounts(
  database: Database,
  viewerId: string,
): Promise<{ messageCount: number; requestCount: number }> {
  // The one message of a request stays unread until the request is accepted.
  return database
    .selectFrom('threads')
    .innerJoin('messages', 'messages.threadId', 'threads.id')
    .select([
      sql<number>`count(*) filter (where state = 'accepted')::integer`.as('messageCount'),
      sql<number>`count(*) filter (where state = 'request')::integer`.as('requestCount'),
    ])
    .where(canSeeThread(viewerId))
    .where('senderId', '<>', viewerId)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
}

async function queryThreads(context: ServerContext, viewerId: string, filter: RawBuilder<boolean>): Promise<Thread[]> {
  const page = context.database
    .selectFrom('threads')
    .selectAll()
    .where(canSeeThread(viewerId))
    .where(filter)
    .orderBy('lastMessageAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE);

  const rows = await context.database
    .selectFrom(page.as('threads'))
    .innerJoin('users', (join) => join.on('users.id', '=', selectOtherMemberId(viewerId)))
    .innerJoin('messages', (join) =>
      join.onRef('threadId', '=', 'threads.id').onRef('sequenceNumber', '=', 'lastSequenceNumber'),
    )
    .selectAll('messages')
    .select([
      'state',
      'creatorId',
      selectProfile(context, viewerId).as('otherUser'),
      sql<number>`(select count(*)::integer from messages
        where thread_id = threads.id and sender_id = users.id and read_at is null)`.as('unreadCount'),
    ])
    .orderBy('lastMessageAt', 'desc')
    .orderBy('threads.id', 'desc')
    .execute();

  return rows.map((row) => {
    const requestState = row.creatorId === viewerId ? 'request_sent' : 'request_received';
    return {
      id: row.threadId,
      state: row.state === 'accepted' ? 'accepted' : requestState,
      otherUser: row.otherUser,
      lastMessage: toMessage(row),
      unreadCount: row.unreadCount,
    };
  });
}
