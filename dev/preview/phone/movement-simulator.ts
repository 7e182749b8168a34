import { HOUR_MS, SECOND_MS, type Clock } from '@streetglow/core/clock';
import type { Coordinate } from '@streetglow/core/geometry';
import type { FakeLocationProvider } from '@streetglow/dev/fakes/phone/fake-location-provider.ts';
import type { FakeStepCounter } from '@streetglow/dev/fakes/phone/fake-step-counter.ts';
import { MOVEMENT_PROFILES, type Movement } from '@streetglow/dev/simulation/movement.ts';
import { simulateTrackPoints } from '@streetglow/dev/simulation/track-points.ts';
import type { LocationFix } from '@streetglow/mobile/platform/location-provider.ts';
import type { PhoneControls } from './phone-controls.ts';
import type { PhoneStore } from './phone-store.ts';

/** What the sensors measure during one second. */
type SensorSample = Omit<LocationFix, 'recordedAt'> & { stepCount: number };

export type MovementSimulator = Pick<PhoneControls, 'advanceTime' | 'moveAlongRoute' | 'setPosition' | 'standStill'> & {
  /** Simulates the selected movement for one real second, which is `timeScale` simulated seconds. */
  simulateTick(): Promise<void>;
};

type SimulatorDependencies = {
  store: Pick<PhoneStore, 'getState' | 'updateState'>;
  platform: { clock: Clock; location: FakeLocationProvider; stepCounter: FakeStepCounter };
  fetchRoute(start: Coordinate): Promise<Coordinate[]>;
};

/** The server rejects an activity that ends more than 24 hours in its future. */
export const MAX_CLOCK_OFFSET_MS = 23 * HOUR_MS;
const BATCH_SECONDS = 30;
const DEFAULT_ACCURACY_METERS = 4;

function simulateRouteSamples(route: Coordinate[], movement: Movement): SensorSample[] {
  const { points } = simulateTrackPoints({ route, movement, startedAt: 0 });
  return points.map(({ lat, lon, accuracyMeters, speedMetersPerSecond, elevationMeters }) => ({
    lat,
    lon,
    accuracyMeters: accuracyMeters ?? DEFAULT_ACCURACY_METERS,
    speedMetersPerSecond,
    elevationMeters,
    stepCount: MOVEMENT_PROFILES[movement].stepsPerSecond,
  }));
}

function createStationarySamples(position: Coordinate, sampleCount: number): SensorSample[] {
  return Array.from({ length: sampleCount }, () => ({
    lat: position.lat,
    lon: position.lon,
    accuracyMeters: DEFAULT_ACCURACY_METERS,
    speedMetersPerSecond: 0,
    elevationMeters: null,
    stepCount: 0,
  }));
}

export function createMovementSimulator({ store, platform, fetchRoute }: SimulatorDependencies): MovementSimulator {
  const { clock, location, stepCounter } = platform;
  let plannedRoute: { movement: Movement; samples: SensorSample[] } | null = null;
  let isReplaying = false;

  function advanceTime(durationMs: number): void {
    store.updateState({ clockOffsetMs: store.getState().clockOffsetMs + durationMs });
  }

  /** Emits `samples` one second apart, the last one at the clock's time. */
  async function emitSamples(samples: SensorSample[]): Promise<void> {
    const startedAt = clock.getTimeMs() - (samples.length - 1) * SECOND_MS;
    const fixes: LocationFix[] = [];
    for (const [index, { stepCount, ...fix }] of samples.entries()) {
      const recordedAt = startedAt + index * SECOND_MS;
      if (stepCount > 0) stepCounter.addSteps(stepCount, recordedAt);
      fixes.push({ ...fix, recordedAt });
    }
    const { lat, lon } = samples.at(-1) ?? store.getState().position;
    store.updateState({ position: { lat, lon }, stepCounterValue: stepCounter.getCounterValue() });
    if (store.getState().hasGpsSignal) await location.emitFixes(fixes);
  }

  async function replaySamples(samples: SensorSample[]): Promise<void> {
    plannedRoute = null;
    isReplaying = true;
    try {
      for (let startIndex = 0; startIndex < samples.length; startIndex += BATCH_SECONDS) {
        const batch = samples.slice(startIndex, startIndex + BATCH_SECONDS);
        advanceTime(batch.length * SECOND_MS);
        await emitSamples(batch);
        // A phone delivers each batch in a task of its own, so React commits between batches.
        await new Promise((resolve) => setTimeout(resolve));
      }
    } finally {
      isReplaying = false;
    }
  }

  async function takeNextSamples(sampleCount: number): Promise<SensorSample[]> {
    const { movement, position } = store.getState();
    if (movement === 'stand') return createStationarySamples(position, sampleCount);
    if (plannedRoute?.movement !== movement || plannedRoute.samples.length === 0) {
      plannedRoute = { movement, samples: simulateRouteSamples([position, ...(await fetchRoute(position))], movement) };
    }
    return plannedRoute.samples.splice(0, sampleCount);
  }

  return {
    advanceTime,
    moveAlongRoute: (route, movement) => replaySamples(simulateRouteSamples(route, movement)),
    standStill: (durationMs) =>
      replaySamples(createStationarySamples(store.getState().position, Math.ceil(durationMs / SECOND_MS))),
    setPosition(position) {
      plannedRoute = null;
      return emitSamples(createStationarySamples(position, 1));
    },
    async simulateTick() {
      if (isReplaying) return;
      const { timeScale, clockOffsetMs } = store.getState();
      // Time is accelerated only while recording, so that an idle phone's clock stays near the server's.
      const isAccelerated = location.isRecordingUpdatesActive() && clockOffsetMs < MAX_CLOCK_OFFSET_MS;
      const samples = await takeNextSamples(isAccelerated ? timeScale : 1);
      advanceTime((samples.length - 1) * SECOND_MS);
      await emitSamples(samples);
    },
  };
}
