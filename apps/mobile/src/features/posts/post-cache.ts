import type { Post, PostPage } from '@streetglow/api/contracts/posts';
import type { InfiniteData } from '@tanstack/react-query';
import type { UserServices } from '../../data/services.ts';
import { readStoredValue, writeStoredValue, type StorageKey } from '../../data/stored-values.ts';

export const POST_QUERY_KEYS = {
  all: ['posts'],
  /** `Post[]` */
  lists: ['posts', 'list'],
  /** `InfiniteData<PostPage>` */
  feeds: ['posts', 'feed'],
  /** `Post`, or null when it is unavailable. */
  details: ['posts', 'detail'],
} as const;

function getActivityPostsKey(activityId: string): StorageKey<Post[]> {
  return { name: `activityPosts:${activityId}` };
}

/** Returns the server's last known posts of an own activity, which the Summary needs offline too. */
export function readActivityPosts(services: UserServices, activityId: string): Post[] {
  return readStoredValue(services, getActivityPostsKey(activityId)) ?? [];
}

export function writeActivityPosts(services: UserServices, activityId: string, posts: Post[]): void {
  writeStoredValue(services, getActivityPostsKey(activityId), posts.length > 0 ? posts : null);
}

export function findCachedPost({ queryClient }: UserServices, postId: string): Post | undefined {
  const lists = queryClient.getQueriesData<Post[]>({ queryKey: POST_QUERY_KEYS.lists });
  const feeds = queryClient.getQueriesData<InfiniteData<PostPage>>({ queryKey: POST_QUERY_KEYS.feeds });
  const pages = feeds.flatMap(([, feed]) => feed?.pages ?? []);
  const posts = [...lists.flatMap(([, list]) => list ?? []), ...pages.flatMap((page) => page.posts)];
  return posts.find(({ id }) => id === postId);
}

/**
 * Stores the outcome of an upload; a null `post` was deleted. The post is added to every cached list, because each
 * hook filters its list anyway.
 */
export async function storeConfirmedPost(
  services: UserServices,
  { id, activityId }: { id: string; activityId: string | null },
  post: Post | null,
): Promise<void> {
  function replacePost(posts: Post[]): Post[] {
    const otherPosts = posts.filter((otherPost) => otherPost.id !== id);
    return post ? [post, ...otherPosts] : otherPosts;
  }

  await updateCachedPosts(services, replacePost);
  services.queryClient.setQueryData([...POST_QUERY_KEYS.details, id], post);
  if (activityId) writeActivityPosts(services, activityId, replacePost(readActivityPosts(services, activityId)));
}

/** Removes a user's posts without waiting for the server, which then returns those that are still visible. */
export async function evictAuthorPosts(services: UserServices, authorId: string): Promise<void> {
  await updateCachedPosts(services, (posts) => posts.filter(({ author }) => author.id !== authorId));
  services.queryClient.setQueriesData<Post | null>({ queryKey: POST_QUERY_KEYS.details }, (post) =>
    post?.author.id === authorId ? null : post,
  );
}

export function invalidatePosts({ queryClient }: UserServices): void {
  void queryClient.invalidateQueries({ queryKey: POST_QUERY_KEYS.all });
}

async function updateCachedPosts(services: UserServices, updatePosts: (posts: Post[]) => Post[]): Promise<void> {
  const { queryClient } = services;
  // A response that is still on the way predates the change.
  await queryClient.cancelQueries({ queryKey: POST_QUERY_KEYS.all });
  queryClient.setQueriesData<Post[]>({ queryKey: POST_QUERY_KEYS.lists }, (posts) => posts && updatePosts(posts));
  queryClient.setQueriesData<InfiniteData<PostPage>>(
    { queryKey: POST_QUERY_KEYS.feeds },
    (feed) => feed && { ...feed, pages: feed.pages.map((page) => ({ ...page, posts: updatePosts(page.posts) })) },
  );
  invalidatePosts(services);
}
