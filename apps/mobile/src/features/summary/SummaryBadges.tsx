import type { Activity } from '@streetglow/api/contracts/activities';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/Badge.tsx';
import { hasRoute } from '../activities/activity-route.ts';
import { SyncBadge } from '../activities/SyncBadge.tsx';
import { useSyncStatus } from '../activities/use-sync-status.ts';

export function SummaryBadges({ activity, isSaved }: { activity: Activity; isSaved: boolean }): ReactNode {
  const syncState = useSyncStatus(activity.id).state;
  return (
    <View style={styles.badges}>
      {hasRoute(activity) && <VerificationBadge activity={activity} />}
      {isSaved && <SyncBadge state={syncState} />}
    </View>
  );
}

function VerificationBadge({ activity }: { activity: Activity }): ReactNode {
  if (!activity.statistics.verified) return <Badge label="Not verified" tone="warning" icon={Info} />;
  const label = activity.type === 'ride' ? 'Verified ride' : 'Verified by steps';
  return <Badge label={label} tone="success" icon={BadgeCheck} />;
}

const styles = StyleSheet.create({ badges: { alignItems: 'flex-end', gap: 6 } });
