import { QueryObserver } from '@tanstack/react-query';
import type { RealtimeEvent } from '../../data/realtime-client.ts';
import type { UserServices } from '../../data/services.ts';
import type { Unsubscribe } from '../../platform/device-state.ts';
import {
  getFriendLocationsQuery,
  refreshFriendLocations,
  storeFriendLocation,
  type FriendLocation,
} from './friend-locations.ts';

/** Keeps friends' locations current. Presence says who is sharing, and only those friends' channels are joined. */
export function startFriendLocationSync(services: UserServices): Unsubscribe {
  const { realtime, queryClient } = services;
  const subscriptionsByUserId = new Map<string, Unsubscribe>();

  function reconcileChannels(locations: FriendLocation[]): void {
    const userIds = new Set(locations.map(({ user }) => user.id));
    for (const [userId, leaveChannel] of subscriptionsByUserId) {
      if (userIds.has(userId)) continue;
      leaveChannel();
      subscriptionsByUserId.delete(userId);
    }
    for (const userId of userIds) {
      if (!subscriptionsByUserId.has(userId)) subscriptionsByUserId.set(userId, realtime.joinChannel(`live:${userId}`));
    }
  }

  function applyEvent(event: RealtimeEvent): void {
    if (event.type === 'resync') refreshFriendLocations(services);
    if (event.type === 'liveLocation') storeFriendLocation(services, event.userId, event.location);
    if (event.type === 'presence') {
      if (event.presence.isRecording) refreshFriendLocations(services);
      else storeFriendLocation(services, event.userId, null);
    }
    if (event.type === 'relationshipChanged') {
      storeFriendLocation(services, event.userId, null);
      refreshFriendLocations(services);
    }
  }

  // The observer is disabled, so that a headless launch fetches nothing.
  const observer = new QueryObserver(queryClient, { ...getFriendLocationsQuery(services), enabled: false });
  const subscriptions = [
    observer.subscribe(({ data = [] }) => reconcileChannels(data)),
    realtime.subscribeToEvents(applyEvent),
    realtime.joinChannel('presence'),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    reconcileChannels([]);
  };
}
