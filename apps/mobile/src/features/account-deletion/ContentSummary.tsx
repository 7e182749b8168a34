import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/ListRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { formatActivityCount } from '../activities/activity-labels.ts';
import { useContentCounts } from './use-content-counts.ts';

function formatPostCount(postCount: number | null): string {
  if (!postCount) return 'Pins and photos';
  return postCount === 1 ? '1 pin and its photo' : `${postCount} pins and their photos`;
}

export function ContentSummary(): ReactNode {
  const { activityCount, postCount } = useContentCounts();
  return (
    <RowGroup>
      <ListRow icon={Route} title={activityCount > 0 ? formatActivityCount(activityCount) : 'Activities'} />
      <ListRow icon={MapPin} title={formatPostCount(postCount)} />
      <ListRow icon={MessageCircle} title="Friends and messages" />
    </RowGroup>
  );
}
