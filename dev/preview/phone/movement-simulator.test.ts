import { DEMO_HOME } from '@streetglow/dev/demo/demo-constants.ts';
import { createFakeLocationProvider } from '@streetglow/dev/fakes/phone/fake-location-provider.ts';
import { createFakePermissions } from '@streetglow/dev/fakes/phone/fake-permissions.ts';
import { createFakeStepCounter } from '@streetglow/dev/fakes/phone/fake-step-counter.ts';
import { buildStraightRoute } from '@streetglow/dev/simulation/routes.ts';
import type { LocationFix } from '@streetglow/mobile/platform/location-provider.ts';
import { expect, it } from 'vitest';
import { createMovementSimulator, MAX_CLOCK_OFFSET_MS } from './movement-simulator.ts';
import type { PhoneState } from './phone-controls.ts';
import { createPhoneStore } from './phone-store.ts';

const ROUTE = buildStraightRoute({ start: DEMO_HOME, lengthMeters: 1000 });

async function createRecordingPhone(state: Partial<PhoneState> = {}) {
  const store = createPhoneStore({ getItem: () => null, setItem() {} }, state);
  const clock = { getTimeMs: () => store.getState().clockOffsetMs };
  const permissions = createFakePermissions();
  const location = createFakeLocationProvider(clock, permissions);
  const stepCounter = createFakeStepCounter(clock, permissions);
  const fixes: LocationFix[] = [];
  location.setRecordingHandler((batch) => void fixes.push(...batch));
  await location.startRecordingUpdates();
  const platform = { clock, location, stepCounter };
  return { ...platform, fixes, simulator: createMovementSimulator({ store, platform, fetchRoute: async () => ROUTE }) };
}

it('emits one fix for each simulated second', async () => {
  const { simulator, fixes } = await createRecordingPhone({ movement: 'run', timeScale: 5 });

  await simulator.simulateTick();

  expect(fixes.map((fix) => fix.recordedAt)).toEqual([0, 1000, 2000, 3000, 4000]);
});

it('advances the clock to the last fix of a route', async () => {
  const { simulator, fixes, clock } = await createRecordingPhone();

  await simulator.moveAlongRoute(ROUTE, 'run');

  expect(fixes.at(-1)?.recordedAt).toBe(clock.getTimeMs());
});

it('counts steps without a GPS signal', async () => {
  const { simulator, fixes, stepCounter } = await createRecordingPhone({ hasGpsSignal: false });

  await simulator.moveAlongRoute(ROUTE, 'run');

  expect(fixes).toEqual([]);
  expect(stepCounter.getCounterValue()).toBeGreaterThan(800);
});

it('counts no steps while driving', async () => {
  const { simulator, stepCounter } = await createRecordingPhone();

  await simulator.moveAlongRoute(ROUTE, 'drive');

  expect(stepCounter.getCounterValue()).toBe(0);
});

it('does not accelerate time outside a recording', async () => {
  const { simulator, location, clock } = await createRecordingPhone({ timeScale: 60 });
  await location.stopRecordingUpdates();

  await simulator.simulateTick();

  expect(clock.getTimeMs()).toBe(0);
});

it('stops accelerating time before the server would reject the activity', async () => {
  const { simulator, clock } = await createRecordingPhone({ timeScale: 60, clockOffsetMs: MAX_CLOCK_OFFSET_MS });

  await simulator.simulateTick();

  expect(clock.getTimeMs()).toBe(MAX_CLOCK_OFFSET_MS);
});
