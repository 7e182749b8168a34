import type { Thread, ThreadCategory, ThreadPage } from '@streetglow/api/contracts/messages';
import { useInfiniteQuery, useQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { patchQueries, refreshQueries } from '../../data/query-cache.ts';
import { useUserServices, type UserServices } from '../../data/services.ts';
import { readStoredValue, tryWriteStoredValue, useStoredValue, type StorageKey } from '../../data/stored-values.ts';

const INBOX_KEY = ['inbox'];
const THREADS_KEY = [...INBOX_KEY, 'threads'];

/** The first page of accepted threads, through which a conversation opens after a launch without a network. */
const STORED_THREADS_KEY: StorageKey<Thread[]> = { name: 'inboxThreads' };

export function useThreads(category: ThreadCategory): UseInfiniteQueryResult<InfiniteData<ThreadPage>> {
  const services = useUserServices();
  return useInfiniteQuery({
    queryKey: [...THREADS_KEY, category],
    async queryFn({ pageParam, signal }) {
      const page = await services.api.messages.listThreads({ category, ...pageParam });
      if (category === 'accepted' && !('cursor' in pageParam) && !signal.aborted) storeThreads(services, page.threads);
      return page;
    },
    initialPageParam: {},
    getNextPageParam: ({ nextCursor }) => (nextCursor ? { cursor: nextCursor } : null),
  });
}

export function useStoredThreads(): Thread[] | null {
  return useStoredValue(STORED_THREADS_KEY);
}

export function useUnreadCounts(): { messageCount: number; requestCount: number } {
  const { api } = useUserServices();
  const { data } = useQuery({
    queryKey: [...INBOX_KEY, 'unreadCounts'],
    queryFn: () => api.messages.getUnreadCounts(),
  });
  return data ?? { messageCount: 0, requestCount: 0 };
}

export function refreshInbox({ queryClient }: UserServices): Promise<void> {
  return refreshQueries(queryClient, INBOX_KEY);
}

/** Removes the thread with the user at once, and fetches the inbox again. */
export function evictFromInbox(services: UserServices, userId: string): Promise<void> {
  const isOtherThread = ({ otherUser }: Thread): boolean => otherUser.id !== userId;
  storeThreads(services, readStoredValue(services, STORED_THREADS_KEY)?.filter(isOtherThread) ?? []);
  patchQueries<InfiniteData<ThreadPage>>(services.queryClient, THREADS_KEY, (data) => ({
    ...data,
    pages: data.pages.map((page) => ({ ...page, threads: page.threads.filter(isOtherThread) })),
  }));
  return refreshInbox(services);
}

function storeThreads(services: UserServices, threads: Thread[]): void {
  const threadsWithoutPresence = threads.map((thread) => ({
    ...thread,
    otherUser: { ...thread.otherUser, presence: null },
  }));
  tryWriteStoredValue(services, STORED_THREADS_KEY, threadsWithoutPresence);
}
