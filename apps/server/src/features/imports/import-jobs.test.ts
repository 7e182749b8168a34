import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { DAY_MS, MINUTE_MS } from '@streetglow/core/clock';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import { listActivities } from '../../../test/test-activities.ts';
import { createRunArchive, uploadImport } from '../../../test/test-imports.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createTestUser, type TestUser } from '../../../test/test-users.ts';
import { getImportFilePath } from './import-files.ts';
import { expireImportsJob, resumeImportsJob } from './import-jobs.ts';
import { processUpload } from './upload-processing.ts';

const server = await startTestServer();
const { context, database } = server;
const archive = await createRunArchive(3);

let user: TestUser;
let importId: string;
let uploadId: string;
let filePath: string;

beforeEach(async () => {
  user = await createTestUser(server);
  importId = await uploadImport(user, { archive });
  const uploads = database.selectFrom('importUploads').select('id').where('importId', '=', importId);
  uploadId = (await uploads.executeTakeFirstOrThrow()).id;
  filePath = getImportFilePath(context.settings, uploadId);
});

async function getSummary() {
  return (await user.api.imports.getLatestImport()).latestImport;
}

function updateUpload(values: { attemptCount?: number; state?: 'receiving' }) {
  return database.updateTable('importUploads').set(values).where('id', '=', uploadId).execute();
}

describe('processing', () => {
  it('stops at the end of its time slice, and reports its progress', async () => {
    await processUpload(context, uploadId, 0);

    expect(await getSummary()).toMatchObject({ isFinished: false, fileCount: 3, resultCounts: { imported: 1 } });
  });

  it('ranks behind the jobs of the default priority', async () => {
    const { rows } = await sql<{ priority: number }>`
      select priority from graphile_worker.jobs where key = ${`processImportUpload:${uploadId}`}`.execute(database);

    expect(rows[0]?.priority).toBeGreaterThan(0);
  });

  it('resumes without duplicates while a killed worker still holds the job', async () => {
    await processUpload(context, uploadId, 0);
    await sql`update graphile_worker._private_jobs set locked_at = now(), locked_by = 'killed'`.execute(database);
    server.clock.advanceTime(3 * MINUTE_MS);

    await resumeImportsJob.run(context, {});
    await server.runDueJobs();

    expect(await getSummary()).toMatchObject({ isFinished: true, resultCounts: { imported: 3, duplicate: 0 } });
  });

  it('gives each file one result when two runs overlap', async () => {
    await Promise.all([processUpload(context, uploadId, MINUTE_MS), processUpload(context, uploadId, MINUTE_MS)]);

    expect(await getSummary()).toMatchObject({ isFinished: true, resultCounts: { imported: 3, duplicate: 0 } });
  });

  it('fails a file that ended three runs, and continues', async () => {
    await updateUpload({ attemptCount: 3 });

    await server.runDueJobs();

    expect(await getSummary()).toMatchObject({ isFinished: true, resultCounts: { imported: 2, failed: 1 } });
  });

  it('fails an upload that six runs could not open', async () => {
    await rm(filePath);
    await Promise.allSettled(Array.from({ length: 6 }, () => processUpload(context, uploadId, MINUTE_MS)));

    await server.runDueJobs();

    expect(await getSummary()).toMatchObject({ isFinished: true, resultCounts: { failed: 1 } });
  });

  it('adds nothing more after a stop', async () => {
    await processUpload(context, uploadId, 0);

    await user.api.imports.stopImport({ id: importId });
    await server.runDueJobs();

    expect(await getSummary()).toMatchObject({ isFinished: true, fileCount: 1, resultCounts: { imported: 1 } });
  });
});

describe('the uploaded file', () => {
  it('stays while files remain', async () => {
    await processUpload(context, uploadId, 0);

    expect(existsSync(filePath)).toBe(true);
  });

  it('is deleted after its last result', async () => {
    await server.runDueJobs();

    expect(existsSync(filePath)).toBe(false);
  });

  it('is deleted after a stop', async () => {
    await user.api.imports.stopImport({ id: importId });
    await server.runDueJobs();

    expect(existsSync(filePath)).toBe(false);
  });

  it('is deleted with the account', async () => {
    await database.deleteFrom('users').where('id', '=', user.id).execute();
    await server.runDueJobs();

    expect(existsSync(filePath)).toBe(false);
  });

  it('is deleted a day after the server that received it was killed', async () => {
    await updateUpload({ state: 'receiving' });
    server.clock.advanceTime(DAY_MS + 1);

    await expireImportsJob.run(context, {});
    await server.runDueJobs();

    expect(existsSync(filePath)).toBe(false);
  });
});

it('deletes the results after seven days, and keeps the activities', async () => {
  await server.runDueJobs();
  server.clock.advanceTime(7 * DAY_MS + 1);

  await expireImportsJob.run(context, {});

  expect(await getSummary()).toBeNull();
  expect(await listActivities(user)).toHaveLength(3);
});
