import type { FriendLists } from '@streetglow/api/contracts/friends';
import {
  MIN_HANDLE_SEARCH_CHARACTERS,
  type Presence,
  type Profile,
  type UserSummary,
} from '@streetglow/api/contracts/profiles';
import { keepPreviousData, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useIsOnline } from '../../data/device-hooks.ts';
import { patchQueries, refreshQueries } from '../../data/query-cache.ts';
import { useUserServices, type UserServices } from '../../data/services.ts';
import { readStoredValue, tryWriteStoredValue, type StorageKey } from '../../data/stored-values.ts';

const FRIEND_LISTS_KEY = ['friends', 'lists'];
const BLOCKED_USERS_KEY = ['friends', 'blocked'];
const HANDLE_SEARCH_KEY = ['friends', 'search'];

/** The last response without presence, so that a post's audience can be picked after a launch without a network. */
const STORED_LISTS_KEY: StorageKey<FriendLists> = { name: 'friendLists' };

export function getFriendListsQuery(services: UserServices): UseQueryOptions<FriendLists> {
  return {
    queryKey: FRIEND_LISTS_KEY,
    async queryFn({ signal }) {
      const lists = await services.api.friends.list();
      if (!signal.aborted) storeFriendLists(services, lists);
      return lists;
    },
    initialData: () => readStoredValue(services, STORED_LISTS_KEY) ?? undefined,
  };
}

function storeFriendLists(services: UserServices, lists: FriendLists): void {
  const friends = lists.friends.map((friend) => ({ ...friend, presence: null }));
  tryWriteStoredValue(services, STORED_LISTS_KEY, { ...lists, friends });
}

export function useFriendLists(): UseQueryResult<FriendLists> {
  return useQuery(getFriendListsQuery(useUserServices()));
}

export function useFriendRequestCount(): number {
  return useFriendLists().data?.incoming.length ?? 0;
}

/** The friend list is the only source of presence. Null for other users, and while the list cannot be refreshed. */
export function usePresence(userId: string): Presence | null {
  const isOnline = useIsOnline();
  const { data, isError } = useQuery({
    ...getFriendListsQuery(useUserServices()),
    refetchOnMount: false,
    retryOnMount: false,
  });
  if (!isOnline || isError) return null;
  return data?.friends.find(({ id }) => id === userId)?.presence ?? null;
}

export function useBlockedUsers(): UseQueryResult<UserSummary[]> {
  const { api } = useUserServices();
  return useQuery({ queryKey: BLOCKED_USERS_KEY, queryFn: () => api.friends.listBlocked() });
}

export function useHandleSearch(handle: string): UseQueryResult<Profile[]> {
  const { api } = useUserServices();
  return useQuery({
    queryKey: [...HANDLE_SEARCH_KEY, handle],
    queryFn: () => (handle.length < MIN_HANDLE_SEARCH_CHARACTERS ? [] : api.profiles.search({ handle })),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function refreshFriendLists({ queryClient }: UserServices): Promise<void> {
  return refreshQueries(queryClient, FRIEND_LISTS_KEY);
}

export function storePresence({ queryClient }: UserServices, userId: string, presence: Presence): void {
  patchQueries<FriendLists>(queryClient, FRIEND_LISTS_KEY, (lists) => ({
    ...lists,
    friends: lists.friends.map((friend) => (friend.id === userId ? { ...friend, presence } : friend)),
  }));
}

/** Removes the user from the friend lists at once, and fetches every list of users again. */
export function evictFromFriendLists(services: UserServices, userId: string): Promise<void> {
  const { queryClient } = services;
  const isOtherUser = ({ id }: Profile): boolean => id !== userId;
  patchQueries<FriendLists>(queryClient, FRIEND_LISTS_KEY, ({ friends, incoming, outgoing }) => ({
    friends: friends.filter(isOtherUser),
    incoming: incoming.filter(isOtherUser),
    outgoing: outgoing.filter(isOtherUser),
  }));
  const lists = queryClient.getQueryData<FriendLists>(FRIEND_LISTS_KEY);
  if (lists) storeFriendLists(services, lists);
  return refreshQueries(queryClient, ['friends']);
}
