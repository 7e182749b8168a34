import { LegendList } from '@legendapp/list/react-native';
import type { ImportSummary } from '@streetglow/api/contracts/imports';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../data/errors.ts';
import { Button } from '../../ui/Button.tsx';
import { LoadingState } from '../../ui/LoadingState.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenTitle } from '../../ui/ScreenTitle.tsx';
import { SkeletonRows } from '../../ui/SkeletonRows.tsx';
import { colors, spacing } from '../../ui/tokens.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import { formatActivityCount } from '../activities/activity-labels.ts';
import { LoadMoreButton, loadNextPage } from '../query-status/LoadMoreButton.tsx';
import { FailedUploadNotice } from './FailedUploadNotice.tsx';
import { useImportResults } from './import-queries.ts';
import { ImportHeader } from './ImportHeader.tsx';
import { ImportVisibilityRow } from './ImportVisibilityRow.tsx';
import { ResultCounts } from './ResultCounts.tsx';
import { ResultRow } from './ResultRow.tsx';

type ResultsViewProps = { summary: ImportSummary; onImportMore: () => void };

const ESTIMATED_ROW_HEIGHT = 64;

export function ResultsView({ summary, onImportMore }: ResultsViewProps): ReactNode {
  const results = useImportResults(summary);
  const hasNewActivities = summary.resultCounts.imported > 0;
  const title = hasNewActivities ? `${formatActivityCount(summary.resultCounts.imported)} added` : 'Nothing was added';
  useAnnouncement(title);

  const listHeader = (
    <View style={styles.listHeader}>
      <ScreenTitle>{title}</ScreenTitle>
      <FailedUploadNotice />
      <ResultCounts summary={summary} />
      {hasNewActivities && <ImportVisibilityRow summary={summary} />}
    </View>
  );

  const footer = hasNewActivities ? (
    <View>
      <Button label="Open History" onPress={() => router.dismissTo('/history')} />
      <Button label="Import more" variant="link" size="medium" onPress={onImportMore} style={styles.link} />
    </View>
  ) : (
    <Button label="Import other files" onPress={onImportMore} />
  );

  return (
    <Screen header={<ImportHeader />} footer={footer}>
      <View style={styles.viewport}>
        <LegendList
          aria-label="Import results"
          data={results.data ?? []}
          recycleItems
          keyExtractor={(result) => result.id}
          estimatedItemSize={ESTIMATED_ROW_HEIGHT}
          renderItem={({ item }) => (
            <View style={styles.row}>
              <ResultRow result={item} />
            </View>
          )}
          onEndReached={() => loadNextPage(results)}
          ListHeaderComponent={listHeader}
          ListEmptyComponent={<ResultsFallback query={results} />}
          ListFooterComponent={<LoadMoreButton query={results} label="Show more" />}
          style={styles.list}
        />
      </View>
    </Screen>
  );
}

function ResultsFallback({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  if (query.isSuccess) return null;
  if (query.isPending) {
    return (
      <LoadingState style={styles.fallback}>
        <SkeletonRows />
      </LoadingState>
    );
  }
  return (
    <Notice
      icon={CloudAlert}
      tone="warning"
      title="Couldn’t load the results"
      message={getErrorMessage(query.error)}
      action={{ label: 'Retry', onPress: () => void query.refetch() }}
      style={styles.fallback}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  viewport: { flex: 1, borderBottomWidth: 1, borderBottomColor: colors.border },
  row: { paddingHorizontal: spacing.screenMargin },
  listHeader: { gap: spacing.md, paddingVertical: spacing.sm, paddingHorizontal: spacing.screenMargin },
  fallback: { marginTop: spacing.xs, marginHorizontal: spacing.screenMargin },
  link: { marginTop: spacing.xs, marginBottom: -spacing.sm },
});
