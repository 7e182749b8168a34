import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../../ui/tokens.ts';

type MapOverlayProps = {
  leading?: ReactNode;
  trailing?: ReactNode;
  badges: ReactNode;
  /** Shown at the bottom edge. */
  children: ReactNode;
};

export function MapOverlay({ leading, trailing, badges, children }: MapOverlayProps): ReactNode {
  const paddingTop = useSafeAreaInsets().top + spacing.xs;
  return (
    <View style={[styles.overlay, { paddingTop }]}>
      <View style={styles.topRow}>
        <View style={styles.corner}>{leading}</View>
        <View style={styles.badges}>{badges}</View>
        <View style={styles.corner}>{trailing}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: 'box-none' },
  topRow: { flexDirection: 'row', marginBottom: 'auto', paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  corner: { width: sizes.touchTarget, pointerEvents: 'box-none' },
  badges: {
    flex: 1,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    pointerEvents: 'box-none',
  },
});
