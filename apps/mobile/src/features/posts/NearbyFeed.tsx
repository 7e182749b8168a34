import { LegendList } from '@legendapp/list/react-native';
import { NEARBY_RADIUS_METERS } from '@streetglow/api/contracts/posts';
import type { Coordinate } from '@streetglow/core/geometry';
import { formatDistance, joinMeasurement } from '@streetglow/core/units';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useUnitSystem } from '../../data/account.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { PullToRefresh } from '../../ui/PullToRefresh.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useBottomPadding } from '../../ui/use-bottom-padding.ts';
import { LiveFriendList } from '../live/LiveFriendList.tsx';
import { ConnectionBanner } from '../query-status/ConnectionBanner.tsx';
import { LoadMoreButton, loadNextPage } from '../query-status/LoadMoreButton.tsx';
import { QueryErrorState } from '../query-status/QueryErrorState.tsx';
import { NearbySkeleton } from './NearbySkeleton.tsx';
import { PinCard } from './PinCard.tsx';
import { useNearbyPins, type NearbyQuery } from './use-nearby-pins.ts';

type NearbyFeedProps = {
  center: Coordinate;
  position: Coordinate | null;
  /** Shown above the first pin. */
  children: ReactNode;
};

const ESTIMATED_CARD_HEIGHT = 320;

export function NearbyFeed({ center, position, children }: NearbyFeedProps): ReactNode {
  const paddingBottom = useBottomPadding();
  const radiusText = joinMeasurement(formatDistance(NEARBY_RADIUS_METERS, useUnitSystem(), 0));
  const { pins, query } = useNearbyPins(center);
  const { fetchNextPage } = query;
  const canLoadNextPage = query.hasNextPage && !query.isFetching && !query.isError;
  const isEmpty = pins.length === 0;

  // The request's radius is wider than the feed's, so a whole page can lie outside the feed.
  useEffect(() => {
    if (isEmpty && canLoadNextPage) void fetchNextPage();
  }, [isEmpty, canLoadNextPage, fetchNextPage]);

  const refreshControl = <PullToRefresh onRefresh={query.refetch} />;
  const header = (
    <View style={styles.header}>
      {children}
      {!isEmpty && <ConnectionBanner query={query} />}
      <LiveFriendList />
      {(!isEmpty || isLoadingPins(query)) && (
        <Text variant="caption" color="textSecondary">{`Within ${radiusText} · newest first`}</Text>
      )}
    </View>
  );
  if (isEmpty) {
    return (
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.emptyContent}>
        {header}
        <EmptyFeed query={query} />
      </ScrollView>
    );
  }
  return (
    <LegendList
      aria-label="Nearby pins"
      data={pins}
      extraData={position}
      recycleItems={false}
      keyExtractor={({ id }) => id}
      estimatedItemSize={ESTIMATED_CARD_HEIGHT}
      renderItem={({ item }) => <PinCard pin={item} position={position} />}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={2}
      ListHeaderComponent={header}
      ListFooterComponent={<LoadMoreButton query={query} label="Show older pins" />}
      refreshControl={refreshControl}
      style={styles.list}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

function isLoadingPins(query: NearbyQuery): boolean {
  return !query.isError && (query.isPending || query.isPlaceholderData || query.hasNextPage);
}

function EmptyFeed({ query }: { query: NearbyQuery }): ReactNode {
  if (query.isError) return <QueryErrorState query={query} subject="pins" />;
  if (isLoadingPins(query)) return <NearbySkeleton />;
  return (
    <EmptyState
      icon={MapPin}
      title="No pins nearby yet"
      message="Be the first. Tap Post Here while you record to leave a photo or a note."
      action={{ label: 'Record', onPress: () => router.dismissTo('/record') }}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  emptyContent: { flexGrow: 1 },
  header: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.screenMargin,
  },
});
