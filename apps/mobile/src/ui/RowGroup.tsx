import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Card } from './Card.tsx';
import { colors, spacing } from './tokens.ts';

/** A card that separates its child rows with dividers. */
export function RowGroup({ children, style, ...viewProps }: ViewProps): ReactNode {
  // `toArray` removes null and boolean children, so that a conditional row leaves no divider.
  const rows = Children.toArray(children);
  return (
    <Card hasPadding={false} style={[styles.group, style]} {...viewProps}>
      {Children.map(rows, (row, index) => (
        <View style={index > 0 && styles.divider}>{row}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: spacing.lg },
  divider: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
});
