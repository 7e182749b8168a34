import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useState } from 'react';
import type { ConfirmDialogProps } from './ConfirmDialog.tsx';
import { navigateBack } from './navigate-back.ts';

type DiscardGuard = {
  /** Leaves the screen without asking, as after a save. */
  closeScreen: () => void;
  /** The props of the `ConfirmDialog` that asks, except its title and message. */
  dialogProps: Omit<ConfirmDialogProps, 'title' | 'message'>;
};

/** While `hasChanges` is true, the Back button, the swipe back and Android's back button all ask first. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const [stage, setStage] = useState<'editing' | 'confirming' | 'closing'>('editing');
  const closeScreen = useCallback(() => setStage('closing'), []);

  usePreventRemove(hasChanges && stage !== 'closing', () => setStage('confirming'));

  // The navigation must follow the render that lifts the prevention.
  useEffect(() => {
    if (stage === 'closing') navigateBack();
  }, [stage]);

  return {
    closeScreen,
    dialogProps: {
      isVisible: stage === 'confirming',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      onConfirm: closeScreen,
      onCancel: () => setStage('editing'),
    },
  };
}
