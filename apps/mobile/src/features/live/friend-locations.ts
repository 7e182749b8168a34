import type { LiveLocation } from '@streetglow/api/contracts/live';
import type { UseQueryOptions } from '@tanstack/react-query';
import { patchQueries, refreshQueries } from '../../data/query-cache.ts';
import type { UserServices } from '../../data/services.ts';

/** `updatedAt` is on this phone's clock. */
export type FriendLocation = Omit<LiveLocation, 'ageMs'> & { updatedAt: number };

/** The `friends` prefix makes the user's own relationship changes refresh it. */
const FRIEND_LOCATIONS_KEY = ['friends', 'locations'];

export function getFriendLocationsQuery(services: UserServices): UseQueryOptions<FriendLocation[]> {
  return {
    queryKey: FRIEND_LOCATIONS_KEY,
    async queryFn() {
      const locations = await services.api.live.listLocations();
      return locations.map((location) => convertLiveLocation(services, location));
    },
  };
}

export function refreshFriendLocations({ queryClient }: UserServices): void {
  void refreshQueries(queryClient, FRIEND_LOCATIONS_KEY);
}

/** A null `location` removes the friend. */
export function storeFriendLocation(services: UserServices, userId: string, location: LiveLocation | null): void {
  patchQueries<FriendLocation[]>(services.queryClient, FRIEND_LOCATIONS_KEY, (locations) => {
    const otherLocations = locations.filter(({ user }) => user.id !== userId);
    return location ? [...otherLocations, convertLiveLocation(services, location)] : otherLocations;
  });
}

function convertLiveLocation({ platform }: UserServices, { ageMs, ...location }: LiveLocation): FriendLocation {
  return { ...location, updatedAt: platform.clock.getTimeMs() - ageMs };
}
