import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MaxFontScaleContext } from './Text.tsx';
import { colors, MAX_FONT_SCALE, spacing } from './tokens.ts';
import { useBottomPadding } from './use-bottom-padding.ts';

type ScreenFooterProps = { hasDivider?: boolean; children: ReactNode };

/** It cannot scroll, so large text must not let it cover the screen. */
export function ScreenFooter({ hasDivider = false, children }: ScreenFooterProps): ReactNode {
  const paddingBottom = useBottomPadding();
  return (
    <View style={[styles.footer, hasDivider && styles.divider, { paddingBottom }]}>
      <MaxFontScaleContext value={MAX_FONT_SCALE.compact}>{children}</MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screenMargin,
    borderTopWidth: 1,
    borderTopColor: colors.background,
    backgroundColor: colors.background,
  },
  divider: { borderTopColor: colors.border },
});
