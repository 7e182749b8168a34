import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';
import { useIsInForeground } from '../../data/device-hooks.ts';
import { useUserServices } from '../../data/services.ts';
import { getFriendLocationsQuery, type FriendLocation } from './friend-locations.ts';
import { findNextAgeStep, listLiveFriends, type LiveFriend } from './live-friends.ts';

export function useFriendLocations(): UseQueryResult<FriendLocation[]> {
  return useQuery({ ...getFriendLocationsQuery(useUserServices()), refetchOnMount: false });
}

/** Renders again as the locations age, so dots dim and expire without a connection too. */
export function useLiveFriends(): LiveFriend[] {
  const { clock } = useUserServices().platform;
  const { data: locations = [] } = useFriendLocations();
  const isInForeground = useIsInForeground();
  const [tickCount, incrementTickCount] = useReducer((count: number) => count + 1, 0);
  const nowMs = clock.getTimeMs();
  const friends = listLiveFriends(locations, nowMs);
  const nextStepAt = findNextAgeStep(friends, nowMs);

  useEffect(() => {
    if (nextStepAt === null || !isInForeground) return undefined;
    const timer = setTimeout(incrementTickCount, nextStepAt - clock.getTimeMs());
    return () => clearTimeout(timer);
  }, [clock, nextStepAt, isInForeground, tickCount]);

  return friends;
}
