import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Header } from '../../ui/Header.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useBlockedUsers } from './friend-queries.ts';
import { RelationshipButton } from './RelationshipButton.tsx';
import { UserList } from './UserList.tsx';
import { UserRow } from './UserRow.tsx';

export function BlockedUsersScreen(): ReactNode {
  const blockedUsers = useBlockedUsers();
  return (
    <Screen header={<Header title="Blocked people" />}>
      <UserList
        users={blockedUsers.data}
        query={blockedUsers}
        subject="blocked people"
        renderUser={(user) => <UserRow user={user} actions={<RelationshipButton action="unblockUser" user={user} />} />}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title="Nobody is blocked"
            message="People you block can’t find you, message you or see anything you share."
          />
        }
        footer={
          <Text variant="footnote" color="textSecondary" style={styles.footnote}>
            They can’t find you, message you or see anything you share. Unblocking doesn’t make you friends again.
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ footnote: { marginTop: spacing.md } });
