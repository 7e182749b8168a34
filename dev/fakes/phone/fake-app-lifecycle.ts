import type { AppLifecycle } from '@streetglow/mobile/platform/device-state.ts';
import { createListenerSet } from './listener-set.ts';

export type FakeAppLifecycle = AppLifecycle & { setInForeground(isInForeground: boolean): void };

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const listeners = createListenerSet();
  let isInForeground = true;
  return {
    isInForeground: () => isInForeground,
    subscribeToChanges: listeners.addListener,
    setInForeground(nextValue) {
      if (nextValue === isInForeground) return;
      isInForeground = nextValue;
      listeners.notifyListeners();
    },
  };
}
