import type { UserSummary } from '@streetglow/api/contracts/profiles';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database.ts';
import { publishEvent } from '../../infrastructure/event-bus.ts';
import { evaluateCondition, isActiveUser } from '../access/access-rules.ts';
import { assertCanContactUser, selectUserSummary } from '../profiles/profiles.ts';
import { deleteFriendship } from './friendships.ts';
import { relationshipChangedTopic, runPairTransaction, selectContactIds } from './relationship-changes.ts';

const MAX_LISTED_BLOCK_COUNT = 2000;

export async function blockUser(database: Database, blockerId: string, blockedId: string): Promise<void> {
  await runPairTransaction(database, [blockerId, blockedId], async (transaction) => {
    const existingBlock = await transaction
      .selectFrom('blocks')
      .select('blockedId')
      .where((expression) => expression.and({ blockerId, blockedId }))
      .executeTakeFirst();
    if (existingBlock) return;

    await assertCanContactUser(transaction, blockerId, blockedId);
    const wasContact = await evaluateCondition(transaction, sql`${blockedId} in ${selectContactIds(blockerId)}`);
    await transaction.insertInto('blocks').values({ blockerId, blockedId }).execute();
    await deleteFriendship(transaction, blockerId, blockedId);
    // Deleting the requests would let a sender undo a decline by blocking and unblocking.
    await transaction
      .updateTable('friendRequests')
      .set({ isCancelled: true })
      .where('senderId', 'in', [blockerId, blockedId])
      .where('recipientId', 'in', [blockerId, blockedId])
      .execute();

    await publishEvent(transaction, relationshipChangedTopic, { viewerId: blockerId, userId: blockedId });
    // For a user whose lists never showed the blocker, an event would do nothing but reveal the block.
    if (wasContact)
      await publishEvent(transaction, relationshipChangedTopic, { viewerId: blockedId, userId: blockerId });
  });
}

export async function unblockUser(database: Database, blockerId: string, blockedId: string): Promise<void> {
  await database
    .deleteFrom('blocks')
    .where((expression) => expression.and({ blockerId, blockedId }))
    .execute();
  await publishEvent(database, relationshipChangedTopic, { viewerId: blockerId, userId: blockedId });
}

export async function listBlockedUsers(database: Database, blockerId: string): Promise<UserSummary[]> {
  const rows = await database
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(selectUserSummary().as('user'))
    .where('blockerId', '=', blockerId)
    .where(isActiveUser(sql.ref('users.id')))
    .orderBy(sql`lower(display_name)`)
    .limit(MAX_LISTED_BLOCK_COUNT)
    .execute();
  return rows.map(({ user }) => user);
}
