import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from './tokens.ts';

type CardProps = ViewProps & { hasPadding?: boolean };

export function Card({ hasPadding = true, style, ...viewProps }: CardProps): ReactNode {
  return <View style={[styles.card, hasPadding && styles.padded, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderCurve: 'continuous', backgroundColor: colors.surface, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
});
