import { set } from 'idb-keyval';

export type PersistedValue = {
  /** Saves the value soon, once for a burst of changes. */
  scheduleSave(): void;
  saveValue(): Promise<void>;
};

const SAVE_DELAY_MS = 100;

/** Mirrors an in-memory value into IndexedDB, whose asynchronous interface the app's storage cannot use directly. */
export function createPersistedValue(key: string, getValue: () => unknown): PersistedValue {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function saveValue(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    return set(key, getValue());
  }

  return {
    saveValue,
    scheduleSave() {
      timer ??= setTimeout(() => saveValue().catch(reportError), SAVE_DELAY_MS);
    },
  };
}
