import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Numeral } from './Numeral.tsx';
import { Text } from './Text.tsx';
import { MAX_FONT_SCALE, type NumeralSize } from './tokens.ts';

type StatisticProps = { label: string; value: string; unit?: string; size?: NumeralSize | number; align?: 'center' };

export function Statistic({ label, value, unit, size, align }: StatisticProps): ReactNode {
  const valueWithUnit = unit ? `${value} ${unit}` : value;
  return (
    <View accessible role="group" aria-label={`${label}: ${valueWithUnit}`} style={align && styles.centered}>
      <Numeral value={value} unit={unit} size={size} />
      <Text variant="caption" color="textSecondary" align={align} maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center' } });
