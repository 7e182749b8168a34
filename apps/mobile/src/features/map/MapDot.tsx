import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, type ColorName } from '../../ui/tokens.ts';

const HALO_DIAMETER = 40;
const DOT_DIAMETER = 19;

export function MapDot({ color }: { color: ColorName }): ReactNode {
  const colorStyle = { backgroundColor: colors[color] };
  return (
    <View style={styles.container}>
      <View style={[StyleSheet.absoluteFill, styles.halo, colorStyle]} />
      <View style={[styles.dot, colorStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: HALO_DIAMETER, height: HALO_DIAMETER, alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: radii.full, opacity: 0.22 },
  dot: {
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.text,
  },
});
