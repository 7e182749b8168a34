import type { HapticPattern, Haptics, Speech } from '@streetglow/mobile/platform/feedback.ts';

export type FakeHaptics = Haptics & { triggeredPatterns: HapticPattern[] };
export type FakeSpeech = Speech & { spokenTexts: string[] };

export function createFakeHaptics(): FakeHaptics {
  const triggeredPatterns: HapticPattern[] = [];
  return {
    triggeredPatterns,
    triggerHaptic(pattern) {
      triggeredPatterns.push(pattern);
    },
  };
}

export function createFakeSpeech(): FakeSpeech {
  const spokenTexts: string[] = [];
  return {
    spokenTexts,
    speakText(text) {
      spokenTexts.push(text);
    },
  };
}
