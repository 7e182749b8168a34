import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from './tokens.ts';
import { useBottomPadding } from './use-bottom-padding.ts';

type ScreenFooterProps = { hasDivider?: boolean; children: ReactNode };

export function ScreenFooter({ hasDivider = false, children }: ScreenFooterProps): ReactNode {
  const paddingBottom = useBottomPadding();
  return <View style={[styles.footer, hasDivider && styles.divider, { paddingBottom }]}>{children}</View>;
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
