import type { Profile } from '@streetglow/api/contracts/profiles';
import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import { useState, type ReactElement, type ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Header } from '../../ui/Header.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { useFriendLists } from '../friends/friend-queries.ts';
import { HandleSearchField } from '../friends/HandleSearchField.tsx';
import { HandleSearchResults } from '../friends/HandleSearchResults.tsx';
import { useShareInvitation } from '../friends/use-share-invitation.ts';
import { UserList } from '../friends/UserList.tsx';
import { UserRow } from '../friends/UserRow.tsx';

function renderRecipient(profile: Profile): ReactElement {
  return <UserRow user={profile} onPress={() => router.replace(`/conversation/${profile.id}`)} />;
}

export function NewMessageScreen(): ReactNode {
  const friendLists = useFriendLists();
  const shareInvitation = useShareInvitation();
  const [searchText, setSearchText] = useState('');
  return (
    <Screen header={<Header title="New message" leading="close" />}>
      <HandleSearchField value={searchText} onChangeText={setSearchText} />
      {searchText === '' ? (
        <UserList
          users={friendLists.data?.friends}
          query={friendLists}
          subject="your friends"
          renderUser={renderRecipient}
          emptyState={
            <EmptyState
              icon={AtSign}
              title="Who’s it for?"
              message="Search for a handle. Unless you’re friends, they’ll get it as a request."
              secondaryAction={{ label: 'Invite a friend', onPress: shareInvitation }}
            />
          }
        />
      ) : (
        <HandleSearchResults text={searchText} renderUser={renderRecipient} />
      )}
    </Screen>
  );
}
