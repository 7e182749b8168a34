import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createOfflinePhone } from '../../../test/test-phone.ts';
import { locateDevice } from './locate-device.ts';

const POSITION = { lat: 51.34, lon: 12.37 };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function locateDeviceWithFix({ accuracyMeters, ageMs }: { accuracyMeters: number; ageMs: number }) {
  const phone = await createOfflinePhone();
  const recordedAt = phone.platform.clock.getTimeMs() - ageMs;
  const resultPromise = locateDevice(phone);
  await vi.advanceTimersByTimeAsync(0);
  await phone.platform.location.emitFixes([
    { ...POSITION, recordedAt, accuracyMeters, speedMetersPerSecond: null, elevationMeters: null },
  ]);
  await vi.advanceTimersByTimeAsync(15_000);
  return { result: await resultPromise, location: phone.platform.location };
}

it('returns a recent, accurate fix', async () => {
  const { result } = await locateDeviceWithFix({ accuracyMeters: 100, ageMs: 60_000 });

  expect(result).toEqual({ status: 'located', position: POSITION });
});

it.each([
  { accuracyMeters: 101, ageMs: 0 },
  { accuracyMeters: 5, ageMs: 60_001 },
])('times out on a fix with %j', async (fixQuality) => {
  const { result } = await locateDeviceWithFix(fixQuality);

  expect(result).toEqual({ status: 'unavailable' });
});

it('stops watching the position afterwards', async () => {
  const { location } = await locateDeviceWithFix({ accuracyMeters: 5, ageMs: 0 });

  expect(location.getWatcherCount()).toBe(0);
});

it('refuses an approximate permission', async () => {
  const phone = await createOfflinePhone();
  phone.platform.permissions.setStatus('location', 'approximate');

  expect(await locateDevice(phone)).toEqual({ status: 'notPermitted' });
});
