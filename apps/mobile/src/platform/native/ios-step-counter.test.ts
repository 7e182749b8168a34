import { beforeEach, expect, it, jest } from '@jest/globals';
import { Pedometer as ExpoPedometer } from 'expo-sensors';
import { DENIED_RESPONSE, GRANTED_RESPONSE } from '../../../test/native/expo-responses.ts';
import { iosStepCounter } from './ios-step-counter.ts';

jest.mock('expo-sensors', () => jest.requireActual('../../../test/native/expo-sensors-mock.ts'));
const Pedometer = jest.mocked(ExpoPedometer);

const PERIOD = { startedAt: 0, endedAt: 150_000 };

beforeEach(() => {
  Pedometer.getPermissionsAsync.mockResolvedValue(GRANTED_RESPONSE);
  Pedometer.isAvailableAsync.mockResolvedValue(true);
  // Two steps a second.
  Pedometer.getStepCountAsync.mockImplementation(async (start, end) => ({
    steps: (end.getTime() - start.getTime()) / 500,
  }));
});

it('accumulates the history in 60 s windows from a baseline to the end of the period', async () => {
  expect(await iosStepCounter.stopCounting(PERIOD)).toEqual([
    { recordedAt: 0, counterValue: 0 },
    { recordedAt: 60_000, counterValue: 120 },
    { recordedAt: 120_000, counterValue: 240 },
    { recordedAt: 150_000, counterValue: 300 },
  ]);
});

it('reports a period without steps as zero steps', async () => {
  Pedometer.getStepCountAsync.mockResolvedValue({ steps: 0 });

  const samples = await iosStepCounter.stopCounting(PERIOD);

  expect(samples.at(-1)).toEqual({ recordedAt: 150_000, counterValue: 0 });
});

it('yields no samples without the motion permission', async () => {
  Pedometer.getPermissionsAsync.mockResolvedValue(DENIED_RESPONSE);

  expect(await iosStepCounter.stopCounting(PERIOD)).toEqual([]);
});

it('yields no samples without a sensor', async () => {
  Pedometer.isAvailableAsync.mockResolvedValue(false);

  expect(await iosStepCounter.stopCounting(PERIOD)).toEqual([]);
});

it('rejects instead of counting a failed window as zero steps', async () => {
  Pedometer.getStepCountAsync.mockRejectedValueOnce(new Error('Query failed'));

  await expect(iosStepCounter.stopCounting(PERIOD)).rejects.toThrow('Query failed');
});
