import type { Thread } from '@streetglow/api/contracts/messages';
import type { Profile } from '@streetglow/api/contracts/profiles';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { refreshQueries } from '../../data/query-cache.ts';
import { useUserServices, type UserServices } from '../../data/services.ts';
import { getUserKey, USERS_KEY } from '../friends/user-query-keys.ts';
import { refreshInbox } from './inbox-queries.ts';

/** `thread` is null before the first message. */
export type Conversation = { otherUser: Profile; thread: Thread | null };

const KEY_SUFFIX = 'conversation';

export function useConversationQuery(userId: string): UseQueryResult<Conversation> {
  const { api } = useUserServices();
  return useQuery({
    queryKey: [...getUserKey(userId), KEY_SUFFIX],
    async queryFn() {
      const { thread } = await api.messages.findThread({ userId });
      return { thread, otherUser: thread?.otherUser ?? (await api.profiles.getProfile({ userId })) };
    },
  });
}

/** Fetches the inbox and the state of every open conversation again. */
export async function refreshThreads(services: UserServices): Promise<void> {
  const { queryClient } = services;
  const conversationQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey: USERS_KEY, predicate: ({ queryKey }) => queryKey.at(-1) === KEY_SUFFIX });
  await Promise.all([
    refreshInbox(services),
    ...conversationQueries.map(({ queryKey }) => refreshQueries(queryClient, queryKey)),
  ]);
}

export function useResolveRequest(
  { id: threadId, otherUser }: Thread,
  onDeclined: () => void,
): UseMutationResult<unknown, Error, 'acceptThread' | 'declineThread'> {
  const services = useUserServices();
  return useMutation({
    mutationFn: (action: 'acceptThread' | 'declineThread') => services.api.messages[action]({ threadId }),
    onSuccess(_result, action) {
      if (action !== 'declineThread') return;
      onDeclined();
      void services.queryClient.resetQueries({ queryKey: getUserKey(otherUser.id) });
    },
    onSettled: () => refreshThreads(services),
  });
}
