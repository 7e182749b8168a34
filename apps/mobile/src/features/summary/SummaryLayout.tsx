import type { Activity } from '@streetglow/api/contracts/activities';
import { router } from 'expo-router';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '../../ui/Header.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { ScreenFooter } from '../../ui/ScreenFooter.tsx';
import { colors, durationsMs, mapColors, sizes, spacing } from '../../ui/tokens.ts';
import { useBottomPadding } from '../../ui/use-bottom-padding.ts';
import { getActivityTitle } from '../activities/activity-labels.ts';
import { hasRoute } from '../activities/activity-route.ts';
import { RouteMap } from './RouteMap.tsx';

type SummaryLayoutProps = { activity: Activity; footer: ReactNode; children: ReactNode };

const MAP_TO_WINDOW_HEIGHT_RATIO = 0.37;
const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

/** A full-bleed map above scrolling content. The header turns opaque before the content reaches it. */
export function SummaryLayout({ activity, footer, children }: SummaryLayoutProps): ReactNode {
  const headerBottom = useSafeAreaInsets().top + HEADER_HEIGHT;
  const bottomPadding = useBottomPadding();
  const mapHeight = Math.round(useWindowDimensions().height * MAP_TO_WINDOW_HEIGHT_RATIO);
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isHeaderOpaque ? 1 : 0, { duration: durationsMs.short }),
  }));
  const hasMap = hasRoute(activity);
  const contentTop = hasMap ? mapHeight : headerBottom;

  function openFullScreenMap(): void {
    router.navigate(`/activity-map/${activity.id}`);
  }

  return (
    <View style={styles.screen}>
      <Animated.View style={[styles.headerBackdrop, { height: headerBottom }, backdropStyle]} />
      <Header
        isFloating
        title={isHeaderOpaque ? getActivityTitle(activity) : undefined}
        trailing={hasMap && <IconButton icon={Maximize2} label="Open full-screen map" onPress={openFullScreenMap} />}
      />
      <ScrollView
        indicatorStyle="white"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsHeaderOpaque(nativeEvent.contentOffset.y > contentTop - headerBottom)}
      >
        <View style={{ height: contentTop }}>
          {hasMap && (
            <Pressable accessible={false} tabIndex={-1} onPress={openFullScreenMap} style={styles.map}>
              <RouteMap activity={activity} isInteractive={false} legendBottom={spacing.md} />
            </Pressable>
          )}
        </View>
        <View style={[styles.content, { paddingBottom: footer ? spacing.lg : bottomPadding }]}>{children}</View>
      </ScrollView>
      {footer ? <ScreenFooter hasDivider>{footer}</ScreenFooter> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  headerBackdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  map: { flex: 1, backgroundColor: mapColors.land, pointerEvents: 'box-only' },
  content: { gap: spacing.md, paddingTop: spacing.lg, paddingHorizontal: spacing.screenMargin },
});
