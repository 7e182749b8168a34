import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, type ReactNode } from 'react';
import { useUserServices } from '../../../data/services.ts';
import { ConfirmDialog } from '../../../ui/ConfirmDialog.tsx';
import { persistComposer, setComposer, type Composer } from './composer-state.ts';
import { getDiscardPrompt } from './discard-prompt.ts';

type DiscardDraftDialogProps = {
  composer: Composer;
  isVisible: boolean;
  onVisibilityChange: (isVisible: boolean) => void;
};

/** Also appears when a swipe or Android's back button would close a changed draft. */
export function DiscardDraftDialog({ composer, isVisible, onVisibilityChange }: DiscardDraftDialogProps): ReactNode {
  const services = useUserServices();
  const navigation = useNavigation();
  const { draft, hasChanges } = composer;

  usePreventRemove(hasChanges, () => onVisibilityChange(true));
  useEffect(() => {
    if (hasChanges) return undefined;
    return navigation.addListener('beforeRemove', () => persistComposer(services, null));
  }, [services, navigation, hasChanges]);

  return (
    <ConfirmDialog
      isVisible={isVisible}
      {...getDiscardPrompt(draft)}
      cancelLabel="Keep editing"
      onConfirm={() => setComposer(services, null)}
      onCancel={() => onVisibilityChange(false)}
    />
  );
}
