import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalData } from '../../data/local-data.ts';
import { Badge } from '../../ui/Badge.tsx';
import { spacing } from '../../ui/tokens.ts';
import { listPersonalBests } from '../history/personal-bests.ts';

/** Names the distances over which this run is the user's fastest. */
export function PersonalBestBadges({ activityId }: { activityId: string }): ReactNode {
  const personalBests = useLocalData('activities', listPersonalBests).filter(
    ({ effort }) => effort?.activityId === activityId,
  );
  if (personalBests.length === 0) return null;

  return (
    <View style={styles.badges}>
      {personalBests.map(({ label }) => (
        <Badge key={label} icon={Trophy} tone="accent" label={`Fastest ${label}`} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
