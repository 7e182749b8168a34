import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useUserServices } from '../../../data/services.ts';
import { ActionSheet } from '../../../ui/ActionSheet.tsx';
import type { PostDraft } from '../post-draft.ts';
import { moveDraft, updateDraft } from './composer-state.ts';
import { findVisiblePointNear, type PostRoute } from './post-route.ts';

type HiddenAreaSheetProps = {
  isVisible: boolean;
  draft: PostDraft;
  route: PostRoute;
  /** Called after a choice has been applied to the draft. */
  onChosen: () => void;
  onClose: () => void;
};

export function HiddenAreaSheet({ isVisible, draft, route, onChosen, onClose }: HiddenAreaSheetProps): ReactNode {
  const services = useUserServices();
  const hasVisibleRoute = route.visibleRanges.length > 0;

  function moveToVisibleRoute(): void {
    const point = findVisiblePointNear(route, draft);
    if (!point) return;
    moveDraft(services, point);
    onChosen();
  }

  function applyChanges(changes: Partial<PostDraft>): void {
    updateDraft(services, changes);
    onChosen();
  }

  return (
    <ActionSheet
      isVisible={isVisible}
      title="This spot is hidden"
      message="It’s in a hidden zone, or near the start or finish of your route. A pin here could give that place away."
      actions={[
        {
          label: 'Move to the visible route',
          description: hasVisibleRoute ? 'A little way outside the hidden area' : 'No part of this route is visible',
          icon: Route,
          isDisabled: !hasVisibleRoute,
          onPress: moveToVisibleRoute,
        },
        {
          label: 'Keep it to only me',
          description: 'It stays here, on your map alone',
          icon: Lock,
          onPress: () => applyChanges({ visibility: 'only_me' }),
        },
        {
          label: 'Post here anyway',
          description: 'Your audience sees this exact spot',
          icon: MapPin,
          onPress: () => applyChanges({ locationState: 'confirmed' }),
        },
      ]}
      onClose={onClose}
    />
  );
}
