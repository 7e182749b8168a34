import type { Unsubscribe } from '@streetglow/mobile/platform/device-state.ts';

export type ListenerSet<Event> = {
  addListener(listener: (event: Event) => void): Unsubscribe;
  notifyListeners(event: Event): void;
  getListenerCount(): number;
};

export function createListenerSet<Event = void>(): ListenerSet<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    notifyListeners(event) {
      // The copy excludes listeners that are added during this notification.
      for (const listener of Array.from(listeners)) listener(event);
    },
    getListenerCount: () => listeners.size,
  };
}
