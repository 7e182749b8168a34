import { ORPCError } from '@orpc/server';
import type { NearbyQuery, Post, PostPage } from '@streetglow/api/contracts/posts';
import type { UserSummary } from '@streetglow/api/contracts/profiles';
import type { ActivityType } from '@streetglow/core/activity';
import type { BoundingBox } from '@streetglow/core/geometry';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Tables } from '../../infrastructure/database-schema.ts';
import type { Database } from '../../infrastructure/database.ts';
import { canSeePost } from '../access/access-rules.ts';
import { selectUserSummary } from '../profiles/profiles.ts';
import { isInsideBounds, isInsideCircle } from './area-conditions.ts';

export type PostRow = Selectable<Tables['posts']>;

type VisiblePostRow = PostRow & { author: UserSummary; audienceIds: string[] };

const NEARBY_PAGE_SIZE = 20;
const MAX_AREA_POST_COUNT = 200;

export async function getPost(database: Database, viewerId: string, postId: string): Promise<Post> {
  const row = await selectVisiblePosts(database, viewerId).where('id', '=', postId).executeTakeFirst();
  if (!row) throw new ORPCError('NOT_FOUND', { message: `post ${postId} not found` });
  return toPost(row, viewerId);
}

/** Only the author learns which posts belong to one activity. Without `activityId`, all their posts are listed. */
export async function listOwnPosts(database: Database, authorId: string, activityId?: string): Promise<Post[]> {
  let query = selectVisiblePosts(database, authorId).where('authorId', '=', authorId);
  if (activityId) query = query.where('activityId', '=', activityId);
  return (await query.execute()).map((row) => toPost(row, authorId));
}

export async function listAreaPosts(
  database: Database,
  viewerId: string,
  { bbox, type }: { bbox: BoundingBox; type?: ActivityType | '' },
): Promise<Post[]> {
  let query = selectVisiblePosts(database, viewerId).where(isInsideBounds(bbox)).limit(MAX_AREA_POST_COUNT);
  if (type) query = query.where('activityType', '=', type);
  return (await query.execute()).map((row) => toPost(row, viewerId));
}

/** The cursor holds the sort key and not a post id, so it stays valid when that post is deleted. */
export async function listNearbyPosts(
  database: Database,
  viewerId: string,
  { lat, lon, radius, cursor }: NearbyQuery,
): Promise<PostPage> {
  let query = selectVisiblePosts(database, viewerId).where(isInsideCircle({ lat, lon }, radius));
  if (cursor) {
    const [timeMs, sequenceNumber] = cursor.split('_');
    query = query.where(
      sql<boolean>`(coarse_created_at, sequence_number) < (${new Date(Number(timeMs))}, ${sequenceNumber})`,
    );
  }

  const rows = await query.limit(NEARBY_PAGE_SIZE + 1).execute();
  const pageRows = rows.slice(0, NEARBY_PAGE_SIZE);
  const lastRow = rows.length > NEARBY_PAGE_SIZE ? pageRows.at(-1) : undefined;
  return {
    posts: pageRows.map((row) => toPost(row, viewerId)),
    nextCursor: lastRow ? `${lastRow.coarseCreatedAt.getTime()}_${lastRow.sequenceNumber}` : null,
  };
}

function selectVisiblePosts(database: Database, viewerId: string): SelectQueryBuilder<Tables, 'posts', VisiblePostRow> {
  return database
    .selectFrom('posts')
    .selectAll()
    .select([
      sql<UserSummary>`(select ${selectUserSummary()} from users where users.id = posts.author_id)`.as('author'),
      sql<string[]>`array(
        select friend_id from post_audiences where post_id = posts.id and posts.author_id = ${viewerId}
      )`.as('audienceIds'),
    ])
    .where(canSeePost(viewerId))
    .orderBy('coarseCreatedAt', 'desc')
    .orderBy('sequenceNumber', 'desc');
}

function toPost(row: VisiblePostRow, viewerId: string): Post {
  const { id, author, activityType, lat, lon, text, photoKey, visibility } = row;
  const sharedFields = { id, author, activityType, lat, lon, text, photoKey, visibility };
  if (row.authorId !== viewerId)
    return { ...sharedFields, createdAt: row.coarseCreatedAt.getTime(), ownerFields: null };

  const { activityId, audienceIds, locationState } = row;
  return {
    ...sharedFields,
    createdAt: row.createdAt.getTime(),
    ownerFields: { activityId, audienceIds, locationState, editedAt: row.editedAt.getTime() },
  };
}
