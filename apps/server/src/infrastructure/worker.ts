import { setTimeout } from 'node:timers/promises';
import { DAY_MS } from '@streetglow/core/clock';
import { parseCronItems, runOnce, type CronItem, type RunnerOptions, type TaskList } from 'graphile-worker';
import type { ServerContext } from './context.ts';
import { createDatabase, createPool } from './database.ts';
import type { Job } from './jobs.ts';
import { createWorkerLogger } from './logger.ts';
import { HEARTBEAT_INTERVAL_MS, recordHeartbeats, unlockOrphanedJobs } from './worker-heartbeats.ts';
import { repeatUntilStopped, superviseRunner, type Supervisor } from './worker-supervision.ts';

export type Worker = { stop(): Promise<void> };

const SHORT_JOB_CONCURRENCY = 4;
/** Two, so that imports and retrims continue during the nightly recompute. */
const LONG_JOB_CONCURRENCY = 2;
/** Each of the two runners holds one connection for LISTEN. */
const QUEUE_CONNECTION_COUNT = 4;
const POOL_POLL_INTERVAL_MS = 10;

/** Runs queued and scheduled jobs until stopped. `stop` waits for the running jobs. */
export async function startWorker(context: ServerContext, jobs: Job[]): Promise<Worker> {
  const { databaseUrl, logger } = context;
  // With a pool of its own, the queue keeps its heartbeats while requests and jobs occupy the main pool.
  const queuePool = createPool(databaseUrl, logger, QUEUE_CONNECTION_COUNT);
  const queueDatabase = createDatabase(queuePool);
  const stopController = new AbortController();
  const supervisor: Supervisor = { logger, stopSignal: stopController.signal, poolIds: new Set() };

  async function startRunner(runnerJobs: Job[], concurrency: number): Promise<void> {
    if (runnerJobs.length === 0) return;
    await superviseRunner(supervisor, {
      ...createRunnerOptions(context, runnerJobs),
      pgPool: queuePool,
      concurrency,
      parsedCronItems: parseCronItems(runnerJobs.flatMap(toCronItems)),
    });
  }

  // A failed job release must not end the process: see `superviseRunner`.
  const logRejection = (error: unknown): void => logger.error({ err: error }, 'unhandled rejection');
  process.on('unhandledRejection', logRejection);

  const shortJobs = jobs.filter((job) => !job.isLongRunning);
  const longJobs = jobs.filter((job) => job.isLongRunning);
  const loops = [
    startRunner(shortJobs, SHORT_JOB_CONCURRENCY),
    startRunner(longJobs, LONG_JOB_CONCURRENCY),
    repeatUntilStopped(supervisor, HEARTBEAT_INTERVAL_MS, async () => {
      await recordHeartbeats(queueDatabase, [...supervisor.poolIds]);
      await unlockOrphanedJobs(queueDatabase);
    }),
  ];
  return {
    async stop() {
      stopController.abort();
      await Promise.all(loops);
      // The release of the last job can still be waiting for a connection, and `end` would drop it.
      while (queuePool.waitingCount > 0) await setTimeout(POOL_POLL_INTERVAL_MS);
      await queuePool.end();
      process.off('unhandledRejection', logRejection);
    },
  };
}

/** Runs jobs until none is due. */
export async function runDueJobs(context: ServerContext, jobs: Job[]): Promise<void> {
  await runOnce(createRunnerOptions(context, jobs));
}

function createRunnerOptions(context: ServerContext, jobs: Job[]): RunnerOptions {
  const taskList: TaskList = {};
  for (const job of jobs) taskList[job.name] = (payload) => job.run(context, payload as object);
  return { pgPool: context.pool, taskList, logger: createWorkerLogger(context.logger), noHandleSignals: true };
}

function toCronItems({ name, cronSchedule, priority }: Job): CronItem[] {
  if (!cronSchedule) return [];
  // Runs missed while every worker was down are backfilled, and `jobKey` collapses them into one.
  return [{ task: name, match: cronSchedule, options: { backfillPeriod: DAY_MS, jobKey: name, priority } }];
}
