import type { AppLifecycle } from '@streetglow/mobile/platform/device-state.ts';
import { createListenerSet } from './listener-set.ts';

export type FakeAppLifecycle = AppLifecycle & {
  setInForeground(isInForeground: boolean): void;
  isAutoLockPrevented(): boolean;
};

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const listeners = createListenerSet();
  let isInForeground = true;
  let keepAwakeCount = 0;
  return {
    isInForeground: () => isInForeground,
    subscribeToChanges: listeners.addListener,
    isAutoLockPrevented: () => keepAwakeCount > 0,
    preventAutoLock() {
      keepAwakeCount += 1;
      return () => {
        keepAwakeCount -= 1;
      };
    },
    setInForeground(nextValue) {
      if (nextValue === isInForeground) return;
      isInForeground = nextValue;
      listeners.notifyListeners();
    },
  };
}
