import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Numeral } from './Numeral.tsx';
import { Text } from './Text.tsx';
import { colors, opacities, sizes, spacing } from './tokens.ts';

type SliderRowProps = {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  unit: string;
  formatValue?: (value: number) => string;
  /** Called for every step of a drag. */
  onChange: (value: number) => void;
  /** Called when a drag ends, and after each screen-reader adjustment. */
  onChangeEnd?: (value: number) => void;
  isDisabled?: boolean;
};

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function SliderRow({
  label,
  value,
  min,
  max,
  step,
  unit,
  formatValue = String,
  onChange,
  onChangeEnd,
  isDisabled = false,
}: SliderRowProps): ReactNode {
  function adjustValue(delta: number): void {
    const adjustedValue = Math.min(max, Math.max(min, value + delta));
    onChange(adjustedValue);
    onChangeEnd?.(adjustedValue);
  }

  // The row is the accessible element, because the native sliders announce a percentage instead of the value.
  return (
    <View
      accessible
      // role="slider" sets no trait on iOS, so VoiceOver would not offer its adjustment gesture.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={`${formatValue(value)} ${unit}`}
      aria-disabled={isDisabled}
      accessibilityActions={isDisabled ? [] : ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={(event) => adjustValue(event.nativeEvent.actionName === 'increment' ? step : -step)}
      style={[styles.container, isDisabled && styles.disabled]}
    >
      <View style={styles.row}>
        <Text variant="bodyMedium" style={styles.label}>
          {label}
        </Text>
        <Numeral value={formatValue(value)} unit={unit} size="sm" />
      </View>
      <View aria-hidden>
        <Slider
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          disabled={isDisabled}
          tapToSeek
          thumbSize={26}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.text}
          onValueChange={onChange}
          onSlidingComplete={onChangeEnd}
          style={styles.slider}
        />
      </View>
      <View style={styles.row}>
        <Text variant="caption" color="textSecondary">{`${formatValue(min)} ${unit}`}</Text>
        <Text variant="caption" color="textSecondary">{`${formatValue(max)} ${unit}`}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.md },
  disabled: { opacity: opacities.disabled },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  label: { flex: 1 },
  slider: { height: sizes.touchTarget, marginVertical: -spacing.xs },
});
