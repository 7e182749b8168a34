import type { Activity } from '@streetglow/api/contracts/activities';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserServices } from '../../data/services.ts';
import { formatDate, formatLongDay, getDateContext } from '../../ui/date-format.ts';
import { Icon } from '../../ui/Icon.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { ACTIVITY_TYPE_ICONS } from '../activities/activity-icons.ts';
import { getActivityTitle } from '../activities/activity-labels.ts';
import { TitleSheet } from '../activities/TitleSheet.tsx';

export function SummaryHeading({ activity }: { activity: Activity }): ReactNode {
  const dateContext = getDateContext(useUserServices().platform, activity.timeZone);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <View>
      <View style={styles.titleRow}>
        <Text role="heading" variant="heading" onPress={() => setIsEditing(true)} style={styles.text}>
          {getActivityTitle(activity)}
        </Text>
        <IconButton
          icon={Pencil}
          label="Edit title"
          variant="plain"
          color="textSecondary"
          onPress={() => setIsEditing(true)}
          style={styles.editButton}
        />
      </View>
      <View style={styles.dateRow}>
        <Icon icon={ACTIVITY_TYPE_ICONS[activity.type]} color="textSecondary" size={15} />
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {formatLongDay(activity.startedAt, dateContext)} · {formatDate(activity.startedAt, 'time', dateContext)}
          {activity.source === 'imported' && ' · Imported'}
        </Text>
      </View>
      <TitleSheet activity={activity} isVisible={isEditing} onClose={() => setIsEditing(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flexShrink: 1 },
  editButton: { marginVertical: -spacing.sm, marginRight: -spacing.md },
  dateRow: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingTop: 2, pointerEvents: 'none' },
});
