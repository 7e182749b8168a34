import { useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Header } from '../../ui/Header.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { LoadingState } from '../../ui/LoadingState.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { Screen } from '../../ui/Screen.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { SkeletonRows } from '../../ui/SkeletonRows.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useBottomPadding } from '../../ui/use-bottom-padding.ts';
import { UserMenu, type UserMenuState } from '../friends/UserMenu.tsx';
import { isUserUnavailableError, UserUnavailable } from '../friends/UserUnavailable.tsx';
import { QueryErrorState } from '../query-status/QueryErrorState.tsx';
import { FriendProfile } from './FriendProfile.tsx';
import { useProfile } from './profile-queries.ts';
import { ProfileActions } from './ProfileActions.tsx';
import { ProfileIdentity, useProfileAvatarSize } from './ProfileIdentity.tsx';

export function ProfileScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const paddingBottom = useBottomPadding();
  const query = useProfile(id);
  const [menu, setMenu] = useState<UserMenuState | null>(null);
  const isUnavailable = isUserUnavailableError(query.error);
  const profile = isUnavailable ? undefined : query.data;

  function renderContent(): ReactNode {
    if (isUnavailable) return <UserUnavailable />;
    if (!profile) return query.error ? <QueryErrorState query={query} subject="this profile" /> : <ProfileSkeleton />;
    return (
      <>
        <ProfileIdentity user={profile} />
        <ProfileActions profile={profile} />
        <EmptyState
          icon={Lock}
          iconColor="textSecondary"
          title="For friends only"
          message={`Only friends see ${profile.relationship === 'self' ? 'your' : 'each other’s'} routes, online status and live location.`}
        />
      </>
    );
  }

  const menuButton = profile && profile.relationship !== 'self' && (
    <IconButton icon={Ellipsis} label="More options" onPress={() => setMenu({ user: profile, isVisible: true })} />
  );
  return (
    <Screen header={<Header trailing={menuButton} />}>
      {profile?.relationship === 'friend' ? (
        <FriendProfile profile={profile} />
      ) : (
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>{renderContent()}</ScrollView>
      )}
      {menu && (
        <UserMenu
          {...menu}
          hasProfileLink={false}
          onClose={() => setMenu({ ...menu, isVisible: false })}
          onBlocked={navigateBack}
        />
      )}
    </Screen>
  );
}

function ProfileSkeleton(): ReactNode {
  const avatarSize = useProfileAvatarSize();
  return (
    <LoadingState label="Loading this profile">
      <View style={styles.identitySkeleton}>
        <Skeleton width={avatarSize} height={avatarSize} />
        <Skeleton width={140} height={22} />
        <Skeleton width={90} />
      </View>
      <Skeleton height={48} />
      <Skeleton width={120} height={22} />
      <SkeletonRows leading="thumbnail" rowCount={3} />
    </LoadingState>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.screenMargin },
  identitySkeleton: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.xs },
});
