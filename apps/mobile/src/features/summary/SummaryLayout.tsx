import type { Activity } from '@streetglow/api/contracts/activities';
import { router } from 'expo-router';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { HeroScreen } from '../../ui/HeroScreen.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { mapColors, spacing } from '../../ui/tokens.ts';
import { getActivityTitle } from '../activities/activity-labels.ts';
import { hasRoute } from '../activities/activity-route.ts';
import { RouteMap } from './RouteMap.tsx';

type SummaryLayoutProps = { activity: Activity; footer: ReactNode; children: ReactNode };

const MAP_TO_WINDOW_HEIGHT_RATIO = 0.37;

/** The route's map, if there is one, above the scrolling content. */
export function SummaryLayout({ activity, footer, children }: SummaryLayoutProps): ReactNode {
  const mapHeight = Math.round(useWindowDimensions().height * MAP_TO_WINDOW_HEIGHT_RATIO);
  const hasMap = hasRoute(activity);

  function openFullScreenMap(): void {
    router.navigate(`/activity-map/${activity.id}`);
  }

  const map = (
    <Pressable accessible={false} tabIndex={-1} onPress={openFullScreenMap} style={styles.map}>
      <RouteMap activity={activity} isInteractive={false} legendBottom={spacing.md} />
    </Pressable>
  );

  return (
    <HeroScreen
      hero={hasMap && map}
      heroHeight={mapHeight}
      title={getActivityTitle(activity)}
      trailing={hasMap && <IconButton icon={Maximize2} label="Open full-screen map" onPress={openFullScreenMap} />}
      footer={footer}
    >
      {children}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, backgroundColor: mapColors.land, pointerEvents: 'box-only' } });
