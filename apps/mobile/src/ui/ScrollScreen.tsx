import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from './Screen.tsx';
import { ScreenFooter } from './ScreenFooter.tsx';
import { colors, spacing } from './tokens.ts';
import { useBottomPadding } from './use-bottom-padding.ts';
import { useOverflow } from './use-overflow.ts';

type ScrollScreenProps = ScreenProps & {
  refreshControl?: ScrollViewProps['refreshControl'];
  /** The height below the caret that stays clear of the keyboard and the footer. */
  caretClearance?: number;
  contentStyle?: StyleProp<ViewStyle>;
};

/** Covers the lower half of a text field and its error message. */
const DEFAULT_CARET_CLEARANCE = 56;

/** The scaffold of a form or a detail screen. `isFullBleed` also removes the side margins and the gap between children. */
export function ScrollScreen({
  header,
  footer,
  isFullBleed = false,
  refreshControl,
  caretClearance = DEFAULT_CARET_CLEARANCE,
  contentStyle,
  children,
}: ScrollScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  const { isOverflowing, onViewportLayout, onContentSizeChange } = useOverflow();

  return (
    <View style={[styles.screen, !isFullBleed && { paddingTop: insets.top }]}>
      {header}
      <View style={styles.viewport} onLayout={onViewportLayout}>
        <KeyboardAwareScrollView
          bottomOffset={caretClearance + (footer ? footerHeight - insets.bottom : 0)}
          keyboardShouldPersistTaps="handled"
          indicatorStyle="white"
          refreshControl={refreshControl}
          onContentSizeChange={onContentSizeChange}
          contentContainerStyle={[
            styles.content,
            !isFullBleed && styles.contentWithMargins,
            { paddingBottom: footer ? spacing.md : bottomPadding },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      </View>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ScreenFooter hasDivider={isOverflowing}>{footer}</ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  viewport: { flex: 1 },
  content: { flexGrow: 1 },
  contentWithMargins: { gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.screenMargin },
});
