import type { Profile, SharedTracePage } from '@streetglow/api/contracts/profiles';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useUserServices } from '../../data/services.ts';
import { getUserKey } from '../friends/user-query-keys.ts';

export function useProfile(userId: string): UseQueryResult<Profile> {
  const { api } = useUserServices();
  return useQuery({ queryKey: [...getUserKey(userId), 'profile'], queryFn: () => api.profiles.getProfile({ userId }) });
}

export function useSharedTraces(userId: string): UseInfiniteQueryResult<InfiniteData<SharedTracePage>> {
  const { api } = useUserServices();
  return useInfiniteQuery({
    queryKey: [...getUserKey(userId), 'traces'],
    queryFn: ({ pageParam }) => api.profiles.listTraces({ userId, ...pageParam }),
    initialPageParam: {},
    getNextPageParam: ({ nextCursor }) => (nextCursor ? { cursor: nextCursor } : null),
  });
}
