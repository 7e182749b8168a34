import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Card } from './Card.tsx';
import { colors, spacing } from './tokens.ts';

type RowGroupProps = ViewProps & {
  /** Removes the padding and the corners, for a group inside a sheet. */
  isFlush?: boolean;
};

/** A card that separates its child rows with dividers. */
export function RowGroup({ isFlush = false, children, style, ...viewProps }: RowGroupProps): ReactNode {
  // `toArray` removes null and boolean children, so that a conditional row leaves no divider.
  const rows = Children.toArray(children);
  return (
    <Card hasPadding={false} style={[isFlush ? styles.flush : styles.inset, style]} {...viewProps}>
      {Children.map(rows, (row, index) => (
        <View style={index > 0 && styles.divider}>{row}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  flush: { borderRadius: 0 },
  inset: { paddingHorizontal: spacing.lg },
  divider: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
});
