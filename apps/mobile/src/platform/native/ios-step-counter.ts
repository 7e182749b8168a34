import { MINUTE_MS } from '@streetglow/core/clock';
import { Pedometer } from 'expo-sensors';
import type { StepCounter, StepSample } from '../step-counter.ts';

// Verification judges 200 m windows, which take a runner about a minute.
const QUERY_WINDOW_MS = MINUTE_MS;

async function readStepHistory({ startedAt, endedAt }: { startedAt: number; endedAt: number }): Promise<StepSample[]> {
  const permission = await Pedometer.getPermissionsAsync();
  if (!permission.granted || !(await Pedometer.isAvailableAsync())) return [];

  let counterValue = 0;
  const samples: StepSample[] = [{ recordedAt: startedAt, counterValue }];
  for (let windowStartMs = startedAt; windowStartMs < endedAt; windowStartMs += QUERY_WINDOW_MS) {
    const windowEndMs = Math.min(windowStartMs + QUERY_WINDOW_MS, endedAt);
    const { steps } = await Pedometer.getStepCountAsync(new Date(windowStartMs), new Date(windowEndMs));
    counterValue += steps;
    samples.push({ recordedAt: windowEndMs, counterValue });
  }
  return samples;
}

/** Core Motion keeps seven days of step history whether or not the app runs, so nothing is started or buffered. */
export const iosStepCounter: StepCounter = {
  startCounting: () => Promise.resolve(),
  takeSamples: () => Promise.resolve([]),
  stopCounting: readStepHistory,
};
