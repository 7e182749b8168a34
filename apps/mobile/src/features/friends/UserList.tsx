import type { UserSummary } from '@streetglow/api/contracts/profiles';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { PullToRefresh } from '../../ui/PullToRefresh.tsx';
import { SkeletonRows } from '../../ui/SkeletonRows.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useBottomPadding } from '../../ui/use-bottom-padding.ts';
import type { QueryStatus } from '../query-status/query-status.ts';
import { QueryFallback } from '../query-status/QueryFallback.tsx';
import { USER_ROW_AVATAR_SIZE } from './UserRow.tsx';

type UserListProps<User> = {
  /** Undefined until `query` has data. */
  users: User[] | undefined;
  query: QueryStatus;
  subject: string;
  renderUser: (user: User) => ReactElement;
  emptyState: ReactElement;
  footer?: ReactElement;
};

/** A list of users with its loading, error and empty states. */
export function UserList<User extends UserSummary>({
  users,
  query,
  subject,
  renderUser,
  emptyState,
  footer,
}: UserListProps<User>): ReactNode {
  const paddingBottom = useBottomPadding();
  const scrollViewProps: ScrollViewProps = {
    keyboardShouldPersistTaps: 'handled',
    refreshControl: <PullToRefresh onRefresh={query.refetch} />,
    contentContainerStyle: [styles.content, { paddingBottom }],
  };

  if (!users?.length) {
    const skeleton = <SkeletonRows avatarSize={USER_ROW_AVATAR_SIZE} />;
    return (
      <ScrollView {...scrollViewProps}>
        {users ? emptyState : <QueryFallback query={query} subject={subject} skeleton={skeleton} />}
      </ScrollView>
    );
  }
  return (
    <FlatList
      {...scrollViewProps}
      data={users}
      keyExtractor={(user) => user.id}
      renderItem={({ item }) => renderUser(item)}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screenMargin },
});
