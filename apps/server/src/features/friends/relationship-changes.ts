import { sql } from 'kysely';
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
    await sql`select pg_advisory_xact_lock(hashtextextended(${userIds.toSorted().join()}, 0))`.execute(transaction);
    return action(transaction);
  });
}

export async function publishRelationshipChange(transaction: Database, userId: string, otherId: string): Promise<void> {
  await publishEvent(transaction, relationshipChangedTopic, { viewerId: userId, userId: otherId });
  await publishEvent(transaction, relationshipChangedTopic, { viewerId: otherId, userId });
}
