import { beforeEach, expect, it, jest } from '@jest/globals';
import { Pedometer } from 'expo-sensors';
import { DENIED_RESPONSE, GRANTED_RESPONSE } from '../../../test/native/expo-responses.ts';
import { createAndroidStepCounter } from './android-step-counter.ts';

const mockNativeModule = {
  startCounting: jest.fn(),
  takeSamples: async () => [{ recordedAt: 1000, counterValue: 5000 }],
  stopCounting: async () => [{ recordedAt: 9000, counterValue: 5020 }],
};

jest.mock('expo', () => ({ ...jest.requireActual<object>('expo'), requireNativeModule: () => mockNativeModule }));
jest.mock('expo-sensors', () => jest.requireActual('../../../test/native/expo-sensors-mock.ts'));

beforeEach(() => {
  jest.clearAllMocks();
});

it('registers the sensor when the motion permission is granted', async () => {
  jest.mocked(Pedometer.getPermissionsAsync).mockResolvedValue(GRANTED_RESPONSE);

  await createAndroidStepCounter().startCounting();

  expect(mockNativeModule.startCounting).toHaveBeenCalledTimes(1);
});

it('does not register the sensor without the motion permission', async () => {
  jest.mocked(Pedometer.getPermissionsAsync).mockResolvedValue(DENIED_RESPONSE);

  await createAndroidStepCounter().startCounting();

  expect(mockNativeModule.startCounting).not.toHaveBeenCalled();
});

it('returns the buffered samples', async () => {
  expect(await createAndroidStepCounter().takeSamples()).toEqual([{ recordedAt: 1000, counterValue: 5000 }]);
});

it('returns the final samples when it stops', async () => {
  const samples = await createAndroidStepCounter().stopCounting({ startedAt: 1000, endedAt: 9000 });

  expect(samples).toEqual([{ recordedAt: 9000, counterValue: 5020 }]);
});
