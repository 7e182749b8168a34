import { createRandomGenerator } from '@streetglow/dev/simulation/random.ts';
import { sql } from 'kysely';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import {
  countJobs,
  expireHeartbeats,
  POLL_OPTIONS,
  setConnectionsAllowed,
  terminateConnections,
} from '../../test/database-faults.ts';
import { startTestServer } from '../../test/test-server.ts';
import { enqueueJob, type Job } from './jobs.ts';
import { createLogger } from './logger.ts';
import { recordHeartbeats, unlockOrphanedJobs } from './worker-heartbeats.ts';
import { startWorker } from './worker.ts';

const logLines: string[] = [];
const server = await startTestServer({ logger: createLogger('warn', { write: (line) => logLines.push(line) }) });
const { context, database } = server;

beforeEach(async () => {
  await sql`delete from graphile_worker._private_jobs`.execute(database);
});

async function startTestWorker(jobs: Job[]) {
  const worker = await startWorker(context, jobs);
  onTestFinished(() => worker.stop());
}

async function enqueueRuns(job: Job, runCount: number) {
  for (let index = 0; index < runCount; index++) await enqueueJob(database, job, { index });
}

async function listLockOwners() {
  const query = sql<{ lockedBy: string }>`select locked_by from graphile_worker.jobs where locked_by is not null`;
  return (await query.execute(database)).rows.map(({ lockedBy }) => lockedBy);
}

/** Returns once the worker is running one of `runCount` long jobs, each of which lasts until the test ends. */
async function startBusyWorker(runCount: number, otherJobs: Job[] = []) {
  const testEnd = Promise.withResolvers<void>();
  const longJob = { name: 'long', isLongRunning: true, run: vi.fn(() => testEnd.promise) };
  await enqueueRuns(longJob, runCount);
  await startTestWorker([longJob, ...otherJobs]);
  onTestFinished(() => testEnd.resolve());
  await expect.poll(() => longJob.run, POLL_OPTIONS).toHaveBeenCalled();
}

it('runs a short job during a backlog of long jobs', async () => {
  const shortJob = { name: 'short', run: vi.fn(async () => {}) };
  await startBusyWorker(20, [shortJob]);

  await enqueueRuns(shortJob, 1);

  await expect.poll(() => shortJob.run, POLL_OPTIONS).toHaveBeenCalledOnce();
});

it('runs each job once with two workers', async () => {
  const job = { name: 'shared', run: vi.fn(async () => {}) };
  await startTestWorker([job]);
  await startTestWorker([job]);

  await enqueueRuns(job, 100);
  await expect.poll(() => countJobs(server, job.name), POLL_OPTIONS).toBe(0);

  expect(job.run).toHaveBeenCalledTimes(100);
});

it('sends heartbeats under the id that locks its jobs', async () => {
  await startBusyWorker(1);

  const [poolId] = await listLockOwners();

  const heartbeats = database.selectFrom('workerHeartbeats').select('poolId');
  await expect.poll(() => heartbeats.execute(), POLL_OPTIONS).toContainEqual({ poolId });
});

it('keeps the old lock of a worker with a recent heartbeat', async () => {
  await startBusyWorker(1);
  await expireHeartbeats(server);
  const poolIds = await listLockOwners();
  await recordHeartbeats(database, poolIds);

  await unlockOrphanedJobs(database);

  expect(await listLockOwners()).toEqual(poolIds);
});

it('runs jobs again after an outage of the database', async () => {
  const job = { name: 'afterOutage', run: vi.fn(async () => {}) };
  await startTestWorker([job]);
  await setConnectionsAllowed(server, false);
  await terminateConnections(server);
  await expect.poll(() => logLines.join(), POLL_OPTIONS).toContain('the job queue is unavailable');

  await setConnectionsAllowed(server, true);
  await enqueueRuns(job, 1);

  await expect.poll(() => job.run, POLL_OPTIONS).toHaveBeenCalledOnce();
});

it('completes every job although its database connections are terminated repeatedly', async () => {
  const random = createRandomGenerator(1);
  const faultIndexes = new Set(Array.from({ length: 5 }, () => random.sampleInteger(0, 199)));
  const completedIndexes = new Set<number>();
  const job: Job<{ index: number }> = {
    name: 'interrupted',
    async run(_context, { index }) {
      if (faultIndexes.delete(index)) await terminateConnections(server);
      completedIndexes.add(index);
    },
  };
  await enqueueRuns(job, 200);

  await startTestWorker([job]);
  await vi.waitFor(async () => {
    await expireHeartbeats(server);
    await unlockOrphanedJobs(database);
    expect(await countJobs(server, job.name)).toBe(0);
  }, POLL_OPTIONS);

  expect(completedIndexes.size).toBe(200);
});
