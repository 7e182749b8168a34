import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from './Header.tsx';
import { ScreenFooter } from './ScreenFooter.tsx';
import { StatusBarScrim } from './StatusBarScrim.tsx';
import { colors, durationsMs, sizes, spacing } from './tokens.ts';
import { useBottomPadding } from './use-bottom-padding.ts';

type HeroScreenProps = {
  /** A full-bleed map or photo. Without one, the content starts below the header. */
  hero: ReactNode;
  heroHeight: number;
  /** Shown once the hero has scrolled away. */
  title: string;
  trailing?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
};

/** The scaffold of a detail screen. The header floats over the hero, and turns opaque before the content reaches it. */
export function HeroScreen({ hero, heroHeight, title, trailing, footer, children }: HeroScreenProps): ReactNode {
  const headerBottom = useSafeAreaInsets().top + sizes.header;
  const bottomPadding = useBottomPadding();
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isHeaderOpaque ? 1 : 0, { duration: durationsMs.short }),
  }));
  const contentTop = hero ? heroHeight : headerBottom;

  return (
    <View style={styles.screen}>
      <Animated.View style={[styles.headerBackdrop, { height: headerBottom }, backdropStyle]} />
      <Header isFloating title={isHeaderOpaque ? title : undefined} trailing={trailing} />
      <ScrollView
        indicatorStyle="white"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsHeaderOpaque(nativeEvent.contentOffset.y > contentTop - headerBottom)}
        contentContainerStyle={styles.scrollContent}
      >
        <View style={{ height: contentTop }}>{hero}</View>
        <View style={[styles.content, { paddingBottom: footer ? spacing.lg : bottomPadding }]}>{children}</View>
      </ScrollView>
      <StatusBarScrim />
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
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.lg, paddingHorizontal: spacing.screenMargin },
});
