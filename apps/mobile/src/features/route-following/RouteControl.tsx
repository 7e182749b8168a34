import { formatDistance, joinMeasurement } from '@streetglow/core/units';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactNode } from 'react';
import { useUnitSystem } from '../../data/account.ts';
import { RoundControl } from '../recording/controls/RoundControl.tsx';
import { useFollowedRoute } from './followed-route.ts';
import { RouteMenu } from './RouteMenu.tsx';
import { useRouteActions } from './use-route-actions.ts';

/** The Route button beside Start. */
export function RouteControl(): ReactNode {
  const route = useFollowedRoute();
  const unitSystem = useUnitSystem();
  const routeActions = useRouteActions();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const distance = route && joinMeasurement(formatDistance(route.lengthMeters, unitSystem, 1));
  return (
    <>
      <RoundControl
        icon={Route}
        label={distance ?? 'Route'}
        aria-label={distance ? `Route, ${distance}` : 'Route'}
        variant={route ? 'selected' : 'secondary'}
        isPending={routeActions.isLoadingActivity}
        onPress={() => setIsMenuVisible(true)}
      />
      <RouteMenu isVisible={isMenuVisible} routeActions={routeActions} onClose={() => setIsMenuVisible(false)} />
    </>
  );
}
