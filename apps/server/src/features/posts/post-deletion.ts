import type { Database } from '../../infrastructure/database.ts';
import { lockUser } from '../account/users.ts';
import { replaceAttachment } from '../media/media.ts';

export async function deletePost(database: Database, authorId: string, id: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, authorId);
    await replacePostWithTombstone(transaction, authorId, id);
  });
}

/** Deletes the post and its photo. An unknown id gets a tombstone too, because its upload may still be in flight. */
export async function replacePostWithTombstone(transaction: Database, authorId: string, id: string): Promise<void> {
  const post = await transaction
    .deleteFrom('posts')
    .where((expression) => expression.and({ id, authorId }))
    .returning('photoKey')
    .executeTakeFirst();
  if (post) await replaceAttachment(transaction, authorId, { previousKey: post.photoKey, nextKey: null });
  await transaction
    .insertInto('deletedPosts')
    .values({ authorId, id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function isPostDeleted(database: Database, authorId: string, id: string): Promise<boolean> {
  const tombstone = await database
    .selectFrom('deletedPosts')
    .select('id')
    .where((expression) => expression.and({ authorId, id }))
    .executeTakeFirst();
  return tombstone !== undefined;
}
