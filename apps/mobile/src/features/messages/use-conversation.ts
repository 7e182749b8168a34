import type { Message, Thread } from '@streetglow/api/contracts/messages';
import type { Profile, UserSummary } from '@streetglow/api/contracts/profiles';
import { useInfiniteQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useIsInForeground } from '../../data/device-hooks.ts';
import { logBackgroundError } from '../../data/errors.ts';
import { refreshQueries } from '../../data/query-cache.ts';
import { useUserServices } from '../../data/services.ts';
import { useUploads } from '../../data/uploads.ts';
import { getDateContext } from '../../ui/date-format.ts';
import { useFriendLists } from '../friends/friend-queries.ts';
import { getUserKey } from '../friends/user-query-keys.ts';
import { isUserUnavailableError } from '../friends/UserUnavailable.tsx';
import type { QueryStatus } from '../query-status/query-status.ts';
import { useConversationQuery, type Conversation } from './conversation-queries.ts';
import { useStoredThreads } from './inbox-queries.ts';
import { buildMessageItems, type MessageItem } from './message-items.ts';
import { messageUploadHandler } from './message-outbox.ts';
import { getMessagesQuery, markMessageRead } from './message-queries.ts';
import { startThreadSync } from './message-sync.ts';

export type ConversationState = {
  isUnavailable: boolean;
  /** Undefined while the relationship is unknown. */
  profile: Profile | undefined;
  /** `profile`, or else the recipient of an unsent message. */
  otherUser: UserSummary | undefined;
  /** Null before the first message, and undefined while unknown. */
  thread: Thread | null | undefined;
  items: MessageItem[];
  messagesQuery: UseInfiniteQueryResult;
  status: QueryStatus;
};

export function useConversation(userId: string): ConversationState {
  const services = useUserServices();
  const conversationQuery = useConversationQuery(userId);
  const { profile, thread } = useConversationWithFallback(userId, conversationQuery);
  const isUnavailable = isUserUnavailableError(conversationQuery.error);
  const messagesQuery = useInfiniteQuery(getMessagesQuery(services, userId, thread?.id));
  const outbox = useUploads(messageUploadHandler);

  const pendingMessages = useMemo(
    () => outbox.filter(({ payload }) => payload.recipient.id === userId),
    [outbox, userId],
  );
  // Without a network, the inbox's copy of the last message is all there is.
  const fallbackMessage = messagesQuery.isError ? thread?.lastMessage : undefined;
  const messages = useMemo(() => {
    if (isUnavailable) return [];
    return messagesQuery.data?.pages.flat().reverse() ?? (fallbackMessage ? [fallbackMessage] : []);
  }, [isUnavailable, messagesQuery.data, fallbackMessage]);
  const items = useMemo(
    () => buildMessageItems(services.userId, messages, pendingMessages, getDateContext(services.platform)),
    [services, messages, pendingMessages],
  );

  const acceptedThreadId = thread?.state === 'accepted' ? thread.id : null;
  useEffect(
    () => (acceptedThreadId ? startThreadSync(services, userId, acceptedThreadId) : undefined),
    [services, userId, acceptedThreadId],
  );
  const unreadMessage = messages.findLast(({ senderId, readAt }) => senderId === userId && readAt === null);
  useReadReceipt(acceptedThreadId ? unreadMessage : undefined, messagesQuery.dataUpdatedAt);

  return {
    isUnavailable,
    profile,
    otherUser: profile ?? pendingMessages[0]?.payload.recipient,
    thread,
    items,
    messagesQuery,
    status: {
      error: conversationQuery.error ?? messagesQuery.error,
      isFetching: conversationQuery.isFetching || messagesQuery.isFetching,
      refetch: () => refreshQueries(services.queryClient, getUserKey(userId)),
    },
  };
}

/** Until the server answers, the stored inbox and the friend list supply what they know. */
function useConversationWithFallback(
  userId: string,
  { data, error }: UseQueryResult<Conversation>,
): { profile?: Profile; thread?: Thread | null } {
  const storedThread = useStoredThreads()?.find(({ otherUser }) => otherUser.id === userId);
  const friend = useFriendLists().data?.friends.find(({ id }) => id === userId);

  if (isUserUnavailableError(error)) return {};
  if (data) return { profile: data.otherUser, thread: data.thread };
  return { profile: storedThread?.otherUser ?? friend, thread: storedThread };
}

/** Marks `unreadMessage` as read while it is on screen. A failed request is repeated when `fetchedAt` changes. */
function useReadReceipt(unreadMessage: Message | undefined, fetchedAt: number): void {
  const services = useUserServices();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  useEffect(() => {
    if (unreadMessage && isFocused && isInForeground && fetchedAt > 0) {
      markMessageRead(services, unreadMessage).catch(logBackgroundError);
    }
  }, [services, unreadMessage, isFocused, isInForeground, fetchedAt]);
}
