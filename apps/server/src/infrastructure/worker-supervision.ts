import { addAbortListener, EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { run, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import type { Logger } from 'pino';

export type Supervisor = {
  logger: Logger;
  stopSignal: AbortSignal;
  /** The ids under which the running worker pools lock their jobs. */
  poolIds: Set<string>;
};

const RESTART_DELAY_MS = 1000;

/** Calls `task` again `delayMs` after each call ends, also after a failure, until `stopSignal` aborts. */
export async function repeatUntilStopped(
  { logger, stopSignal }: Supervisor,
  delayMs: number,
  task: () => Promise<void>,
): Promise<void> {
  while (!stopSignal.aborted) {
    await task().catch((error: unknown) => logger.warn({ err: error }, 'the job queue is unavailable'));
    // The timer rejects when `stopSignal` aborts.
    await Promise.allSettled([setTimeout(delayMs, undefined, { signal: stopSignal })]);
  }
}

/**
 * Keeps one graphile-worker runner alive. A connection that is lost while a job is being acquired or released can
 * leave that job locked, so the runner is then replaced. Its heartbeats end, which unlocks the job.
 *
 * graphile-worker 0.18 does not await the release of a job, so a failure there is an unhandled rejection. Its batch
 * mode catches that failure, but can then hang in `stop`.
 */
export function superviseRunner(supervisor: Supervisor, options: RunnerOptions): Promise<void> {
  return repeatUntilStopped(supervisor, RESTART_DELAY_MS, () => runUntilInterrupted(supervisor, options));
}

async function runUntilInterrupted({ stopSignal, poolIds }: Supervisor, options: RunnerOptions): Promise<void> {
  const interruption = Promise.withResolvers<void>();
  let isStopping = false;

  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => poolIds.add(workerPool.id));
  events.on('pool:release', ({ workerPool }) => poolIds.delete(workerPool.id));
  events.on('worker:getJob:error', () => interruption.resolve());
  events.on('stop', () => {
    isStopping = true;
    interruption.resolve();
  });
  using _abortListener = addAbortListener(stopSignal, () => interruption.resolve());

  const runner = await run({ ...options, events });
  const handleRejection = (): void => interruption.resolve();
  process.on('unhandledRejection', handleRejection);
  try {
    await interruption.promise;
    if (!isStopping) await runner.stop();
    await runner.promise;
  } finally {
    process.off('unhandledRejection', handleRejection);
  }
}
