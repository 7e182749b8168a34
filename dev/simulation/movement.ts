import { createCorrelatedNoise, type RandomGenerator } from './random.ts';

export type Movement = 'run' | 'walk' | 'ride' | 'drive';

export const MOVEMENT_PROFILES: Record<Movement, { speedMetersPerSecond: number; stepsPerSecond: number }> = {
  run: { speedMetersPerSecond: 3.1, stepsPerSecond: 2.8 },
  walk: { speedMetersPerSecond: 1.4, stepsPerSecond: 1.9 },
  ride: { speedMetersPerSecond: 6.5, stepsPerSecond: 0 },
  drive: { speedMetersPerSecond: 13, stepsPerSecond: 0 },
};

const SPEED_VARIATION_RATIO = 0.04;
const SPEED_CORRELATION_SECONDS = 120;
/** A simulated car stops at a junction once per cycle, and takes the ramp time to brake or to reach its speed. */
const DRIVE_CYCLE_SECONDS = 70;
const DRIVE_RAMP_SECONDS = 8;

function computeDriveSpeedRatio(elapsedSeconds: number): number {
  const cycleSeconds = elapsedSeconds % DRIVE_CYCLE_SECONDS;
  return Math.min(DRIVE_RAMP_SECONDS, cycleSeconds, DRIVE_CYCLE_SECONDS - cycleSeconds) / DRIVE_RAMP_SECONDS;
}

/** Returns a function that yields the speed of each successive second, in metres per second. */
export function createSpeedGenerator(
  movement: Movement,
  random: RandomGenerator,
  cruisingMetersPerSecond = MOVEMENT_PROFILES[movement].speedMetersPerSecond,
): () => number {
  const sampleVariation = createCorrelatedNoise(random, SPEED_VARIATION_RATIO, SPEED_CORRELATION_SECONDS);
  let elapsedSeconds = 0;
  return () => {
    elapsedSeconds += 1;
    const speed = cruisingMetersPerSecond * (1 + sampleVariation());
    return movement === 'drive' ? speed * computeDriveSpeedRatio(elapsedSeconds) : speed;
  };
}
