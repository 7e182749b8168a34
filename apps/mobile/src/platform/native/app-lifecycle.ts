import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import type { AppLifecycle, Unsubscribe } from '../device-state.ts';

function isInForeground(): boolean {
  // iOS reports `inactive` while a system dialog or Control Center covers the app.
  return AppState.currentState === 'active' || AppState.currentState === 'inactive';
}

function subscribeToChanges(listener: () => void): Unsubscribe {
  let wasInForeground = isInForeground();
  const subscription = AppState.addEventListener('change', () => {
    if (isInForeground() === wasInForeground) return;
    wasInForeground = isInForeground();
    listener();
  });
  return () => subscription.remove();
}

let keepAwakeCount = 0;

/** Android rejects both calls while it has no activity. */
function logKeepAwakeError(error: unknown): void {
  console.warn('changing the keep-awake state failed', error);
}

function preventAutoLock(): () => void {
  keepAwakeCount += 1;
  const tag = `streetglow-${keepAwakeCount}`;
  activateKeepAwakeAsync(tag).catch(logKeepAwakeError);
  return () => void deactivateKeepAwake(tag).catch(logKeepAwakeError);
}

export const appLifecycle: AppLifecycle = { isInForeground, subscribeToChanges, preventAutoLock };
