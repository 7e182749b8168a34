import Square from 'lucide-react-native/icons/square';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { useServices } from '../../../data/services.ts';
import { durationsMs } from '../../../ui/tokens.ts';
import { RoundControl } from '../controls/RoundControl.tsx';
import { useControlDiameters } from '../controls/use-control-diameters.ts';
import { ProgressRing } from './ProgressRing.tsx';

type HoldToFinishButtonProps = {
  isPending: boolean;
  onHoldComplete: () => void;
  /** Called for a tap, which is also how screen readers and switch controls activate the button. */
  onTap: () => void;
};

const HOLD_DURATION_MS = 1200;
/** A longer press is a hold, and releasing it early does nothing. */
const MAX_TAP_DURATION_MS = 300;
/** The ring surrounds the button, so that a thumb does not cover it. */
const RING_OUTSET = 7;
// The ring shows the remaining hold time, so it also animates with Reduce Motion.
const FILL_TIMING = { duration: HOLD_DURATION_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

export function HoldToFinishButton({ isPending, onHoldComplete, onTap }: HoldToFinishButtonProps): ReactNode {
  const { haptics } = useServices().platform;
  const ringDiameter = useControlDiameters().secondary + 2 * RING_OUTSET;
  const fraction = useSharedValue(0);
  const holdTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(holdTimerRef.current), []);

  // `onLongPress` cannot time the hold, because a finger that moves by 10 points cancels it.
  function startHold(): void {
    fraction.set(withTiming(1, FILL_TIMING));
    holdTimerRef.current = setTimeout(completeHold, HOLD_DURATION_MS);
  }

  function resetHold(): void {
    clearTimeout(holdTimerRef.current);
    fraction.set(withTiming(0, { duration: durationsMs.short }));
  }

  function completeHold(): void {
    resetHold();
    onHoldComplete();
  }

  return (
    <View>
      <RoundControl
        icon={Square}
        isFilled
        label="Hold to finish"
        accessibilityHint="Asks you to confirm, without holding"
        isPending={isPending}
        disabled={isPending}
        delayLongPress={MAX_TAP_DURATION_MS}
        onPressIn={startHold}
        onLongPress={() => haptics.triggerHaptic('selection')}
        onPressOut={resetHold}
        onPress={() => onTap()}
      />
      {/* As a child of the control, the ring would inherit its pressed opacity. */}
      <View style={[styles.ring, { width: ringDiameter, height: ringDiameter }]}>
        <ProgressRing diameter={ringDiameter} strokeWidth={5} fraction={fraction} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', top: -RING_OUTSET, alignSelf: 'center', pointerEvents: 'none' },
});
