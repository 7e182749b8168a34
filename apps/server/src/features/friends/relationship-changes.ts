import { sql, type RawBuilder } from 'kysely';
import { acquireLock } from '../../infrastructure/advisory-locks.ts';
import type { Database } from '../../infrastructure/database.ts';
import { publishEvent, type EventTopic } from '../../infrastructure/event-bus.ts';

/** What `viewerId` may see of `userId` has changed. */
export const relationshipChangedTopic: EventTopic<{ viewerId: string; userId: string }> = {
  name: 'relationshipChanged',
};

/** Runs `action` in a transaction that excludes every other change between the same two users. */
export function runPairTransaction<Result>(
  database: Database,
  userIds: [string, string],
  action: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await acquireLock(transaction, `user-pair:${userIds.toSorted().join()}`);
    return action(transaction);
  });
}

export async function publishRelationshipChange(transaction: Database, userId: string, otherId: string): Promise<void> {
  await publishEvent(transaction, relationshipChangedTopic, { viewerId: userId, userId: otherId });
  await publishEvent(transaction, relationshipChangedTopic, { viewerId: otherId, userId });
}

/** Selects the users whose friend lists or inbox can show `userId`. */
export function selectContactIds(userId: string): RawBuilder<{ id: string }> {
  return sql`(
    select friend_id as id from friendships where user_id = ${userId}
    union select recipient_id from friend_requests where sender_id = ${userId} and not is_cancelled and not is_declined
    union select sender_id from friend_requests where recipient_id = ${userId} and not is_cancelled
    union select recipient_id from threads where creator_id = ${userId} and state <> 'declined'
    union select creator_id from threads where recipient_id = ${userId})`;
}

/** Tells the user's contacts that the account has become hidden or visible. */
export async function publishUserVisibilityChange(transaction: Database, userId: string): Promise<void> {
  const { rows: contacts } = await selectContactIds(userId).execute(transaction);
  for (const { id } of contacts) await publishEvent(transaction, relationshipChangedTopic, { viewerId: id, userId });
}
