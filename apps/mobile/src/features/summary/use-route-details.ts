import type { Activity } from '@streetglow/api/contracts/activities';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTrimSettings, useUnitSystem } from '../../data/account.ts';
import { useUserServices } from '../../data/services.ts';
import { hasRoute } from '../activities/activity-route.ts';
import { loadTrackPoints } from '../activities/track-point-loading.ts';
import { buildRouteDetails, type RouteDetails } from './route-details.ts';

/** Fails while offline if another phone recorded the activity and this one has not opened it before. */
export function useRouteDetails(activity: Activity): UseQueryResult<RouteDetails> {
  const services = useUserServices();
  const settings = { trimSettings: useTrimSettings(), unitSystem: useUnitSystem() };
  return useQuery({
    queryKey: ['routeDetails', activity.id, activity.visibleRanges, settings],
    queryFn: async () => buildRouteDetails(activity, await loadTrackPoints(services, activity), settings),
    enabled: hasRoute(activity),
    // Track points never change, and every other input is part of the key.
    staleTime: Infinity,
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}
