import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton.tsx';
import { navigateBack } from './navigate-back.ts';
import { Text } from './Text.tsx';
import { MAX_FONT_SCALE, sizes, spacing } from './tokens.ts';

const LEADING_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

type HeaderProps = {
  title?: string;
  leading?: keyof typeof LEADING_BUTTONS;
  onLeadingPress?: () => void;
  trailing?: ReactNode;
  /** Positions the header over full-bleed content, below the status bar. */
  isFloating?: boolean;
  /** Left-aligned content that replaces the centred title. */
  children?: ReactNode;
};

export function Header({
  title,
  leading = 'back',
  onLeadingPress = navigateBack,
  trailing,
  isFloating = false,
  children,
}: HeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [trailingWidth, setTrailingWidth] = useState<number>(sizes.touchTarget);
  // Offsets a trailing control that is wider than the leading button, so that the title stays centred.
  const titleStyle = { paddingLeft: Math.max(0, trailingWidth - sizes.touchTarget) };
  return (
    <View style={[styles.header, isFloating && [styles.floating, { top: insets.top }]]}>
      <IconButton {...LEADING_BUTTONS[leading]} onPress={onLeadingPress} />
      <View style={styles.center}>
        {title && !children ? (
          <Text
            role="heading"
            variant="label"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            style={titleStyle}
          >
            {title}
          </Text>
        ) : (
          children
        )}
      </View>
      <View style={styles.trailing} onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.screenMargin,
    pointerEvents: 'box-none',
  },
  floating: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
  center: { flex: 1, pointerEvents: 'box-none' },
  trailing: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm, minWidth: sizes.touchTarget },
});
