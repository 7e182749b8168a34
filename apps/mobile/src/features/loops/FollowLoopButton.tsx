import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button.tsx';
import { usePanelLayout } from './use-panel-layout.ts';

/** Disabled without `onPress`. */
export function FollowLoopButton({ onPress }: { onPress?: () => void }): ReactNode {
  const { buttonSize } = usePanelLayout();
  return (
    <Button
      label="Follow this loop"
      icon={Navigation}
      size={buttonSize}
      isDisabled={!onPress}
      onPress={() => onPress?.()}
    />
  );
}
