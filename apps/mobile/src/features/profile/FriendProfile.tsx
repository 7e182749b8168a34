import { LegendList } from '@legendapp/list/react-native';
import type { Profile } from '@streetglow/api/contracts/profiles';
import Route from 'lucide-react-native/icons/route';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { refreshQueries } from '../../data/query-cache.ts';
import { useUserServices } from '../../data/services.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { PullToRefresh } from '../../ui/PullToRefresh.tsx';
import { SkeletonRows } from '../../ui/SkeletonRows.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useBottomPadding } from '../../ui/use-bottom-padding.ts';
import { getFirstName } from '../friends/first-name.ts';
import { LiveShareCard } from '../friends/LiveShareCard.tsx';
import { getUserKey } from '../friends/user-query-keys.ts';
import { ConnectionBanner } from '../query-status/ConnectionBanner.tsx';
import { LoadMoreButton, loadNextPage } from '../query-status/LoadMoreButton.tsx';
import { QueryFallback } from '../query-status/QueryFallback.tsx';
import { useSharedTraces } from './profile-queries.ts';
import { ProfileActions } from './ProfileActions.tsx';
import { ProfileIdentity } from './ProfileIdentity.tsx';
import { SharedTraceRow } from './SharedTraceRow.tsx';

const ROW_HEIGHT = 92;

/** A friend's profile, which lists their shared traces. */
export function FriendProfile({ profile }: { profile: Profile }): ReactNode {
  const { queryClient } = useUserServices();
  const paddingBottom = useBottomPadding();
  const query = useSharedTraces(profile.id);
  const traces = useMemo(() => query.data?.pages.flatMap((page) => page.traces) ?? [], [query.data]);

  const header = (
    <View style={styles.header}>
      {query.data && <ConnectionBanner query={query} />}
      <ProfileIdentity user={profile} />
      <ProfileActions profile={profile} />
      <LiveShareCard userId={profile.id} />
      {traces.length > 0 && (
        <View style={styles.sectionTitle}>
          <Text role="heading" variant="label">
            Shared routes
          </Text>
          <Text variant="footnote" color="textSecondary">
            Hidden stretches aren’t shown or counted.
          </Text>
        </View>
      )}
    </View>
  );
  const emptyState = query.data ? (
    <EmptyState
      icon={Route}
      title="No shared routes yet"
      message={`Routes that ${getFirstName(profile)} shares with friends appear here.`}
    />
  ) : (
    <QueryFallback query={query} subject="shared routes" skeleton={<SkeletonRows leading="thumbnail" />} />
  );
  return (
    <LegendList
      aria-label="Shared routes"
      data={traces}
      recycleItems
      keyExtractor={(trace) => trace.activityId}
      estimatedItemSize={ROW_HEIGHT}
      renderItem={({ item }) => <SharedTraceRow userId={profile.id} trace={item} />}
      onEndReached={() => loadNextPage(query)}
      ListHeaderComponent={header}
      ListEmptyComponent={<View style={styles.placeholder}>{emptyState}</View>}
      ListFooterComponent={<LoadMoreButton query={query} label="Show more" />}
      refreshControl={<PullToRefresh onRefresh={() => refreshQueries(queryClient, getUserKey(profile.id))} />}
      style={styles.list}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { gap: spacing.lg, paddingVertical: spacing.sm, paddingHorizontal: spacing.screenMargin },
  placeholder: { paddingHorizontal: spacing.screenMargin },
  sectionTitle: { gap: 2, marginTop: spacing.sm },
});
