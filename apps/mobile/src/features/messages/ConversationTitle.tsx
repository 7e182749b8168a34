import type { UserSummary } from '@streetglow/api/contracts/profiles';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserServices } from '../../data/services.ts';
import { getDateContext } from '../../ui/date-format.ts';
import { Text } from '../../ui/Text.tsx';
import { MAX_FONT_SCALE, sizes, spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { usePresence } from '../friends/friend-queries.ts';
import { formatPresence } from '../friends/presence-label.ts';
import { UserAvatar } from '../media/UserAvatar.tsx';

export function ConversationTitle({ user }: { user: UserSummary }): ReactNode {
  const presence = usePresence(user.id);
  const presenceLabel = formatPresence(presence, getDateContext(useUserServices().platform));
  return (
    <Touchable
      accessibilityHint="Opens their profile"
      onPress={() => router.navigate(`/user/${user.id}`)}
      style={styles.title}
    >
      <UserAvatar user={user} size={40} isOnline={presence?.isOnline} />
      <View style={styles.names}>
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
          {user.displayName}
        </Text>
        <Text
          variant="caption"
          color={presence?.isRecording ? 'success' : 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        >
          {presenceLabel ?? `@${user.handle}`}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
  names: { flex: 1 },
});
