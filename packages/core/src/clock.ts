/** The source of the current time, injected so that tests and the preview control it. */
export type Clock = { getTimeMs(): number };

export const systemClock: Clock = { getTimeMs: () => Date.now() };

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
