import type { Profile } from '@streetglow/api/contracts/profiles';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActionSheet } from '../../ui/ActionSheet.tsx';
import { Header } from '../../ui/Header.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { FriendTabs } from './FriendTabs.tsx';
import { HandleSearchField } from './HandleSearchField.tsx';
import { HandleSearchResults } from './HandleSearchResults.tsx';
import { ProfileRow } from './ProfileRow.tsx';
import { useShareInvitation } from './use-share-invitation.ts';
import { UserMenu, type UserMenuState } from './UserMenu.tsx';

export function FriendsScreen(): ReactNode {
  const shareInvitation = useShareInvitation();
  const [searchText, setSearchText] = useState('');
  const [isScreenMenuVisible, setIsScreenMenuVisible] = useState(false);
  const [userMenu, setUserMenu] = useState<UserMenuState | null>(null);

  function renderUser(profile: Profile): ReactElement {
    return <ProfileRow profile={profile} onOpenMenu={(user) => setUserMenu({ user, isVisible: true })} />;
  }

  const menuButton = <IconButton icon={Ellipsis} label="More options" onPress={() => setIsScreenMenuVisible(true)} />;
  return (
    <Screen header={<Header title="Friends" trailing={menuButton} />}>
      <HandleSearchField value={searchText} onChangeText={setSearchText} />
      {searchText === '' ? (
        <FriendTabs renderUser={renderUser} />
      ) : (
        <HandleSearchResults text={searchText} renderUser={renderUser} />
      )}
      <ActionSheet
        isVisible={isScreenMenuVisible}
        title="Friends"
        actions={[
          { label: 'Invite a friend', icon: Share, onPress: shareInvitation },
          { label: 'Blocked people', icon: Ban, onPress: () => router.navigate('/blocked') },
        ]}
        onClose={() => setIsScreenMenuVisible(false)}
      />
      {userMenu && <UserMenu {...userMenu} onClose={() => setUserMenu({ ...userMenu, isVisible: false })} />}
    </Screen>
  );
}
