import { LegendList } from '@legendapp/list/react-native';
import type { Activity } from '@streetglow/api/contracts/activities';
import type { ActivityType } from '@streetglow/core/activity';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalData } from '../../data/local-data.ts';
import type { UserServices } from '../../data/services.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { PullToRefresh } from '../../ui/PullToRefresh.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useBottomPadding } from '../../ui/use-bottom-padding.ts';
import { ACTIVITY_TYPE_ICONS } from '../activities/activity-icons.ts';
import { ACTIVITY_FILTER_OPTIONS } from '../activities/activity-labels.ts';
import { ActivityMenu } from './ActivityMenu.tsx';
import { ActivityRow } from './ActivityRow.tsx';
import { DownloadBanner } from './DownloadBanner.tsx';
import { listHistoryItems, type HistoryItem } from './history-list.ts';
import { MonthHeading } from './MonthHeading.tsx';
import { PersonalBestsCard } from './PersonalBestsCard.tsx';
import type { HistoryDownload } from './use-history-download.ts';
import { WeeklyCard } from './WeeklyCard.tsx';

const PAGE_SIZE = 100;
const ESTIMATED_ROW_HEIGHT = 92;

export function HistoryList({ download }: { download: HistoryDownload }): ReactNode {
  const paddingBottom = useBottomPadding();
  const [type, setType] = useState<ActivityType | null>(null);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [menu, setMenu] = useState<{ activity: Activity; isVisible: boolean } | null>(null);
  const readItems = useCallback((services: UserServices) => listHistoryItems(services, type, limit), [type, limit]);
  const { items, hasMore } = useLocalData('activities', readItems);

  function changeFilter(filter: ActivityType | 'all'): void {
    setType(filter === 'all' ? null : filter);
    setLimit(PAGE_SIZE);
  }

  function loadNextPage(): void {
    if (hasMore) setLimit(limit + PAGE_SIZE);
  }

  function renderItem({ item }: { item: HistoryItem }): ReactNode {
    if (item.kind === 'month') return <MonthHeading monthStart={item.monthStart} type={type} />;
    return (
      <ActivityRow
        activityId={item.id}
        localStartTime={item.localStartTime}
        onOpenMenu={(activity) => setMenu({ activity, isVisible: true })}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <DownloadBanner download={download} />
      <SegmentedControl
        label="Activity type"
        options={ACTIVITY_FILTER_OPTIONS}
        value={type ?? 'all'}
        onChange={changeFilter}
      />
      {items.length > 0 && <WeeklyCard type={type} />}
      {(type === null || type === 'run') && <PersonalBestsCard />}
    </View>
  );
  const emptyFilterResult = type && (
    <View style={styles.emptyFilterResult}>
      <EmptyState
        icon={ACTIVITY_TYPE_ICONS[type]}
        title={`No ${type}s yet`}
        message={`Record or import a ${type}, and it will appear here.`}
        secondaryAction={{ label: 'Show all activities', onPress: () => changeFilter('all') }}
      />
    </View>
  );
  return (
    <>
      <LegendList
        aria-label="Activities"
        data={items}
        extraData={type}
        recycleItems
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.kind}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        renderItem={renderItem}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyFilterResult}
        refreshControl={<PullToRefresh onRefresh={download.refreshHistory} />}
        style={styles.list}
        contentContainerStyle={{ paddingBottom }}
      />
      {menu && <ActivityMenu {...menu} onClose={() => setMenu({ ...menu, isVisible: false })} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  emptyFilterResult: { paddingTop: 2 * spacing.xxxl },
  header: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.screenMargin },
});
