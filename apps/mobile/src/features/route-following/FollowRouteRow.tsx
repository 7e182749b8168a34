import type { Activity } from '@streetglow/api/contracts/activities';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../ui/ListRow.tsx';
import { colors } from '../../ui/tokens.ts';
import { useRouteActions } from './use-route-actions.ts';

export function FollowRouteRow({ activity }: { activity: Activity }): ReactNode {
  const { followActivity, isLoadingActivity } = useRouteActions();
  return (
    <ListRow
      title="Follow this route"
      icon={Navigation}
      isDisabled={isLoadingActivity}
      hasChevron={!isLoadingActivity}
      trailing={isLoadingActivity && <ActivityIndicator aria-label="Loading the route" color={colors.text} />}
      onPress={() => followActivity(activity)}
    />
  );
}
