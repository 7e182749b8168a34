import { gzipSync } from 'node:zlib';
import { DAY_MS } from '@streetglow/core/clock';
import { writeGpx } from '@streetglow/core/gpx';
import { encodeFitFile, encodeTcxFile } from '@streetglow/dev/simulation/activity-files.ts';
import { beforeEach, describe, expect, it } from 'vitest';
import { createGpxFile } from '../../../test/activity-files.ts';
import { listActivities } from '../../../test/test-activities.ts';
import { buildRecording, importFiles } from '../../../test/test-imports.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createTestUser, type TestUser } from '../../../test/test-users.ts';

const server = await startTestServer();
let user: TestUser;
beforeEach(async () => {
  user = await createTestUser(server);
});

const run = buildRecording();

describe('an activity file', () => {
  it.each([
    ['run.gpx', writeGpx(run)],
    ['run.fit', encodeFitFile(run)],
    ['run.tcx', encodeTcxFile(run)],
    ['run.fit.gz', gzipSync(encodeFitFile(run))],
    ['Café & 晨跑 #1+', encodeFitFile(run)],
  ])('named %s becomes a verified run', async (fileName, content) => {
    const { results, activities } = await importFiles(server, user, { [fileName]: content });

    expect(activities).toMatchObject([{ type: 'run', source: 'imported', statistics: { verified: true } }]);
    expect(results).toMatchObject([{ fileName, status: 'imported', activityId: activities[0]!.id }]);
  });

  it('is visible only to its owner', async () => {
    const { activities } = await importFiles(server, user, { 'run.fit': encodeFitFile(run) });

    expect(activities).toMatchObject([{ traceVisibility: 'only_me' }]);
  });

  it('is trimmed at both ends', async () => {
    const { activities } = await importFiles(server, user, { 'run.fit': encodeFitFile(run) });

    const { visibleMeters } = await user.api.activities.getPublicTrace({ id: activities[0]!.id });
    expect(visibleMeters).toBeGreaterThan(1350);
    expect(visibleMeters).toBeLessThan(2250);
  });

  it.each([
    ['its own UTC offset', encodeFitFile({ ...run, utcOffsetMinutes: 120 }), '+02:00'],
    ['the time zone of its position', encodeTcxFile(run), 'Europe/Berlin'],
    [
      'the phone’s time zone without either',
      Buffer.from(encodeTcxFile(run))
        .toString()
        .replace(/<Position>.*?<\/Position>/gs, ''),
      'America/Montevideo',
    ],
  ])('gets %s', async (_name, content, timeZone) => {
    const { activities } = await importFiles(server, user, { run: content });

    expect(activities).toMatchObject([{ timeZone }]);
  });
});

describe('an indoor activity', () => {
  const files = { 'treadmill.fit': encodeFitFile({ ...run, indoorMeters: 5000 }) };
  const expectedActivity = { pointCount: 0, routePreview: [], statistics: { distanceMeters: 5000 } };

  it('has the device’s distance and no route', async () => {
    expect((await importFiles(server, user, files)).activities).toMatchObject([expectedActivity]);
  });

  it('keeps its distance after a retrim', async () => {
    await importFiles(server, user, files);

    await user.api.account.updateSettings({ editedAt: 1, settings: { endTrimMeters: 1000 } });
    await server.runDueJobs();

    expect(await listActivities(user)).toMatchObject([expectedActivity]);
  });
});

describe('a bad file', () => {
  it.each([
    ['has no timestamps', createGpxFile('<trkpt lat="51" lon="12"/><trkpt lat="51.1" lon="12"/>')],
    ['is not a GPX, FIT or TCX file', ''],
    ['is damaged or incomplete', gzipSync(writeGpx(run)).subarray(0, 200)],
    ['is dated in the future', writeGpx(buildRecording({ startedAt: server.clock.getTimeMs() + 2 * DAY_MS }))],
  ])('gets the message that it %s', async (expectedText, content) => {
    const { results } = await importFiles(server, user, { 'bad.gpx': content });

    expect(results).toMatchObject([{ status: 'failed', message: expect.stringContaining(expectedText) }]);
  });

  it('does not fail the other files', async () => {
    await importFiles(server, user, { 'bad.gpx': 'text', 'run.fit': encodeFitFile(run) });

    const { latestImport } = await user.api.imports.getLatestImport();
    expect(latestImport).toMatchObject({ isFinished: true, fileCount: 2, resultCounts: { imported: 1, failed: 1 } });
  });
});
