import type { UserServices } from '../../data/services.ts';
import type { Unsubscribe } from '../../platform/device-state.ts';
import { refreshThreads } from './conversation-queries.ts';
import { refreshInbox } from './inbox-queries.ts';
import { refreshMessages, storeMessage, storeReadReceipt } from './message-queries.ts';

/** Keeps the inbox, the unread counts and the state of open conversations current. */
export function startInboxSync(services: UserServices): Unsubscribe {
  return services.realtime.subscribeToEvents((event) => {
    if (event.type === 'threadChanged') void refreshThreads(services);
    if (event.type === 'resync') void refreshInbox(services);
  });
}

/** Keeps the messages of one accepted thread current. */
export function startThreadSync(services: UserServices, otherUserId: string, threadId: string): Unsubscribe {
  const channel = `thread:${threadId}`;
  const leaveChannel = services.realtime.joinChannel(channel);
  const unsubscribeFromEvents = services.realtime.subscribeToEvents((event) => {
    // Messages from before the join are not delivered.
    if (event.type === 'joined' && event.channel === channel) void refreshMessages(services, otherUserId);
    if (event.type === 'messagesRead' && event.threadId === threadId) storeReadReceipt(services, otherUserId, event);
    if (event.type === 'message' && event.message.threadId === threadId) {
      void storeMessage(services, otherUserId, event.message);
    }
  });
  return () => {
    leaveChannel();
    unsubscribeFromEvents();
  };
}
