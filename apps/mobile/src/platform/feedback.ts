export type HapticPattern = 'selection' | 'impact' | 'success' | 'warning';

export type Haptics = { triggerHaptic(pattern: HapticPattern): void };

export type Speech = {
  /** Queues `text` and returns at once. Works with the screen locked. iOS lowers other audio while speaking. */
  speakText(text: string): void;
};
