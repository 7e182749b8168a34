import type { Activity } from '@streetglow/api/contracts/activities';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../data/errors.ts';
import { useUserServices } from '../../data/services.ts';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { Section } from '../../ui/Section.tsx';
import { hasRoute } from '../activities/activity-route.ts';
import { openComposerOnRoute } from './composer/open-composer.ts';
import { PinRow } from './PinRow.tsx';
import { useActivityPins } from './post-queries.ts';

/** The Summary's list of posts. */
export function ActivityPosts({ activity }: { activity: Activity }): ReactNode {
  const services = useUserServices();
  const pins = useActivityPins(activity.id);
  const openMutation = useMutation({ mutationFn: () => openComposerOnRoute(services, activity) });
  if (pins.length === 0 && !hasRoute(activity)) return null;
  return (
    <Section title="Pins">
      <RowGroup>
        {pins.map((pin) => (
          <PinRow key={pin.id} pin={pin} onPress={() => router.navigate(`/pin/${pin.id}`)} />
        ))}
        {hasRoute(activity) && (
          <ListRow
            icon={MapPinPlus}
            title="Add a pin"
            subtitle="Leave a photo or a note on your route"
            isDisabled={openMutation.isPending}
            onPress={openMutation.mutate}
          />
        )}
      </RowGroup>
      <ErrorText message={openMutation.error && getErrorMessage(openMutation.error)} />
    </Section>
  );
}
