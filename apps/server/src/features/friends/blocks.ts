import type { UserSummary } from '@streetglow/api/contracts/profiles';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database.ts';
import { isActiveUser } from '../access/access-rules.ts';
import { assertCanContactUser, selectUserSummary } from '../profiles/profiles.ts';
import { deleteFriendship, deleteRequests } from './friendships.ts';
import { publishRelationshipChange, runPairTransaction } from './relationship-changes.ts';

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
    await transaction.insertInto('blocks').values({ blockerId, blockedId }).execute();
    await deleteFriendship(transaction, blockerId, blockedId);
    await deleteRequests(transaction, blockerId, blockedId);
    await publishRelationshipChange(transaction, blockerId, blockedId);
  });
}

export async function unblockUser(database: Database, blockerId: string, blockedId: string): Promise<void> {
  await database
    .deleteFrom('blocks')
    .where((expression) => expression.and({ blockerId, blockedId }))
    .execute();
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
