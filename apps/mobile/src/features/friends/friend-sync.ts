import { refreshQueries } from '../../data/query-cache.ts';
import type { UserServices } from '../../data/services.ts';
import type { Unsubscribe } from '../../platform/device-state.ts';
import { refreshFriendLists, storePresence } from './friend-queries.ts';
import { evictUser } from './relationship-changes.ts';
import { USERS_KEY } from './user-query-keys.ts';

/** Keeps the friend lists, presence and every query about another user current. */
export function startFriendSync(services: UserServices): Unsubscribe {
  const leaveChannel = services.realtime.joinChannel('presence');
  const unsubscribeFromEvents = services.realtime.subscribeToEvents((event) => {
    if (event.type === 'presence') storePresence(services, event.userId, event.presence);
    if (event.type === 'relationshipChanged') void evictUser(services, event.userId);
    if (event.type === 'resync') {
      void refreshFriendLists(services);
      void refreshQueries(services.queryClient, USERS_KEY);
    }
  });
  return () => {
    leaveChannel();
    unsubscribeFromEvents();
  };
}
