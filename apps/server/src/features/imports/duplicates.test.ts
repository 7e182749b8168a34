import { HOUR_MS, SECOND_MS } from '@streetglow/core/clock';
import { writeGpx } from '@streetglow/core/gpx';
import { encodeFitFile, encodeTcxFile } from '@streetglow/dev/simulation/activity-files.ts';
import { beforeEach, expect, it } from 'vitest';
import { listActivities, uploadTestActivity } from '../../../test/test-activities.ts';
import { buildRecording, importFiles, RECORDING_STARTED_AT, uploadImport } from '../../../test/test-imports.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createTestUser, type TestUser } from '../../../test/test-users.ts';

const server = await startTestServer();
let user: TestUser;
beforeEach(async () => {
  user = await createTestUser(server);
});

const run = buildRecording();

it.each([
  ['GPX', writeGpx(run)],
  ['FIT', encodeFitFile(run)],
  ['TCX', encodeTcxFile(run)],
  ['a file without positions', encodeFitFile({ ...run, indoorMeters: 3000 })],
])('adds nothing for an imported activity that arrives again as %s', async (_format, content) => {
  const { activities } = await importFiles(server, user, { first: encodeFitFile(run) });

  const secondImport = await importFiles(server, user, { second: content });

  expect(secondImport).toMatchObject({ activities, results: [{ status: 'duplicate' }] });
});

it('recognizes a watch’s file of an activity that the phone recorded', async () => {
  const recorded = await uploadTestActivity(user, { startedAt: RECORDING_STARTED_AT + 90 * SECOND_MS, seed: 2 });

  const { results } = await importFiles(server, user, { 'watch.fit': encodeFitFile(run) });

  expect(results).toMatchObject([{ status: 'duplicate', activityId: recorded.id }]);
});

it('adds one activity when three workers import it at the same time', async () => {
  await uploadImport(user, { first: encodeFitFile(run), second: encodeFitFile(run), third: encodeFitFile(run) });

  await Promise.all([server.runDueJobs(), server.runDueJobs(), server.runDueJobs()]);

  expect(await listActivities(user)).toHaveLength(1);
});

it('keeps two activities on one route, of which one starts as the other ends', async () => {
  const secondRun = buildRecording({ startedAt: run.points.at(-1)!.recordedAt });

  const { activities } = await importFiles(server, user, { first: writeGpx(run), second: writeGpx(secondRun) });

  expect(activities).toHaveLength(2);
});

it('adds an activity that took place during a long pause of another', async () => {
  const eveningPoints = buildRecording({ startedAt: RECORDING_STARTED_AT + 10 * HOUR_MS }).points;
  await importFiles(server, user, { commute: encodeFitFile({ ...run, points: [...run.points, ...eveningPoints] }) });
  const lunchRun = buildRecording({ startedAt: RECORDING_STARTED_AT + 5 * HOUR_MS });

  const { results } = await importFiles(server, user, { lunch: encodeFitFile(lunchRun) });

  expect(results).toMatchObject([{ status: 'imported' }]);
});

it('adds an activity of which only the first minute exists', async () => {
  await importFiles(server, user, { fragment: encodeFitFile({ ...run, points: run.points.slice(0, 60) }) });

  const { results } = await importFiles(server, user, { whole: encodeFitFile(run) });

  expect(results).toMatchObject([{ status: 'imported' }]);
});

it('adds a hike with a point every ten minutes, during which a run took place', async () => {
  await importFiles(server, user, { run: encodeFitFile(run) });
  const points = run.points
    .slice(0, 30)
    .map((point, index) => ({ ...point, recordedAt: RECORDING_STARTED_AT + index * 600 * SECOND_MS }));

  const { results } = await importFiles(server, user, { hike: writeGpx({ ...run, type: 'walk', points }) });

  expect(results).toMatchObject([{ status: 'imported' }]);
});

it('keeps a recording that is uploaded after a watch’s file of the same activity', async () => {
  await importFiles(server, user, { 'watch.fit': encodeFitFile(run) });

  await uploadTestActivity(user, { startedAt: RECORDING_STARTED_AT });

  expect(await listActivities(user)).toMatchObject([{ source: 'imported' }, { source: 'recorded' }]);
});

it('ignores the activities of other users', async () => {
  await uploadTestActivity(await createTestUser(server), { startedAt: RECORDING_STARTED_AT });

  const { results } = await importFiles(server, user, { 'run.fit': encodeFitFile(run) });

  expect(results).toMatchObject([{ status: 'imported' }]);
});
