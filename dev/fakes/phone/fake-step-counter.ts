import type { Clock } from '@streetglow/core/clock';
import type { StepCounter, StepSample } from '@streetglow/mobile/platform/step-counter.ts';
import type { FakePermissions } from './fake-permissions.ts';

export type FakeStepCounter = StepCounter & {
  /** Increases the counter, and buffers a sample while counting. `recordedAt` defaults to the clock's time. */
  addSteps(stepCount: number, recordedAt?: number): void;
  /** A lower value simulates a reboot. */
  setCounterValue(counterValue: number): void;
  getCounterValue(): number;
  isCounting(): boolean;
};

/** Behaves like Android's sensor, which reports its current value when a listener registers. */
export function createFakeStepCounter(clock: Clock, permissions: FakePermissions): FakeStepCounter {
  const bufferedSamples: StepSample[] = [];
  let counterValue = 0;
  let isCounting = false;

  function addSample(recordedAt: number): void {
    if (!isCounting || permissions.getStatuses().motion !== 'granted') return;
    bufferedSamples.push({ recordedAt, counterValue: Math.floor(counterValue) });
  }

  return {
    async startCounting() {
      if (isCounting) return;
      isCounting = true;
      addSample(clock.getTimeMs());
    },
    takeSamples: async () => bufferedSamples.splice(0),
    async stopCounting() {
      isCounting = false;
      return bufferedSamples.splice(0);
    },
    addSteps(stepCount, recordedAt = clock.getTimeMs()) {
      counterValue += stepCount;
      addSample(recordedAt);
    },
    setCounterValue(nextValue) {
      counterValue = nextValue;
    },
    getCounterValue: () => counterValue,
    isCounting: () => isCounting,
  };
}
