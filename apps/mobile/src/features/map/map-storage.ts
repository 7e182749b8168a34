import { logBackgroundError } from '../../data/errors.ts';
import type { UserServices } from '../../data/services.ts';
import { writeStoredValue, type StorageKey } from '../../data/stored-values.ts';

/** Stores a value that only improves the next launch, so a full disk must not interrupt the screen. */
export function storeMapValue<Value>(services: UserServices, key: StorageKey<Value>, value: Value): void {
  try {
    writeStoredValue(services, key, value);
  } catch (error) {
    logBackgroundError(error);
  }
}
