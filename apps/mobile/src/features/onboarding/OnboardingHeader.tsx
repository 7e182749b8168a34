import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/Button.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { colors, radii, spacing } from '../../ui/tokens.ts';

type OnboardingHeaderProps = {
  stepIndex: number;
  stepCount: number;
  /** Null on the first step. */
  onBack: (() => void) | null;
  onSkip: () => void;
};

export function OnboardingHeader({ stepIndex, stepCount, onBack, onSkip }: OnboardingHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { top: insets.top + spacing.sm }]}>
      {onBack && <IconButton icon={ChevronLeft} label="Previous step" onPress={onBack} />}
      <View accessible role="progressbar" aria-label={`Step ${stepIndex + 1} of ${stepCount}`} style={styles.progress}>
        {Array.from({ length: stepCount }, (_value, index) => (
          <View key={index} style={[styles.step, index <= stepIndex && styles.reachedStep]} />
        ))}
      </View>
      <Button label="Skip" variant="secondary" size="small" onPress={onSkip} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: spacing.screenMargin,
    right: spacing.screenMargin,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  progress: { flex: 1, flexDirection: 'row', gap: 6 },
  step: { flex: 1, height: 4, borderRadius: radii.full, backgroundColor: colors.track },
  reachedStep: { backgroundColor: colors.accent },
});
