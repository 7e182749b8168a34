import { ORPCError } from '@orpc/server';
import type { Post, PostUpload } from '@streetglow/api/contracts/posts';
import { MINUTE_MS } from '@streetglow/core/clock';
import { isInsideHiddenCircle } from '@streetglow/core/hidden-circles';
import type { ServerContext } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { consumeRateLimit, type RateLimit } from '../../infrastructure/rate-limit.ts';
import { evaluateCondition, isActiveUser } from '../access/access-rules.ts';
import { lockUser } from '../account/users.ts';
import { replaceAttachment } from '../media/media.ts';
import { loadHiddenCircles } from './hidden-posts.ts';
import { replaceAudience } from './post-audiences.ts';
import { isPostDeleted } from './post-deletion.ts';
import { getPost, type PostRow } from './post-queries.ts';

const UPLOAD_RATE_LIMIT: RateLimit = { name: 'post uploads', maxCount: 200, windowSeconds: 3600 };

/** A runner covers about 900 m in this time, so the times of two posts reveal neither a pace nor a hidden distance. */
const COARSE_TIME_STEP_MS = 5 * MINUTE_MS;

/** Returns the stored version, which is newer than `upload` when that is a delayed request. */
export async function upsertPost(context: ServerContext, authorId: string, upload: PostUpload): Promise<Post> {
  await consumeRateLimit(context, UPLOAD_RATE_LIMIT, authorId);
  // A future time would keep the post at the top of every list.
  const createdAt = Math.min(upload.createdAt, context.clock.getTimeMs());

  return context.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, authorId);
    if (!(await evaluateCondition(transaction, isActiveUser(authorId)))) {
      throw new ORPCError('FORBIDDEN', { message: 'the author must have a handle' });
    }
    const storedPost = await findEditablePost(transaction, authorId, upload.id);
    const isNewestVersion = !storedPost || upload.editedAt > storedPost.editedAt.getTime();
    if (isNewestVersion) await savePost(transaction, authorId, { ...upload, createdAt }, storedPost);
    return getPost(transaction, authorId, upload.id);
  });
}

async function findEditablePost(database: Database, authorId: string, id: string): Promise<PostRow | undefined> {
  if (await isPostDeleted(database, authorId, id)) throw new ORPCError('GONE', { message: `post ${id} was deleted` });

  const post = await database.selectFrom('posts').selectAll().where('id', '=', id).executeTakeFirst();
  if (post && post.authorId !== authorId) {
    throw new ORPCError('FORBIDDEN', { message: `post id ${id} belongs to another user` });
  }
  return post;
}

/** The activity and the creation time of a stored post never change. */
async function savePost(
  transaction: Database,
  authorId: string,
  upload: PostUpload,
  storedPost: PostRow | undefined,
): Promise<void> {
  const { id, activityId, activityType, lat, lon, text, photoKey, visibility, createdAt } = upload;
  const locationState = await resolveLocationState(transaction, authorId, upload, storedPost);
  const editableFields = { lat, lon, locationState, text, photoKey, visibility, editedAt: new Date(upload.editedAt) };
  await replaceAttachment(transaction, authorId, { previousKey: storedPost?.photoKey ?? null, nextKey: photoKey });

  if (storedPost) {
    await transaction.updateTable('posts').set(editableFields).where('id', '=', id).execute();
  } else {
    const coarseCreatedAt = new Date(createdAt - (createdAt % COARSE_TIME_STEP_MS));
    const fixedFields = { id, authorId, activityId, activityType, createdAt: new Date(createdAt), coarseCreatedAt };
    await transaction
      .insertInto('posts')
      .values({ ...fixedFields, ...editableFields })
      .execute();
  }

  const audienceSize = await replaceAudience(transaction, authorId, upload);
  // An edit is accepted without a friend, because refusing it would leave the earlier, wider audience in place.
  if (visibility === 'selected' && audienceSize === 0 && !storedPost) {
    throw new ORPCError('CONFLICT', { message: 'audienceIds must contain at least one friend of the author' });
  }
}

/** The server can only hide more than the phone did. A hidden post stays so until it is moved or confirmed. */
async function resolveLocationState(
  database: Database,
  authorId: string,
  upload: PostUpload,
  storedPost: PostRow | undefined,
): Promise<PostUpload['locationState']> {
  if (upload.locationState !== 'visible') return upload.locationState;
  const isAtStoredPosition = storedPost?.lat === upload.lat && storedPost.lon === upload.lon;
  if (isAtStoredPosition && storedPost.locationState === 'hidden') return 'hidden';

  const circles = await loadHiddenCircles(database, authorId, (storedPost ?? upload).activityId);
  return isInsideHiddenCircle(upload, circles) ? 'hidden' : 'visible';
}
