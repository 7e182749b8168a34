import { POST_VISIBILITIES } from '@streetglow/core/privacy';
import {
  activityTypeSchema,
  coordinateSchema,
  createTextSchema,
  defineRoute,
  idSchema,
  timestampSchema,
  type,
} from '../schema.ts';
import { MAX_FRIEND_COUNT } from './friends.ts';
import { glowQuerySchema } from './glow.ts';
import { userSummarySchema } from './profiles.ts';

export const MAX_POST_CHARACTERS = 500;
export const NEARBY_RADIUS_METERS = 5000;
const MAX_NEARBY_RADIUS_METERS = 10_000;

const sharedFieldsSchema = coordinateSchema.merge({
  id: idSchema,
  activityType: activityTypeSchema,
  text: createTextSchema(MAX_POST_CHARACTERS),
  photoKey: idSchema.or('null'),
  visibility: type.enumerated(...POST_VISIBILITIES),
  /** Other users receive it rounded down to five minutes. */
  createdAt: timestampSchema,
});

const ownerFieldsSchema = type({
  activityId: idSchema.or('null'),
  /** The friends who see a `selected` post. */
  audienceIds: idSchema.array().atMostLength(MAX_FRIEND_COUNT),
  /**
   * `hidden`: the position is or was inside a hidden circle, so only the author sees the post.
   * `confirmed`: the author chose to share it there anyway.
   */
  locationState: "'visible' | 'hidden' | 'confirmed'",
  /** The server keeps the version with the greatest value, so a delayed request never restores an older one. */
  editedAt: timestampSchema,
});

export function hasPostContent({ text, photoKey }: { text: string; photoKey: string | null }): boolean {
  return photoKey !== null || /\S/.test(text);
}

const postUploadSchema = sharedFieldsSchema
  .merge(ownerFieldsSchema)
  .narrow((post, context) => hasPostContent(post) || context.mustBe('a post with text or a photoKey'))
  .narrow(
    ({ visibility, audienceIds }, context) =>
      visibility !== 'selected' ||
      audienceIds.length > 0 ||
      context.mustBe('a post with audienceIds when visibility is "selected"'),
  );
export type PostUpload = typeof postUploadSchema.infer;

const postSchema = sharedFieldsSchema.merge({
  author: userSummarySchema,
  /** Null for everyone but the author. */
  ownerFields: ownerFieldsSchema.or('null'),
});
export type Post = typeof postSchema.infer;

const cursorSchema = type(/^\d{1,14}_\d{1,18}$/).describe('the nextCursor of an earlier page');

const postPageSchema = type({ posts: postSchema.array(), nextCursor: cursorSchema.or('null') });
export type PostPage = typeof postPageSchema.infer;

const nearbyQuerySchema = coordinateSchema.merge({
  /** In metres. */
  radius: type.number.moreThan(0).atMost(MAX_NEARBY_RADIUS_METERS).default(NEARBY_RADIUS_METERS),
  'cursor?': cursorSchema,
});
export type NearbyQuery = typeof nearbyQuerySchema.infer;

const postIdSchema = type({ id: idSchema });

export const postsContract = {
  upsertPost: defineRoute('PUT', '/posts/{id}', 'Create or edit a post')
    .errors({
      GONE: { message: 'post was deleted' },
      FORBIDDEN: { message: 'id belongs to another user' },
      CONFLICT: { message: 'audienceIds contains no friend' },
      UNPROCESSABLE_CONTENT: { message: 'photoKey is not an unattached upload of this user' },
    })
    .input(postUploadSchema)
    .output(postSchema),

  deletePost: defineRoute('DELETE', '/posts/{id}', 'Delete a post and its photo for good').input(postIdSchema),

  getPost: defineRoute('GET', '/posts/{id}', 'Get a post').input(postIdSchema).output(postSchema),

  listActivityPosts: defineRoute('GET', '/activities/{activityId}/posts', 'List own posts of an activity, newest first')
    .input(type({ activityId: idSchema }))
    .output(postSchema.array()),

  listNearbyPosts: defineRoute('GET', '/pins/near', 'List the posts within a radius, newest first')
    .input(nearbyQuerySchema)
    .output(postPageSchema),

  listAreaPosts: defineRoute('GET', '/pins', 'List the newest 200 posts in a box')
    .input(glowQuerySchema)
    .output(postSchema.array()),
};
