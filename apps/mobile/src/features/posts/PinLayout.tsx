import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '../../ui/Header.tsx';
import { colors, sizes, spacing } from '../../ui/tokens.ts';
import { useBottomPadding } from '../../ui/use-bottom-padding.ts';
import { StatusBarScrim } from '../map/StatusBarScrim.tsx';
import { PinHero, useHeroHeight } from './PinHero.tsx';
import type { Pin } from './pins.ts';

const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

/** The header floats over the hero, and turns opaque before the text reaches it. */
export function PinLayout({ pin, menu, children }: { pin: Pin; menu: ReactNode; children: ReactNode }): ReactNode {
  const headerBottom = useSafeAreaInsets().top + HEADER_HEIGHT;
  const opaqueOffset = useHeroHeight() - headerBottom;
  const paddingBottom = useBottomPadding();
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  return (
    <View style={styles.screen}>
      <Header isFloating trailing={menu} />
      <ScrollView
        indicatorStyle="white"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsHeaderOpaque(nativeEvent.contentOffset.y > opaqueOffset)}
        contentContainerStyle={[styles.scrollContent, { paddingBottom }]}
      >
        <PinHero pin={pin} />
        <View style={styles.content}>{children}</View>
      </ScrollView>
      {isHeaderOpaque ? <View style={[styles.headerBackdrop, { height: headerBottom }]} /> : <StatusBarScrim />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.xl, paddingHorizontal: spacing.screenMargin },
  headerBackdrop: { position: 'absolute', top: 0, width: '100%', backgroundColor: colors.background },
});
