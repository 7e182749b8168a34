import { authenticatedProcedures } from '../../infrastructure/procedures.ts';
import { deletePost } from './post-deletion.ts';
import { upsertPost } from './post-edits.ts';
import { getPost, listAreaPosts, listNearbyPosts, listOwnPosts } from './post-queries.ts';

const procedures = authenticatedProcedures.posts;

export const postsRouter = {
  upsertPost: procedures.upsertPost.handler(({ context, input }) => upsertPost(context, context.userId, input)),

  deletePost: procedures.deletePost.handler(({ context: { database, userId }, input }) =>
    deletePost(database, userId, input.id),
  ),

  getPost: procedures.getPost.handler(({ context: { database, userId }, input }) =>
    getPost(database, userId, input.id),
  ),

  listActivityPosts: procedures.listActivityPosts.handler(({ context: { database, userId }, input }) =>
    listOwnPosts(database, userId, input.activityId),
  ),

  listNearbyPosts: procedures.listNearbyPosts.handler(({ context: { database, userId }, input }) =>
    listNearbyPosts(database, userId, input),
  ),

  listAreaPosts: procedures.listAreaPosts.handler(({ context: { database, userId }, input }) =>
    listAreaPosts(database, userId, input),
  ),
};
