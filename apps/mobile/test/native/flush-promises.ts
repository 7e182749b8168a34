import { setImmediate } from 'node:timers/promises';

/** Resolves after every promise callback that is already queued, and those that they queue. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}
