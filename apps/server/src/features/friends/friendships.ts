import { ORPCError } from '@orpc/server';
import { MAX_FRIEND_COUNT, type FriendLists } from '@streetglow/api/contracts/friends';
import type { Profile } from '@streetglow/api/contracts/profiles';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { canSeeUser, isFriend } from '../access/access-rules.ts';
import { findThreadBetween, setThreadState } from '../messages/threads.ts';
import { selectIncomingRequestIds, selectOutgoingRequestIds, selectProfile } from '../profiles/profiles.ts';
import { publishRelationshipChange, runPairTransaction } from './relationship-changes.ts';

export async function listFriends(context: ServerContext, userId: string): Promise<FriendLists> {
  return {
    friends: await listProfiles(context, userId, sql`(select friend_id from friendships where user_id = ${userId})`),
    incoming: await listProfiles(context, userId, selectIncomingRequestIds(userId)),
    outgoing: await listProfiles(context, userId, selectOutgoingRequestIds(userId)),
  };
}

/** Returns the users who may see the presence and live location of `userId`. */
export async function listFriendIds(database: Database, userId: string): Promise<string[]> {
  const friendships = await database
    .selectFrom('friendships')
    .select('friendId')
    .where('userId', '=', userId)
    .where(isFriend(sql.ref('friendships.friendId'), userId))
    .execute();
  return friendships.map(({ friendId }) => friendId);
}

/** Also accepts the thread between the two users. */
export async function createFriendship(
  transaction: Database,
  userId: string,
  friendId: string,
  createdAt: Date,
): Promise<void> {
  for (const memberId of [userId, friendId]) {
    if ((await listFriendIds(transaction, memberId)).length >= MAX_FRIEND_COUNT) {
      throw new ORPCError('CONFLICT', { message: `a user has at most ${MAX_FRIEND_COUNT} friends` });
    }
  }
  await deleteRequests(transaction, userId, friendId);
  await transaction
    .insertInto('friendships')
    .values([
      { userId, friendId, createdAt },
      { userId: friendId, friendId: userId, createdAt },
    ])
    .execute();

  const thread = await findThreadBetween(transaction, userId, friendId);
  if (thread) await setThreadState(transaction, thread, 'accepted');
  await publishRelationshipChange(transaction, userId, friendId);
}

export async function removeFriend(database: Database, userId: string, friendId: string): Promise<void> {
  await runPairTransaction(database, [userId, friendId], async (transaction) => {
    const wasFriend = await deleteFriendship(transaction, userId, friendId);
    if (wasFriend) await publishRelationshipChange(transaction, userId, friendId);
  });
}

/** Returns whether the friendship existed. */
export async function deleteFriendship(transaction: Database, userId: string, otherId: string): Promise<boolean> {
  const { numDeletedRows } = await transaction
    .deleteFrom('friendships')
    .where('userId', 'in', [userId, otherId])
    .where('friendId', 'in', [userId, otherId])
    .executeTakeFirst();
  return numDeletedRows > 0n;
}

async function deleteRequests(transaction: Database, userId: string, otherId: string): Promise<void> {
  await transaction
    .deleteFrom('friendRequests')
    .where('senderId', 'in', [userId, otherId])
    .where('recipientId', 'in', [userId, otherId])
    .execute();
}

async function listProfiles(context: ServerContext, viewerId: string, userIds: RawBuilder<string>): Promise<Profile[]> {
  const rows = await context.database
    .selectFrom('users')
    .select(selectProfile(context, viewerId).as('profile'))
    .where('id', 'in', userIds)
    .where(canSeeUser(viewerId, sql.ref('users.id')))
    .orderBy(sql`lower(display_name)`)
    .limit(MAX_FRIEND_COUNT)
    .execute();
  return rows.map(({ profile }) => profile);
}
