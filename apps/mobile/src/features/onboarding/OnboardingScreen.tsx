import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusBarScrim } from '../../ui/StatusBarScrim.tsx';
import { sizes } from '../../ui/tokens.ts';
import { useAndroidBack } from '../../ui/use-android-back.ts';
import { useUpdateSetting } from '../account/use-update-setting.ts';
import { LocationStep } from './LocationStep.tsx';
import { MotionStep } from './MotionStep.tsx';
import { NotificationsStep } from './NotificationsStep.tsx';
import { OnboardingHeader } from './OnboardingHeader.tsx';
import { ZonesStep } from './ZonesStep.tsx';

const STEPS = [LocationStep, MotionStep, NotificationsStep, ZonesStep];

export function OnboardingScreen(): ReactNode {
  const updateSetting = useUpdateSetting();
  const [stepIndex, setStepIndex] = useState(0);
  const CurrentStep = STEPS[stepIndex]!;
  const showPreviousStep = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : null;
  useAndroidBack(showPreviousStep);

  function completeStep(): void {
    if (stepIndex < STEPS.length - 1) {
      setStepIndex(stepIndex + 1);
    } else {
      updateSetting('hasCompletedOnboarding', true);
    }
  }

  return (
    <View style={styles.screen}>
      <CurrentStep onComplete={completeStep} />
      <StatusBarScrim extraHeight={2 * sizes.header} />
      <OnboardingHeader
        stepIndex={stepIndex}
        stepCount={STEPS.length}
        onBack={showPreviousStep}
        onSkip={completeStep}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
