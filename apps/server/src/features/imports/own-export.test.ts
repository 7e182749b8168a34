import type { Activity } from '@streetglow/api/contracts/activities';
import { encodeFitFile } from '@streetglow/dev/simulation/activity-files.ts';
import { beforeEach, expect, it } from 'vitest';
import { uploadTestActivity, type TestActivityOptions } from '../../../test/test-activities.ts';
import { buildRecording, downloadExportFile, importFiles } from '../../../test/test-imports.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createTestUser, type TestUser } from '../../../test/test-users.ts';
import { createZipFile, readZipFile } from '../../../test/zip-files.ts';
import { loadTrackPoints } from '../activities/track-points.ts';

const server = await startTestServer();
let user: TestUser;
beforeEach(async () => {
  user = await createTestUser(server);
});

async function importIntoNewAccount(): Promise<Activity[]> {
  const archive = await downloadExportFile(user);
  return (await importFiles(server, await createTestUser(server), { archive })).activities;
}

it('keeps every point', async () => {
  const original = await uploadTestActivity(user);

  const [copy] = await importIntoNewAccount();

  expect(await loadTrackPoints(server.database, copy!.id)).toEqual(await loadTrackPoints(server.database, original.id));
});

it.each<[string, TestActivityOptions]>([
  ['a titled run', { title: ' <Café> & 晨跑\n🏃 ', timeZone: 'Asia/Kolkata' }],
  ['a walk', { type: 'walk', timeZone: '-03:00' }],
  ['a ride', { type: 'ride' }],
  ['a drive saved as a run', { movement: 'drive' }],
  ['a run without step data', { stepCount: null }],
])('keeps the title, type, times and verification of %s', async (_name, options) => {
  const { title, type, timeZone, startedAt, endedAt, stepCount, statistics } = await uploadTestActivity(user, options);

  const copies = await importIntoNewAccount();

  expect(copies).toMatchObject([{ title, type, timeZone, startedAt, endedAt, stepCount, statistics }]);
});

it('keeps the totals of an indoor activity', async () => {
  await importFiles(server, user, { treadmill: encodeFitFile({ ...buildRecording(), indoorMeters: 5000 }) });

  expect(await importIntoNewAccount()).toMatchObject([{ pointCount: 0, statistics: { distanceMeters: 5000 } }]);
});

it('keeps two activities that overlap in time', async () => {
  await uploadTestActivity(user);
  await uploadTestActivity(user);

  expect(await importIntoNewAccount()).toHaveLength(2);
});

it('reveals nothing that the exporting account hid', async () => {
  await uploadTestActivity(user, { visibleRanges: [] });

  expect(await importIntoNewAccount()).toMatchObject([{ visibleRanges: [], traceVisibility: 'only_me' }]);
});

it('adds nothing to the exporting account', async () => {
  await uploadTestActivity(user);

  const { results } = await importFiles(server, user, { archive: await downloadExportFile(user) });

  expect(results).toMatchObject([{ status: 'duplicate' }]);
});

it('imports the GPX files when activities.json is unreadable', async () => {
  await uploadTestActivity(user, { title: 'Tempo' });
  const files = await readZipFile(await downloadExportFile(user));
  const archive = await createZipFile({ ...files, 'activities.json': '[{"gpxFile":1}]' });

  const { activities } = await importFiles(server, await createTestUser(server), { archive });

  expect(activities).toMatchObject([{ title: 'Tempo' }]);
});
