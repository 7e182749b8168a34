/** A reading of a counter with an arbitrary origin. A decrease between readings means that the device rebooted. */
export type StepSample = { recordedAt: number; counterValue: number };

/** Without the motion permission or a sensor, every method succeeds and yields no samples. */
export type StepCounter = {
  /** Idempotent, and called again after a relaunch during a recording. */
  startCounting(): Promise<void>;
  /** Returns and clears the samples buffered so far. iOS buffers none, because it keeps a step history. */
  takeSamples(): Promise<StepSample[]>;
  /** Stops counting and returns the samples of the period that `takeSamples` has not returned. */
  stopCounting(period: { startedAt: number; endedAt: number }): Promise<StepSample[]>;
};
