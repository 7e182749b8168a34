import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTrimSettings } from '../../../data/account.ts';
import { useUserServices } from '../../../data/services.ts';
import { createEmptyRoute, loadPostRoute, type PostRoute } from './post-route.ts';

/**
 * Null while loading. When the points cannot be downloaded the route is empty, and the server still hides a post
 * near the start or finish.
 */
export function usePostRoute(activityId: string | null): PostRoute | null {
  const services = useUserServices();
  const trimSettings = useTrimSettings();
  const emptyRoute = useMemo(() => createEmptyRoute(trimSettings), [trimSettings]);
  const { data: route = emptyRoute, isFetchedAfterMount } = useQuery({
    queryKey: ['postRoute', activityId, trimSettings],
    queryFn: () => loadPostRoute(services, activityId),
    // A recording's route grows, so each screen loads it once, and a return from the camera does not.
    refetchOnWindowFocus: false,
    structuralSharing: false,
  });
  return isFetchedAfterMount ? route : null;
}
