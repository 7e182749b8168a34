import { CLOSE_CODES, type ServerMessage } from '@streetglow/api/realtime';
import type { ServerContext } from '../../infrastructure/context.ts';
import { eventBusReconnectedTopic } from '../../infrastructure/event-bus.ts';
import { createKeyedQueue } from '../../infrastructure/keyed-queue.ts';
import { sessionRevokedTopic } from '../auth/sessions.ts';
import { relationshipChangedTopic } from '../friends/relationship-changes.ts';
import { selectLiveLocation } from '../live/live-locations.ts';
import { liveLocationChangedTopic } from '../live/live-shares.ts';
import { findMessage, messageSentTopic, messagesReadTopic } from '../messages/messages.ts';
import { threadChangedTopic } from '../messages/threads.ts';
import { presenceChangedTopic, selectPresence } from '../presence/presence.ts';
import { filterChannelAudience } from './channel-access.ts';
import { sendToConnections, type ConnectionRegistry } from './connection-registry.ts';
import { loadFriendDelivery } from './friend-delivery.ts';

/** Forwards the events of every instance to this instance's sockets, authorizing each delivery. */
export function startEventDelivery(context: ServerContext, registry: ConnectionRegistry): void {
  const { database, eventBus } = context;
  // A delivery reads the database, so without a queue per subject an older state could overtake a newer one.
  const runInOrder = createKeyedQueue();

  function deliverToChannel(channel: string, loadMessage: () => Promise<ServerMessage | null>): Promise<void> {
    return runInOrder(channel, async () => {
      const connections = registry.listChannelConnections(channel);
      const message = connections.length > 0 ? await loadMessage() : null;
      if (!message) return;

      const listenerIds = connections.map(({ userId }) => userId);
      const audience = new Set(await filterChannelAudience(database, channel, listenerIds));
      const authorizedConnections = connections.filter(({ userId }) => audience.has(userId));
      sendToConnections(authorizedConnections, message);
    });
  }

  function sendToListeners(userIds: string[], channel: string, message: ServerMessage): void {
    const connections = userIds.flatMap(registry.listUserConnections).filter(({ channels }) => channels.has(channel));
    sendToConnections(connections, message);
  }

  function deliverLiveLocation({ userId }: { userId: string }): Promise<void> {
    const channel = `live:${userId}`;
    return runInOrder(channel, async () => {
      if (!registry.hasChannelConnections(channel)) return;
      const delivery = await loadFriendDelivery(context, 'live_delivery', userId, selectLiveLocation(context, userId));
      sendToListeners(delivery.audience, channel, { type: 'liveLocation', userId, location: delivery.state });
    });
  }

  function deliverPresence({ userId }: { userId: string }): Promise<void> {
    return runInOrder(`presence:${userId}`, async () => {
      if (!registry.hasChannelConnections('presence')) return;
      const delivery = await loadFriendDelivery(context, 'presence_delivery', userId, selectPresence(context, userId));
      sendToListeners(delivery.audience, 'presence', { type: 'presence', userId, presence: delivery.state });
    });
  }

  eventBus.subscribe(liveLocationChangedTopic, deliverLiveLocation);
  eventBus.subscribe(presenceChangedTopic, deliverPresence);

  eventBus.subscribe(messageSentTopic, ({ threadId, messageId }) =>
    deliverToChannel(`thread:${threadId}`, async () => {
      const message = await findMessage(database, messageId);
      return message && { type: 'message', message };
    }),
  );

  eventBus.subscribe(messagesReadTopic, (receipt) =>
    deliverToChannel(`thread:${receipt.threadId}`, async () => ({ type: 'messagesRead', ...receipt })),
  );

  eventBus.subscribe(threadChangedTopic, ({ threadId, viewerIds }) => {
    sendToConnections(viewerIds.flatMap(registry.listUserConnections), { type: 'threadChanged', threadId });
  });

  eventBus.subscribe(relationshipChangedTopic, ({ viewerId, userId }) => {
    sendToConnections(registry.listUserConnections(viewerId), { type: 'relationshipChanged', userId });
  });

  eventBus.subscribe(sessionRevokedTopic, async (session) => {
    for (const { socket, sessionId } of registry.listUserConnections(session.userId)) {
      if (sessionId === session.sessionId) socket.close(CLOSE_CODES.unauthorized);
    }
    // Deleting a session also deletes its live location.
    await Promise.all([deliverLiveLocation(session), deliverPresence(session)]);
  });

  eventBus.subscribe(eventBusReconnectedTopic, () => {
    // Events were lost, revocations included. Each client authenticates again and fetches what it missed.
    for (const { socket } of registry.listConnections()) socket.close(CLOSE_CODES.reconnect);
  });
}
