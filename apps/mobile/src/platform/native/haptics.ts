import * as ExpoHaptics from 'expo-haptics';
import { Vibration } from 'react-native';
import type { HapticPattern, Haptics } from '../feedback.ts';
import { appLifecycle } from './app-lifecycle.ts';

const TRIGGERS_BY_PATTERN: Record<HapticPattern, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  warning: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
};

export const haptics: Haptics = {
  triggerHaptic(pattern) {
    // iOS ignores feedback generators in the background, where an off-route warning must still be felt.
    if (pattern === 'warning' && !appLifecycle.isInForeground()) {
      Vibration.vibrate();
      return;
    }
    TRIGGERS_BY_PATTERN[pattern]().catch((error: unknown) => console.warn(`Haptic pattern ${pattern} failed`, error));
  },
};
