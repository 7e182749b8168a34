import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from './tokens.ts';

type LoadingStateProps = { label?: string; style?: StyleProp<ViewStyle>; children: ReactNode };

/** Groups skeletons into one element for screen readers. */
export function LoadingState({ label = 'Loading', style, children }: LoadingStateProps): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={[styles.container, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexShrink: 1, gap: spacing.lg, overflow: 'hidden' } });
