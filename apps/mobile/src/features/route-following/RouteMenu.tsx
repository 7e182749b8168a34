import History from 'lucide-react-native/icons/history';
import Route from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import { useState, type ReactNode } from 'react';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet.tsx';
import { openLoops } from '../loops/open-loops.ts';
import { useFollowedRoute } from './followed-route.ts';
import { PastActivitySheet } from './PastActivitySheet.tsx';
import type { RouteActions } from './use-route-actions.ts';

type RouteMenuProps = { isVisible: boolean; routeActions: RouteActions; onClose: () => void };

export function RouteMenu({ isVisible, routeActions, onClose }: RouteMenuProps): ReactNode {
  const route = useFollowedRoute();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const actions: SheetAction[] = [
    {
      label: 'Find a loop',
      description: 'Along the brightest streets near you',
      icon: Route,
      onPress: () => openLoops(),
    },
    {
      label: 'Repeat a past activity',
      description: 'Works without a connection',
      icon: History,
      onPress: () => setIsPickerVisible(true),
    },
  ];
  if (route)
    actions.push({ label: 'Clear route', icon: RouteOff, isDestructive: true, onPress: routeActions.clearRoute });

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={route ? 'Change route' : 'Follow a route'}
        actions={actions}
        onClose={onClose}
      />
      <PastActivitySheet
        isVisible={isPickerVisible}
        onSelect={routeActions.followActivity}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
