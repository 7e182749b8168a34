import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Header } from '../../ui/Header.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';

export function MissingActivityScreen(): ReactNode {
  return (
    <ScrollScreen header={<Header />}>
      <EmptyState
        icon={RouteOff}
        title="Activity not found"
        message="It was deleted, or it hasn’t reached this phone yet."
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    </ScrollScreen>
  );
}
