import { beforeEach, expect, it, jest } from '@jest/globals';
import * as ExpoHaptics from 'expo-haptics';
import { Vibration } from 'react-native';
import { setAppState } from '../../../test/native/app-state.ts';
import { flushPromises } from '../../../test/native/flush-promises.ts';
import { haptics } from './haptics.ts';

jest.mock('expo-haptics');

beforeEach(() => setAppState('active'));

it.each([
  ['selection', ExpoHaptics.selectionAsync, []],
  ['impact', ExpoHaptics.impactAsync, ['medium']],
  ['success', ExpoHaptics.notificationAsync, ['success']],
  ['warning', ExpoHaptics.notificationAsync, ['warning']],
] as const)('triggers the %s pattern', (pattern, triggerFeedback, expectedArguments) => {
  jest.mocked(triggerFeedback).mockResolvedValue();

  haptics.triggerHaptic(pattern);

  expect(triggerFeedback).toHaveBeenLastCalledWith(...expectedArguments);
});

it('vibrates for a warning behind the lock screen', () => {
  setAppState('background');

  haptics.triggerHaptic('warning');

  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

it('logs a failure instead of rejecting', async () => {
  const logWarning = jest.spyOn(console, 'warn').mockReturnValue();
  jest.mocked(ExpoHaptics.selectionAsync).mockRejectedValue(new Error('No vibrator'));

  haptics.triggerHaptic('selection');
  await flushPromises();

  expect(logWarning).toHaveBeenCalledWith('Haptic pattern selection failed', new Error('No vibrator'));
});
