import { MIN_HANDLE_SEARCH_CHARACTERS, normalizeHandleSearch, type Profile } from '@streetglow/api/contracts/profiles';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import { ConnectionBanner } from '../query-status/ConnectionBanner.tsx';
import { useFriendLists, useHandleSearch } from './friend-queries.ts';
import { mergeSearchResults } from './search-results.ts';
import { useShareInvitation } from './use-share-invitation.ts';
import { UserList } from './UserList.tsx';

type HandleSearchResultsProps = { text: string; renderUser: (profile: Profile) => ReactElement };

const DEBOUNCE_DELAY_MS = 300;

/** Lists the friends whose name matches `text`, then the users whose handle starts with it. */
export function HandleSearchResults({ text, renderUser }: HandleSearchResultsProps): ReactNode {
  const shareInvitation = useShareInvitation();
  const prefix = normalizeHandleSearch(text);
  const debouncedPrefix = useDebouncedValue(prefix, DEBOUNCE_DELAY_MS);
  const search = useHandleSearch(debouncedPrefix);
  const profiles = mergeSearchResults(prefix, useFriendLists().data?.friends ?? [], search.data ?? []);
  const isComplete = prefix === debouncedPrefix && search.isSuccess && !search.isPlaceholderData;

  if (profiles.length === 0 && prefix.length < MIN_HANDLE_SEARCH_CHARACTERS) {
    return (
      <Text variant="callout" color="textSecondary" align="center" style={styles.hint}>
        Type at least {MIN_HANDLE_SEARCH_CHARACTERS} characters of a handle.
      </Text>
    );
  }
  return (
    <UserList
      users={profiles.length > 0 || isComplete ? profiles : undefined}
      query={search}
      subject="results"
      renderUser={renderUser}
      footer={<ConnectionBanner query={search} offlineConsequence="Showing friends only." />}
      emptyState={
        <EmptyState
          icon={SearchX}
          title="Nobody found"
          message="Check the spelling of the handle, or invite them to Streetglow."
          secondaryAction={{ label: 'Invite a friend', onPress: shareInvitation }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ hint: { padding: spacing.screenMargin } });
