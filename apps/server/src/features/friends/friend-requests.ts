import { ORPCError } from '@orpc/server';
import { getCurrentDate, type ServerContext } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { publishEvent } from '../../infrastructure/event-bus.ts';
import { consumeRateLimit, type RateLimit } from '../../infrastructure/rate-limit.ts';
import { evaluateCondition, isFriend } from '../access/access-rules.ts';
import { assertCanContactUser } from '../profiles/profiles.ts';
import { enqueuePushes } from '../push/push-jobs.ts';
import { createFriendship } from './friendships.ts';
import { publishRelationshipChange, relationshipChangedTopic, runPairTransaction } from './relationship-changes.ts';

const FRIEND_REQUEST_RATE_LIMIT: RateLimit = { name: 'friend requests', maxCount: 200, windowSeconds: 86_400 };

/** Two users who request each other become friends. */
export async function sendFriendRequest(context: ServerContext, senderId: string, recipientId: string): Promise<void> {
  await consumeRateLimit(context, FRIEND_REQUEST_RATE_LIMIT, senderId);
  await runPairTransaction(context.database, [senderId, recipientId], async (transaction) => {
    await assertCanContactUser(transaction, senderId, recipientId);
    if (await evaluateCondition(transaction, isFriend(senderId, recipientId))) return;

    const createdAt = getCurrentDate(context);
    const oppositeRequest = await findRequest(transaction, recipientId, senderId);
    if (oppositeRequest && !oppositeRequest.isCancelled) {
      await createFriendship(transaction, senderId, recipientId, createdAt);
      return;
    }

    const isFirstRequest = !(await findRequest(transaction, senderId, recipientId));
    await transaction
      .insertInto('friendRequests')
      .values({ senderId, recipientId, createdAt })
      .onConflict((conflict) => conflict.columns(['senderId', 'recipientId']).doUpdateSet({ isCancelled: false }))
      .execute();
    if (isFirstRequest) await enqueuePushes(transaction, { kind: 'friend_request', senderId }, [recipientId]);
    await publishRelationshipChange(transaction, senderId, recipientId);
  });
}

export async function acceptFriendRequest(
  context: ServerContext,
  recipientId: string,
  senderId: string,
): Promise<void> {
  await runPairTransaction(context.database, [senderId, recipientId], async (transaction) => {
    await assertCanContactUser(transaction, recipientId, senderId);
    if (await evaluateCondition(transaction, isFriend(recipientId, senderId))) return;

    const request = await findRequest(transaction, senderId, recipientId);
    if (!request || request.isCancelled) {
      throw new ORPCError('NOT_FOUND', { message: `no friend request from user ${senderId}` });
    }
    await createFriendship(transaction, senderId, recipientId, getCurrentDate(context));
  });
}

export async function cancelFriendRequest(database: Database, senderId: string, recipientId: string): Promise<void> {
  await runPairTransaction(database, [senderId, recipientId], async (transaction) => {
    const isUpdated = await updateRequest(transaction, senderId, recipientId, { isCancelled: true });
    if (isUpdated) await publishRelationshipChange(transaction, senderId, recipientId);
  });
}

export async function declineFriendRequest(database: Database, recipientId: string, senderId: string): Promise<void> {
  await updateRequest(database, senderId, recipientId, { isDeclined: true });
  // The sender gets no event, because that would reveal the decision.
  await publishEvent(database, relationshipChangedTopic, { viewerId: recipientId, userId: senderId });
}

function findRequest(
  database: Database,
  senderId: string,
  recipientId: string,
): Promise<{ isCancelled: boolean } | undefined> {
  return database
    .selectFrom('friendRequests')
    .select('isCancelled')
    .where((expression) => expression.and({ senderId, recipientId }))
    .executeTakeFirst();
}

async function updateRequest(
  database: Database,
  senderId: string,
  recipientId: string,
  changes: { isCancelled?: true; isDeclined?: true },
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('friendRequests')
    .set(changes)
    .where((expression) => expression.and({ senderId, recipientId }))
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}
