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

export const appLifecycle: AppLifecycle = { isInForeground, subscribeToChanges };
