import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';

/** Replaces the screens after a render error. The recorder runs outside React, so a recording continues. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ScrollScreen>
      <EmptyState
        icon={TriangleAlert}
        iconColor="warning"
        title="Something went wrong"
        message="Your activities are safe. If you were recording, you still are."
        action={{ label: 'Back to Streetglow', onPress: () => void retry() }}
      />
    </ScrollScreen>
  );
}
