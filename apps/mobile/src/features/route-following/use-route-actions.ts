import type { Activity } from '@streetglow/api/contracts/activities';
import type { ActivityType } from '@streetglow/core/activity';
import { useMutation } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { getErrorMessage } from '../../data/errors.ts';
import { useUserServices } from '../../data/services.ts';
import { useLocalWriteWithToast } from '../../data/use-local-write.ts';
import { useShowToast } from '../../ui/toast.ts';
import { selectedActivityTypeAtom } from '../recording/selected-activity-type.ts';
import { loadActivityGeometry } from './activity-geometry.ts';
import { clearFollowedRoute, setFollowedRoute } from './followed-route.ts';

export type RouteActions = {
  /** Stores the route, presets the type and shows the Record screen. */
  followRoute: (geometry: string, type: ActivityType) => void;
  followActivity: (activity: Activity) => void;
  isLoadingActivity: boolean;
  clearRoute: () => void;
};

/** Each action reports its failure in a toast. */
export function useRouteActions(): RouteActions {
  const services = useUserServices();
  const pathname = usePathname();
  const showToast = useShowToast();
  const runWrite = useLocalWriteWithToast();
  const geometryRequest = useMutation({
    mutationFn: (activity: Activity) => loadActivityGeometry(services, activity),
    onError: (error) => showToast({ message: getErrorMessage(error), tone: 'danger' }),
  });

  function followRoute(geometry: string, type: ActivityType): void {
    if (!runWrite(() => setFollowedRoute(services, geometry))) return;
    services.store.set(selectedActivityTypeAtom, type);
    if (pathname !== '/record') router.dismissTo('/record');
  }

  return {
    followRoute,
    followActivity: (activity) =>
      geometryRequest.mutate(activity, { onSuccess: (geometry) => followRoute(geometry, activity.type) }),
    isLoadingActivity: geometryRequest.isPending,
    clearRoute: () => runWrite(() => clearFollowedRoute(services)),
  };
}
