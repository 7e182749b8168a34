import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Header } from '../../ui/Header.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { StatusBarScrim } from '../../ui/StatusBarScrim.tsx';
import { useBottomPadding } from '../../ui/use-bottom-padding.ts';
import { useActivity } from '../activities/use-activity.ts';
import { MissingActivityScreen } from './MissingActivityScreen.tsx';
import { RouteMap } from './RouteMap.tsx';

export function RouteMapScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const activity = useActivity(id)?.activity;
  const bottomPadding = useBottomPadding();
  if (!activity) return <MissingActivityScreen />;
  return (
    <Screen isFullBleed header={<Header isFloating leading="close" />}>
      <RouteMap activity={activity} isInteractive legendBottom={bottomPadding} />
      <StatusBarScrim />
    </Screen>
  );
}
