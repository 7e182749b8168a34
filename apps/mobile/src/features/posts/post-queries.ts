import { formatBoundingBox, snapToGlowArea } from '@streetglow/api/contracts/glow';
import type { Post } from '@streetglow/api/contracts/posts';
import { SECOND_MS } from '@streetglow/core/clock';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { getErrorCode } from '../../data/errors.ts';
import { useUserServices, type UserServices } from '../../data/services.ts';
import { useUploads } from '../../data/uploads.ts';
import type { MapRegion } from '../../platform/map.ts';
import type { GlowFilter } from '../glow/glow-queries.ts';
import { getRegionBounds } from '../map/map-region.ts';
import { buildPins, type Pin } from './pins.ts';
import { findCachedPost, POST_QUERY_KEYS, readActivityPosts, writeActivityPosts } from './post-cache.ts';
import { postUploadHandler } from './post-uploads.ts';

/** New posts of others cause no realtime event, so a focused screen polls. */
export const POST_POLLING_INTERVAL_MS = 30 * SECOND_MS;

/** Applies the upload queue to `posts`. The result includes every queued post, so the caller filters it. */
export function usePins(posts: readonly Post[] | undefined): Pin[] {
  const services = useUserServices();
  const uploads = useUploads(postUploadHandler);
  return useMemo(() => buildPins(services, posts ?? [], uploads), [services, posts, uploads]);
}

/** The request reveals no more of the viewport than the one for glow. A null `region` gives no pins. */
export function useAreaPins(region: MapRegion | null, filter: GlowFilter): Pin[] {
  const { api } = useUserServices();
  const isFocused = useIsFocused();
  const bbox = region ? formatBoundingBox(snapToGlowArea(getRegionBounds(region)).bounds) : '';
  const isEnabled = region !== null;
  const { data: posts } = useQuery({
    queryKey: [...POST_QUERY_KEYS.lists, 'area', bbox, filter],
    queryFn: ({ signal }) => api.posts.listAreaPosts({ bbox, type: filter === 'all' ? '' : filter }, { signal }),
    enabled: isEnabled && isFocused,
    placeholderData: keepPreviousData,
    refetchInterval: POST_POLLING_INTERVAL_MS,
    // Offline, the query waits and the pins of the previous area stay on the map.
    networkMode: 'online',
  });
  const pins = usePins(posts);
  return useMemo(
    () => pins.filter(({ activityType }) => isEnabled && (filter === 'all' || activityType === filter)),
    [pins, isEnabled, filter],
  );
}

/** Returns the posts of an own activity, also offline. */
export function useActivityPins(activityId: string): Pin[] {
  const services = useUserServices();
  const { data: posts } = useQuery({
    queryKey: [...POST_QUERY_KEYS.lists, 'activity', activityId],
    async queryFn({ signal }) {
      const serverPosts = await services.api.posts.listActivityPosts({ activityId }, { signal });
      if (!signal.aborted) writeActivityPosts(services, activityId, serverPosts);
      return serverPosts;
    },
    initialData: () => readActivityPosts(services, activityId),
  });
  const pins = usePins(posts);
  return useMemo(() => pins.filter(({ draft }) => draft?.activityId === activityId), [pins, activityId]);
}

/** `pin` is null while loading, and when the post is deleted or not shared with the user. */
export function usePin(postId: string): { pin: Pin | null; query: UseQueryResult<Post | null> } {
  const services = useUserServices();
  const query = useQuery({
    queryKey: [...POST_QUERY_KEYS.details, postId],
    queryFn: () => findPost(services, postId),
    initialData: () => findCachedPost(services, postId),
  });
  const posts = useMemo(() => (query.data ? [query.data] : []), [query.data]);
  return { pin: usePins(posts).find(({ id }) => id === postId) ?? null, query };
}

async function findPost({ api }: UserServices, id: string): Promise<Post | null> {
  try {
    return await api.posts.getPost({ id });
  } catch (error) {
    // BAD_REQUEST answers a link with a malformed id.
    if (['NOT_FOUND', 'BAD_REQUEST'].includes(getErrorCode(error))) return null;
    throw error;
  }
}
