import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

// React Native's Jest preset replaces AppState with functions that do nothing.
AppState.currentState = 'active';
AppState.addEventListener = (_eventName, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  for (const listener of listeners) listener(state);
}
