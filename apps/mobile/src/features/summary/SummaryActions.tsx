import type { Activity } from '@streetglow/api/contracts/activities';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/ListRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { hasRoute } from '../activities/activity-route.ts';
import { FollowRouteRow } from '../route-following/FollowRouteRow.tsx';
import { ShareGpxRow } from './ShareGpxRow.tsx';

type SummaryActionsProps = { activity: Activity; isSaved: boolean; onDelete: () => void };

export function SummaryActions({ activity, isSaved, onDelete }: SummaryActionsProps): ReactNode {
  return (
    <RowGroup>
      {isSaved && hasRoute(activity) && <FollowRouteRow activity={activity} />}
      {hasRoute(activity) && <ShareGpxRow activity={activity} />}
      {isSaved && <ListRow title="Delete activity" icon={Trash} isDestructive hasChevron={false} onPress={onDelete} />}
    </RowGroup>
  );
}
