import { router } from 'expo-router';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserServices } from '../../data/services.ts';
import { Badge } from '../../ui/Badge.tsx';
import { CountBadge } from '../../ui/CountBadge.tsx';
import { getDateContext } from '../../ui/date-format.ts';
import { Text } from '../../ui/Text.tsx';
import { MAX_FONT_SCALE, spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useIsSmallScreen } from '../../ui/use-is-small-screen.ts';
import { usePresence } from '../friends/friend-queries.ts';
import { UserAvatar } from '../media/UserAvatar.tsx';
import { formatInboxTime, type InboxEntry } from './inbox-entries.ts';

const STATUS_LABELS = { request_sent: 'Request sent', pending: 'Waiting', failed: 'Not sent' };

export function InboxRow({ entry }: { entry: InboxEntry }): ReactNode {
  const { user, preview, lastMessageAt, unreadCount, status } = entry;
  const presence = usePresence(user.id);
  const time = formatInboxTime(lastMessageAt, getDateContext(useUserServices().platform));
  const recordingLabel = useIsSmallScreen() ? 'Live' : 'Recording now';
  const isUnread = unreadCount > 0;
  const labelParts = [
    user.displayName,
    presence?.isOnline && 'Online',
    presence?.isRecording && 'Recording now',
    isUnread && `${unreadCount} unread`,
    status && STATUS_LABELS[status],
    time,
    preview,
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/conversation/${user.id}`)}
      style={styles.row}
    >
      <UserAvatar user={user} size={52} isOnline={presence?.isOnline} />
      <View style={styles.content}>
        <View style={styles.line}>
          <View style={styles.nameAndBadge}>
            <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {user.displayName}
            </Text>
            {presence?.isRecording && <Badge label={recordingLabel} tone="success" icon={Radio} />}
          </View>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant={isUnread ? 'calloutStrong' : 'callout'}
            color={isUnread ? 'text' : 'textSecondary'}
            numberOfLines={1}
            style={styles.preview}
          >
            {preview}
          </Text>
          {status && (
            <Text
              variant="caption"
              color={status === 'failed' ? 'danger' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            >
              {STATUS_LABELS[status]}
            </Text>
          )}
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingHorizontal: spacing.screenMargin,
  },
  content: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  nameAndBadge: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { maxWidth: '100%' },
  preview: { flex: 1 },
});
