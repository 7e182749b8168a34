import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { SliderRow } from '../../ui/SliderRow.tsx';
import { spacing } from '../../ui/tokens.ts';
import type { DistanceChoices } from './loop-distances.ts';

type DistanceSliderProps = {
  choices: DistanceChoices;
  unit: string;
  distance: number;
  onChange: (distance: number) => void;
};

/** A step of the slider is narrower than a finger, so two buttons make the fine adjustment. */
export function DistanceSlider({
  choices: { min, max, step },
  unit,
  distance,
  onChange,
}: DistanceSliderProps): ReactNode {
  const buttonProps = { label: `${step} ${unit}`, variant: 'secondary', size: 'medium', style: styles.button } as const;
  return (
    <View>
      <SliderRow label="Distance" value={distance} min={min} max={max} step={step} unit={unit} onChange={onChange} />
      <View style={styles.buttons}>
        <Button
          {...buttonProps}
          icon={Minus}
          accessibilityLabel={`${step} ${unit} shorter`}
          isDisabled={distance <= min}
          onPress={() => onChange(distance - step)}
        />
        <Button
          {...buttonProps}
          icon={Plus}
          accessibilityLabel={`${step} ${unit} longer`}
          isDisabled={distance >= max}
          onPress={() => onChange(distance + step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.xs },
  button: { flex: 1 },
});
