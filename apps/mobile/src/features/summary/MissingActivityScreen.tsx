import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { Header } from '../../ui/Header.tsx';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';
import { UnavailableState } from '../../ui/UnavailableState.tsx';

export function MissingActivityScreen(): ReactNode {
  return (
    <ScrollScreen header={<Header />}>
      <UnavailableState
        icon={RouteOff}
        title="Activity not found"
        message="It was deleted, or it hasn’t reached this phone yet."
      />
    </ScrollScreen>
  );
}
