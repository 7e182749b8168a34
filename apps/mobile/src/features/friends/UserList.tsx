import { LegendList } from '@legendapp/list/react-native';
import type { UserSummary } from '@streetglow/api/contracts/profiles';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PullToRefresh } from '../../ui/PullToRefresh.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useBottomPadding } from '../../ui/use-bottom-padding.ts';
import { ListFallback, type QueryStatus } from './ListFallback.tsx';

type UserListProps<User> = {
  /** Undefined until `query` has data. */
  users: User[] | undefined;
  query: QueryStatus;
  subject: string;
  renderUser: (user: User) => ReactNode;
  emptyState: ReactNode;
  footer?: ReactElement;
};

const ROW_HEIGHT = 64;

/** A list of users with its loading, error and empty states. */
export function UserList<User extends UserSummary>({
  users,
  query,
  subject,
  renderUser,
  emptyState,
  footer,
}: UserListProps<User>): ReactNode {
  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    refreshControl: <PullToRefresh onRefresh={query.refetch} />,
    style: styles.list,
    contentContainerStyle: { ...styles.content, paddingBottom: useBottomPadding() },
  } as const;

  if (!users?.length) {
    return (
      <ScrollView {...scrollProps}>{users ? emptyState : <ListFallback query={query} subject={subject} />}</ScrollView>
    );
  }
  return (
    <LegendList
      aria-label="People"
      data={users}
      recycleItems={false}
      keyExtractor={(user) => user.id}
      estimatedItemSize={ROW_HEIGHT}
      renderItem={({ item }) => renderUser(item)}
      ListFooterComponent={footer}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.screenMargin },
});
