import type { Activity } from '@streetglow/api/contracts/activities';
import { useMutation } from '@tanstack/react-query';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useUserServices } from '../../data/services.ts';
import { ActionSheet } from '../../ui/ActionSheet.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useShowToast } from '../../ui/toast.ts';
import { colors } from '../../ui/tokens.ts';
import { shareActivityAsGpx, type GpxScope } from './gpx-sharing.ts';
import { useRouteDetails } from './use-route-details.ts';

export function ShareGpxRow({ activity }: { activity: Activity }): ReactNode {
  const services = useUserServices();
  const showToast = useShowToast();
  const routeDetails = useRouteDetails(activity).data;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { mutate: shareGpx, isPending } = useMutation({
    mutationFn: (scope: GpxScope) => shareActivityAsGpx(services, activity, scope),
    onError: () => showToast({ message: 'Couldn’t share the file. Try again.', tone: 'danger' }),
  });
  const isEntirelyHidden = routeDetails?.visibleLines.length === 0;

  return (
    <>
      <ListRow
        title="Share as GPX"
        icon={Share}
        isDisabled={!routeDetails || isPending}
        hasChevron={!isPending}
        trailing={isPending && <ActivityIndicator aria-label="Preparing the file" color={colors.text} />}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title="Share as GPX"
        message="A file with your route and its times, for other apps and watches."
        onClose={() => setIsSheetVisible(false)}
        actions={[
          {
            label: 'Without hidden parts',
            description: isEntirelyHidden
              ? 'This whole route is hidden, so the file would be empty.'
              : 'Leaves out everything that’s grey on the map.',
            icon: ShieldCheck,
            isDisabled: isEntirelyHidden,
            onPress: () => shareGpx('trimmed'),
          },
          {
            label: 'Include hidden parts',
            description: 'Anyone with the file can see where you started and finished.',
            icon: Eye,
            onPress: () => shareGpx('full'),
          },
        ]}
      />
    </>
  );
}
