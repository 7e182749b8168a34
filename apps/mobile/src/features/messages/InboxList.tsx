import { LegendList } from '@legendapp/list/react-native';
import type { ThreadCategory } from '@streetglow/api/contracts/messages';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useUserServices } from '../../data/services.ts';
import { useUploads } from '../../data/uploads.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { PullToRefresh } from '../../ui/PullToRefresh.tsx';
import { spacing } from '../../ui/tokens.ts';
import { ConnectionBanner } from '../query-status/ConnectionBanner.tsx';
import { LoadMoreButton, loadNextPage } from '../query-status/LoadMoreButton.tsx';
import { QueryFallback } from '../query-status/QueryFallback.tsx';
import { buildInboxEntries } from './inbox-entries.ts';
import { refreshInbox, useStoredThreads, useThreads } from './inbox-queries.ts';
import { InboxRow } from './InboxRow.tsx';
import { messageUploadHandler } from './message-outbox.ts';

const ROW_HEIGHT = 72;

const EMPTY_STATES = {
  accepted: {
    icon: MessageCircle,
    title: 'No messages',
    message: 'Plan a run with a friend, or ask somebody about their pin.',
    action: { label: 'Start a conversation', onPress: () => router.navigate('/new-message') },
    secondaryAction: { label: 'Find friends', onPress: () => router.navigate('/friends') },
  },
  requests: {
    icon: ShieldCheck,
    title: 'No requests',
    message: 'A first message from somebody who isn’t your friend waits here.',
  },
};

export function InboxList({ category }: { category: ThreadCategory }): ReactNode {
  const services = useUserServices();
  const query = useThreads(category);
  const storedThreads = useStoredThreads();
  const pendingMessages = useUploads(messageUploadHandler);
  const entries = useMemo(() => {
    const fallbackThreads = category === 'accepted' ? storedThreads : null;
    const threads = query.data?.pages.flatMap((page) => page.threads) ?? fallbackThreads ?? [];
    return buildInboxEntries(category, threads, pendingMessages);
  }, [category, query.data, storedThreads, pendingMessages]);

  const scrollProps = {
    refreshControl: <PullToRefresh onRefresh={() => refreshInbox(services)} />,
    style: styles.list,
  };
  return (
    <>
      <View style={styles.banner}>{(query.data || entries.length > 0) && <ConnectionBanner query={query} />}</View>
      {entries.length > 0 ? (
        <LegendList
          aria-label="Conversations"
          data={entries}
          recycleItems
          keyExtractor={(entry) => entry.user.id}
          estimatedItemSize={ROW_HEIGHT}
          renderItem={({ item }) => <InboxRow entry={item} />}
          onEndReached={() => loadNextPage(query)}
          ListFooterComponent={<LoadMoreButton query={query} label="Show more" />}
          {...scrollProps}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.placeholder} {...scrollProps}>
          {query.data ? (
            <EmptyState {...EMPTY_STATES[category]} />
          ) : (
            <QueryFallback query={query} subject="your messages" />
          )}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: spacing.xs, paddingHorizontal: spacing.screenMargin },
  list: { flex: 1 },
  placeholder: { flexGrow: 1, paddingHorizontal: spacing.screenMargin },
});
