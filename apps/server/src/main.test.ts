import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { sendActivity } from '@streetglow/api/send-activity';
import { DAY_MS, systemClock } from '@streetglow/core/clock';
import { beforeEach, describe, expect, it } from 'vitest';
import { countJobs, expireHeartbeats, lockTable, POLL_OPTIONS } from '../test/database-faults.ts';
import { MAIN_FILE_PATH, startServerProcess } from '../test/server-process.ts';
import { buildTestActivity, uploadTestActivity } from '../test/test-activities.ts';
import { startTestServer } from '../test/test-server.ts';
import { connectTestSocket } from '../test/test-socket.ts';
import { createApiWithToken, createTestUser } from '../test/test-users.ts';

const server = await startTestServer({ clock: systemClock });
const startedAt = Date.now() - DAY_MS;

beforeEach(() => server.runDueJobs());

/** Returns while the last request of an upload is blocked inside its transaction. */
async function startBlockedUpload() {
  const serverProcess = await startServerProcess(server, 'api');
  const user = await createTestUser(serverProcess);
  const { upload, points } = buildTestActivity({ startedAt });
  const tableLock = await lockTable(server, 'public_traces');
  const uploadResults = Promise.allSettled([sendActivity(user.api, upload, points)]);
  await tableLock.waitForBlockedWriter();
  return { serverProcess, tableLock, user, upload, points, uploadResults };
}

/** Returns while a worker process is blocked inside the glow job of a new activity. */
async function startBlockedJob() {
  const activity = await uploadTestActivity(await createTestUser(server), { startedAt });
  const tableLock = await lockTable(server, 'glow_contributions');
  const workerProcess = await startServerProcess(server, 'worker');
  await tableLock.waitForBlockedWriter();
  return { workerProcess, tableLock, activity };
}

async function hasGlowContribution(activityId: string) {
  const query = server.database.selectFrom('glowContributions').select('tileId').where('activityId', '=', activityId);
  return (await query.execute()).length > 0;
}

it('refuses to start without its secrets', async () => {
  const result = promisify(execFile)(process.execPath, [MAIN_FILE_PATH], { env: {} });

  await expect(result).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining('SERVER_SECRET is missing') });
});

describe('SIGTERM', () => {
  it('lets a running request finish', async () => {
    const { serverProcess, tableLock, uploadResults } = await startBlockedUpload();

    await serverProcess.beginShutdown();
    await tableLock.releaseLock();

    expect(await uploadResults).toMatchObject([{ status: 'fulfilled' }]);
    expect(await serverProcess.exitCode).toBe(0);
  });

  it('lets a running job finish', async () => {
    const { workerProcess, tableLock } = await startBlockedJob();

    await workerProcess.beginShutdown();
    await tableLock.releaseLock();

    expect(await workerProcess.exitCode).toBe(0);
    expect(await countJobs(server, 'updateGlowContribution')).toBe(0);
  });

  it('does not wait for an open socket', async () => {
    const serverProcess = await startServerProcess(server, 'all');
    await connectTestSocket(serverProcess, await createTestUser(serverProcess));

    await serverProcess.beginShutdown();

    expect(await serverProcess.exitCode).toBe(0);
  });
});

describe('SIGKILL', () => {
  it('leaves an upload that another instance completes once', async () => {
    const { serverProcess, tableLock, user, upload, points } = await startBlockedUpload();
    await serverProcess.killProcess();
    await tableLock.releaseLock();

    const api = createApiWithToken(server, await user.getSessionToken());
    await sendActivity(api, upload, points);

    const { activities } = await api.activities.listChanges({});
    expect(activities).toMatchObject([{ id: upload.id, statistics: { verified: true } }]);
  });

  it('leaves a job that another worker resumes once the heartbeat has expired', async () => {
    const { workerProcess, tableLock, activity } = await startBlockedJob();
    await workerProcess.killProcess();
    await tableLock.releaseLock();

    await expireHeartbeats(server);
    await startServerProcess(server, 'worker');

    await expect.poll(() => hasGlowContribution(activity.id), POLL_OPTIONS).toBe(true);
  });
});
