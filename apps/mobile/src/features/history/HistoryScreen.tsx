import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useLocalData } from '../../data/local-data.ts';
import { Header } from '../../ui/Header.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { PullToRefresh } from '../../ui/PullToRefresh.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';
import { EmptyHistory } from './EmptyHistory.tsx';
import { hasSavedActivities } from './history-list.ts';
import { HistoryList } from './HistoryList.tsx';
import { useHistoryDownload } from './use-history-download.ts';

export function HistoryScreen(): ReactNode {
  const download = useHistoryDownload();
  const hasActivities = useLocalData('activities', hasSavedActivities);
  const header = (
    <Header
      title="History"
      trailing={<IconButton icon={Download} label="Import activities" onPress={() => router.navigate('/import')} />}
    />
  );

  if (!hasActivities) {
    return (
      <ScrollScreen header={header} refreshControl={<PullToRefresh onRefresh={download.refreshHistory} />}>
        <EmptyHistory download={download} />
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <HistoryList download={download} />
    </Screen>
  );
}
