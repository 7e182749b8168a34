import { ORPCError } from '@orpc/server';
import type { Selectable } from 'kysely';
import type { Threads } from '../../infrastructure/database-types.ts';
import type { Database } from '../../infrastructure/database.ts';
import { publishEvent, type EventTopic } from '../../infrastructure/event-bus.ts';
import { canSeeThread } from '../access/access-rules.ts';
import { runPairTransaction } from '../friends/relationship-changes.ts';

export type ThreadRow = Selectable<Threads>;

/** The thread's entry in the inboxes of `viewerIds` has changed. */
export const threadChangedTopic: EventTopic<{ threadId: string; viewerIds: string[] }> = { name: 'threadChanged' };

export function findThreadBetween(database: Database, userId: string, otherId: string): Promise<ThreadRow | undefined> {
  return database
    .selectFrom('threads')
    .selectAll()
    .where('creatorId', 'in', [userId, otherId])
    .where('recipientId', 'in', [userId, otherId])
    .executeTakeFirst();
}

export function getVisibleThread(database: Database, viewerId: string, threadId: string): Promise<ThreadRow> {
  return database
    .selectFrom('threads')
    .selectAll()
    .where('id', '=', threadId)
    .where(canSeeThread(viewerId))
    .executeTakeFirstOrThrow(() => new ORPCError('NOT_FOUND', { message: `thread ${threadId} not found` }));
}

export async function resolveThreadRequest(
  database: Database,
  viewerId: string,
  threadId: string,
  state: 'accepted' | 'declined',
): Promise<void> {
  const { creatorId, recipientId } = await getVisibleThread(database, viewerId, threadId);
  if (recipientId !== viewerId) {
    throw new ORPCError('FORBIDDEN', { message: `only the recipient of thread ${threadId} can answer its request` });
  }
  await runPairTransaction(database, [creatorId, recipientId], async (transaction) => {
    const thread = await findThreadBetween(transaction, creatorId, recipientId);
    if (thread?.state === 'request') await setThreadState(transaction, thread, state);
  });
}

export async function setThreadState(
  transaction: Database,
  { id, creatorId, recipientId }: ThreadRow,
  state: 'accepted' | 'declined',
): Promise<void> {
  await transaction.updateTable('threads').set({ state }).where('id', '=', id).execute();
  // An event would reveal a declined request to its sender.
  const viewerIds = state === 'declined' ? [recipientId] : [creatorId, recipientId];
  await publishEvent(transaction, threadChangedTopic, { threadId: id, viewerIds });
}
