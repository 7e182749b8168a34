import { beforeEach, expect, it, jest } from '@jest/globals';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { setAppState } from '../../../test/native/app-state.ts';
import { appLifecycle } from './app-lifecycle.ts';

jest.mock('expo-keep-awake');

beforeEach(() => setAppState('active'));

it('releases only its own keep-awake tag', () => {
  const activeTags = new Set<string | undefined>();
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => void activeTags.add(tag));
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => void activeTags.delete(tag));
  const allowAutoLock = appLifecycle.preventAutoLock();
  appLifecycle.preventAutoLock();

  allowAutoLock();

  expect(activeTags.size).toBe(1);
});

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
  ['unknown', false],
] as const)('maps the app state %s to isInForeground %p', (state, expected) => {
  setAppState(state);

  expect(appLifecycle.isInForeground()).toBe(expected);
});

it('notifies once when the app moves through inactive to the background', () => {
  const listener = jest.fn();
  appLifecycle.subscribeToChanges(listener);

  setAppState('inactive');
  setAppState('background');

  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not notify an unsubscribed listener', () => {
  const listener = jest.fn();
  const unsubscribe = appLifecycle.subscribeToChanges(listener);
  unsubscribe();

  setAppState('background');

  expect(listener).not.toHaveBeenCalled();
});
