import { NEARBY_RADIUS_METERS, type PostPage } from '@streetglow/api/contracts/posts';
import { computeDistanceMeters, type Coordinate } from '@streetglow/core/geometry';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useUserServices } from '../../data/services.ts';
import type { Pin } from './pins.ts';
import { POST_QUERY_KEYS } from './post-cache.ts';
import { POST_POLLING_INTERVAL_MS, usePins } from './post-queries.ts';

export type NearbyQuery = UseInfiniteQueryResult<InfiniteData<PostPage>>;

/** The server receives the position with two decimals, which is a grid of about 1 km. */
const COARSE_FRACTION_DIGITS = 2;
/** The largest distance between a position and its coarse version. The request's radius grows by it. */
const MAX_ROUNDING_ERROR_METERS = 800;

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(COARSE_FRACTION_DIGITS));
}

export function useNearbyPins({ lat, lon }: Coordinate): { pins: Pin[]; query: NearbyQuery } {
  const { api } = useUserServices();
  const area = {
    lat: roundDegrees(lat),
    lon: roundDegrees(lon),
    radius: NEARBY_RADIUS_METERS + MAX_ROUNDING_ERROR_METERS,
  };
  const query = useInfiniteQuery({
    queryKey: [...POST_QUERY_KEYS.feeds, area],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.posts.listNearbyPosts(cursor ? { ...area, cursor } : area, { signal }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    // A refetch requests every loaded page, so polling ends once the user has scrolled beyond the first.
    refetchInterval: ({ state }) => (state.data?.pages.length ?? 0) <= 1 && POST_POLLING_INTERVAL_MS,
  });

  const allPins = usePins(useMemo(() => query.data?.pages.flatMap(({ posts }) => posts), [query.data]));
  const pins = useMemo(
    () => allPins.filter((pin) => computeDistanceMeters({ lat, lon }, pin) <= NEARBY_RADIUS_METERS),
    [allPins, lat, lon],
  );
  return { pins, query };
}
