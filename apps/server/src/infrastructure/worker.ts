import { DAY_MS } from '@streetglow/core/clock';
import { parseCronItems, run, runOnce, type CronItem, type RunnerOptions, type TaskList } from 'graphile-worker';
import type { ServerContext } from './context.ts';
import type { Job } from './jobs.ts';
import { createWorkerLogger } from './logger.ts';

export type Worker = { stop(): Promise<void> };

const CONCURRENT_JOB_COUNT = 4;

/** Runs queued and scheduled jobs until stopped. */
export async function startWorker(context: ServerContext, jobs: Job[]): Promise<Worker> {
  return run({
    ...createRunnerOptions(context, jobs),
    concurrency: CONCURRENT_JOB_COUNT,
    parsedCronItems: parseCronItems(jobs.flatMap(toCronItems)),
  });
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
