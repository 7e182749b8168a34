import type { ActivityType } from '@streetglow/core/activity';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Numeral } from '../../../ui/Numeral.tsx';
import { colors, radii } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { useControlDiameters } from '../controls/use-control-diameters.ts';
import { useStartRecording } from '../use-recording-mutations.ts';

const FONT_SIZE_TO_DIAMETER_RATIO = 0.3;

export function StartButton({ type }: { type: ActivityType }): ReactNode {
  const diameter = useControlDiameters().primary;
  const startMutation = useStartRecording();
  return (
    <Touchable
      aria-label="Start"
      disabled={startMutation.isPending}
      onPress={() => startMutation.mutate(type)}
      style={[styles.button, { width: diameter, height: diameter }]}
    >
      <Numeral value="START" size={Math.round(diameter * FONT_SIZE_TO_DIAMETER_RATIO)} color="textOnAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full, backgroundColor: colors.accent },
});
