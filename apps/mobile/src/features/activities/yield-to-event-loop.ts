/** Lets pending touches and renders run between the steps of a long computation. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** The number of track points to process between two yields. A 48-hour activity has 172,800. */
export const CHUNK_POINT_COUNT = 2000;
