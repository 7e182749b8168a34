import type { Message } from '@streetglow/api/contracts/messages';
import { skipToken, type InfiniteData, type QueryKey, type UseInfiniteQueryOptions } from '@tanstack/react-query';
import { patchQueries, refreshQueries } from '../../data/query-cache.ts';
import type { UserServices } from '../../data/services.ts';
import { getUserKey } from '../friends/user-query-keys.ts';
import { refreshInbox } from './inbox-queries.ts';

/** Pages and their messages are newest first, with consecutive sequence numbers. */
export type MessagePages = InfiniteData<Message[]>;

type PageParam = { beforeSequenceNumber?: number };
type ReadReceipt = { readerId: string; sequenceNumber: number; readAt: number };

function getMessagesKey(otherUserId: string): QueryKey {
  return [...getUserKey(otherUserId), 'messages'];
}

export function getMessagesQuery(
  { api }: UserServices,
  otherUserId: string,
  threadId: string | undefined,
): UseInfiniteQueryOptions<Message[], Error, MessagePages, QueryKey, PageParam> {
  return {
    queryKey: getMessagesKey(otherUserId),
    queryFn: threadId ? ({ pageParam }) => api.messages.listMessages({ threadId, ...pageParam }) : skipToken,
    initialPageParam: {},
    getNextPageParam(page) {
      const beforeSequenceNumber = page.at(-1)?.sequenceNumber ?? 1;
      return beforeSequenceNumber > 1 ? { beforeSequenceNumber } : null;
    },
  };
}

/** A refetch starts at the newest message and derives each later cursor from the page before, so it leaves no gap. */
export function refreshMessages({ queryClient }: UserServices, otherUserId: string): Promise<void> {
  return refreshQueries(queryClient, getMessagesKey(otherUserId));
}

/** Adds the next message of a conversation, or updates the body of a known one. After a gap it fetches instead. */
export async function storeMessage(services: UserServices, otherUserId: string, message: Message): Promise<void> {
  const { queryClient } = services;
  const queryKey = getMessagesKey(otherUserId);
  const queryState = queryClient.getQueryState<MessagePages>(queryKey);
  if (!queryState) return;

  const nextSequenceNumber = (queryState.data?.pages[0]?.[0]?.sequenceNumber ?? 0) + 1;
  if (message.sequenceNumber > nextSequenceNumber) {
    await refreshMessages(services, otherUserId);
  } else if (message.sequenceNumber < nextSequenceNumber) {
    mapMessages(services, otherUserId, (cached) =>
      cached.id === message.id ? { ...cached, body: message.body } : cached,
    );
  } else if (queryState.data) {
    patchQueries<MessagePages>(queryClient, queryKey, ({ pages: [firstPage = [], ...olderPages], pageParams }) => ({
      pages: [[message, ...firstPage], ...olderPages],
      pageParams,
    }));
  } else {
    queryClient.setQueryData<MessagePages>(queryKey, { pages: [[message]], pageParams: [{}] });
  }
}

export function storeReadReceipt(
  services: UserServices,
  otherUserId: string,
  { readerId, sequenceNumber, readAt }: ReadReceipt,
): void {
  mapMessages(services, otherUserId, (message) => {
    const isCovered = message.senderId !== readerId && message.sequenceNumber <= sequenceNumber;
    return isCovered && message.readAt === null ? { ...message, readAt } : message;
  });
}

/** Marks a received message, and all before it, as read. */
export async function markMessageRead(services: UserServices, message: Message): Promise<void> {
  const { threadId, sequenceNumber, senderId } = message;
  await services.api.messages.markRead({ threadId, sequenceNumber });
  const readAt = services.platform.clock.getTimeMs();
  storeReadReceipt(services, senderId, { readerId: services.userId, sequenceNumber, readAt });
  await refreshInbox(services);
}

function mapMessages(services: UserServices, otherUserId: string, mapMessage: (message: Message) => Message): void {
  patchQueries<MessagePages>(services.queryClient, getMessagesKey(otherUserId), (data) => ({
    ...data,
    pages: data.pages.map((page) => page.map(mapMessage)),
  }));
}
