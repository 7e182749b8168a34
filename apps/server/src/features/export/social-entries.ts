import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database.ts';
import { canSeeUser, isFriend, selectOtherMemberId } from '../access/access-rules.ts';
import { createJsonEntry, createPagedJsonEntry } from './json-entries.ts';
import type { ZipEntry } from './zip-stream.ts';

type Thread = { threadId: string; lastSequenceNumber: number; recipientHandle: string | null };

const MESSAGE_PAGE_SIZE = 500;

export async function listSocialEntries(database: Database, userId: string): Promise<ZipEntry[]> {
  const friends = await database
    .selectFrom('friendships')
    .innerJoin('users', 'users.id', 'friendships.friendId')
    .select(['users.id', 'handle', 'displayName', 'friendships.createdAt as friendsSince'])
    .where('friendships.userId', '=', userId)
    .where(isFriend(userId, sql.ref('users.id')))
    .orderBy('handle')
    .execute();
  return [
    createJsonEntry('friends.json', friends),
    createPagedJsonEntry('messages.json', () => generateSentMessagePages(database, userId)),
  ];
}

/** Omits read times, which are the recipient's data. */
async function* generateSentMessagePages(database: Database, userId: string): AsyncGenerator<object[]> {
  for (const { threadId, lastSequenceNumber, ...recipient } of await listThreads(database, userId)) {
    for (let offset = 0; offset < lastSequenceNumber; offset += MESSAGE_PAGE_SIZE) {
      const messages = await database
        .selectFrom('messages')
        .select(['id', 'sentAt', 'body'])
        .where('threadId', '=', threadId)
        .where('senderId', '=', userId)
        .where('sequenceNumber', '>', offset)
        .where('sequenceNumber', '<=', offset + MESSAGE_PAGE_SIZE)
        .orderBy('sequenceNumber')
        .execute();
      if (messages.length > 0) yield messages.map((message) => ({ ...message, ...recipient }));
    }
  }
}

/** `recipientHandle` is null when a block or a suspension hides that user. */
function listThreads(database: Database, userId: string): Promise<Thread[]> {
  return database
    .selectFrom('threads')
    .leftJoin('users', (join) =>
      join.on('users.id', '=', selectOtherMemberId(userId)).on(canSeeUser(userId, sql.ref('users.id'))),
    )
    .select(['threads.id as threadId', 'lastSequenceNumber', 'handle as recipientHandle'])
    .where(({ or }) => or({ creatorId: userId, recipientId: userId }))
    .orderBy('lastMessageAt')
    .execute();
}
