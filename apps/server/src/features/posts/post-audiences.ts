import type { PostUpload } from '@streetglow/api/contracts/posts';
import type { Database } from '../../infrastructure/database.ts';

/** Stores those of `audienceIds` who are friends now, and returns their number. */
export async function replaceAudience(
  transaction: Database,
  authorId: string,
  { id: postId, visibility, audienceIds }: PostUpload,
): Promise<number> {
  // Ending a friendship locks its row and then the audience's. The opposite order would deadlock.
  const friendIds = visibility === 'selected' ? await lockFriendships(transaction, authorId, audienceIds) : [];
  await transaction.deleteFrom('postAudiences').where('postId', '=', postId).execute();
  const rows = friendIds.map((friendId) => ({ postId, authorId, friendId }));
  if (rows.length > 0) await transaction.insertInto('postAudiences').values(rows).execute();
  return rows.length;
}

/** Returns those of `candidateIds` who are friends of `userId`. */
async function lockFriendships(transaction: Database, userId: string, candidateIds: string[]): Promise<string[]> {
  const friendships = await transaction
    .selectFrom('friendships')
    .select('friendId')
    .where('userId', '=', userId)
    .where('friendId', 'in', candidateIds)
    .forKeyShare()
    .execute();
  return friendships.map(({ friendId }) => friendId);
}
