import type { UserSummary } from '@streetglow/api/contracts/profiles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserServices } from '../../data/services.ts';
import { getDateContext } from '../../ui/date-format.ts';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useIsSmallScreen } from '../../ui/use-is-small-screen.ts';
import { usePresence } from '../friends/friend-queries.ts';
import { formatPresence } from '../friends/presence-label.ts';
import { UserAvatar } from '../media/UserAvatar.tsx';

/** A large avatar above the name and the handle. */
export function ProfileIdentity({ user }: { user: UserSummary }): ReactNode {
  const presence = usePresence(user.id);
  const presenceLabel = formatPresence(presence, getDateContext(useUserServices().platform));
  return (
    <View style={styles.identity}>
      <UserAvatar user={user} size={useProfileAvatarSize()} isOnline={presence?.isOnline} />
      <Text role="heading" variant="heading" align="center" style={styles.name}>
        {user.displayName}
      </Text>
      <Text variant="callout" color="textSecondary" align="center">
        {presenceLabel ? `@${user.handle} · ${presenceLabel}` : `@${user.handle}`}
      </Text>
    </View>
  );
}

export function useProfileAvatarSize(): number {
  return useIsSmallScreen() ? 64 : 84;
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs },
  name: { maxWidth: '100%', marginTop: spacing.sm },
});
