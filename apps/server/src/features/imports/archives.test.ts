import { gzipSync } from 'node:zlib';
import { DAY_MS } from '@streetglow/core/clock';
import { encodeFitFile } from '@streetglow/dev/simulation/activity-files.ts';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { buildRecording, importFiles, RECORDING_STARTED_AT } from '../../../test/test-imports.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createTestUser, type TestUser } from '../../../test/test-users.ts';
import { createZipFile } from '../../../test/zip-files.ts';
import { listArchiveSources } from './archive-sources.ts';

const server = await startTestServer();
let user: TestUser;
beforeEach(async () => {
  user = await createTestUser(server);
});

const runFile = encodeFitFile(buildRecording());
const STRAVA_FILES = {
  'activities.csv': [
    'Activity ID,Activity Date,Activity Name,Activity Type,Filename',
    '1,Jan 8,Café loop,Walk,activities/1.fit.gz',
    '2,Jan 7,Lake,Swim,activities/2.fit',
  ].join('\n'),
  'activities/1.fit.gz': gzipSync(runFile),
  'activities/2.fit': encodeFitFile(buildRecording({ startedAt: RECORDING_STARTED_AT - DAY_MS })),
  'routes/1.gpx': '<gpx/>',
  'media/photo.jpg': 'pixels',
  'profile.csv': 'Athlete ID',
};

async function importArchive(contentByPath: Record<string, string | Uint8Array>): ReturnType<typeof importFiles> {
  return importFiles(server, user, { 'export.zip': await createZipFile(contentByPath) });
}

describe('a Strava export', () => {
  it('takes titles and types from activities.csv', async () => {
    expect((await importArchive(STRAVA_FILES)).activities).toMatchObject([{ title: 'Café loop', type: 'walk' }]);
  });

  it('reports another sport as skipped, and no file that is not an activity', async () => {
    expect((await importArchive(STRAVA_FILES)).results).toMatchObject([
      { fileName: '1.fit.gz', status: 'imported' },
      { fileName: '2.fit', status: 'skipped', message: 'Not a run, walk or ride.' },
    ]);
  });

  it('gives the same result after macOS has zipped it again', async () => {
    const movedFiles = Object.entries(STRAVA_FILES).map(([path, content]) => [`export 1/${path}`, content]);
    const metadataFiles = { '__MACOSX/export 1/activities/._1.fit.gz': 'x', '__MACOSX/export 1/._activities.csv': 'x' };

    const { results, activities } = await importArchive({ ...metadataFiles, ...Object.fromEntries(movedFiles) });

    expect(activities).toMatchObject([{ title: 'Café loop', type: 'walk' }]);
    expect(results).toHaveLength(2);
  });

  it('imports the activities when activities.csv is unreadable', async () => {
    const { results } = await importArchive({ ...STRAVA_FILES, 'activities.csv': 'ID\n1,"unclosed' });

    expect(results).toMatchObject([
      { fileName: 'activities.csv', status: 'failed' },
      { status: 'imported' },
      { status: 'imported' },
    ]);
  });
});

describe('an archive', () => {
  it('fails only the entry whose checksum is wrong', async () => {
    const archive = await createZipFile({ 'damaged.gpx': '<gpx>marker</gpx>', 'run.fit': runFile });
    archive.write('MARKER', archive.indexOf('marker'));

    const { results } = await importFiles(server, user, { archive });

    expect(results).toMatchObject([{ message: expect.stringContaining('damaged') }, { status: 'imported' }]);
  });

  it('stores an entry name that holds NUL', async () => {
    expect((await importArchive({ 'a\0b.fit': runFile })).results).toMatchObject([{ fileName: 'a b.fit' }]);
  });

  it.each([
    ['holds no GPX, FIT or TCX files', { 'photo.jpg': 'pixels' }],
    ['a ZIP file inside a ZIP file', { 'part1.zip': 'PK' }],
  ])('gets the message "%s"', async (expectedText, files) => {
    expect((await importArchive(files)).results).toMatchObject([{ message: expect.stringContaining(expectedText) }]);
  });

  it('is reported as incomplete when it is truncated', async () => {
    const archive = (await createZipFile(STRAVA_FILES)).subarray(0, 1000);

    const { results } = await importFiles(server, user, { archive });

    expect(results).toMatchObject([{ message: expect.stringContaining('ZIP file is damaged or incomplete') }]);
  });

  it('is refused when it declares more than 100,000 entries', async () => {
    const archive = await createZipFile({ 'run.fit': runFile }, true);
    const zip64EntryCountOffset = archive.lastIndexOf('PK\x06\x06') + 32;
    archive.writeUInt32LE(100_001, zip64EntryCountOffset);

    const { results } = await importFiles(server, user, { archive });

    expect(results).toMatchObject([{ message: expect.stringContaining('The limit is 100,000 files') }]);
  });

  it('is refused when its activities expand to more than 20 GB', async () => {
    const entry = { path: 'run.gpx', expandedBytes: 100_000_000, readBytes: vi.fn() };

    const sources = listArchiveSources(Array.from({ length: 201 }, () => entry));

    await expect(sources).rejects.toMatchObject({ code: 'archive_too_large' });
  });

  it('lists its results in pages of 100', async () => {
    const files = Array.from({ length: 101 }, (_, index) => [`${index}.gpx`, '']);
    const { id } = await importArchive(Object.fromEntries(files));

    const { nextOffset } = await user.api.imports.listResults({ id });
    const lastPage = await user.api.imports.listResults({ id, offset: nextOffset! });

    expect(lastPage).toMatchObject({ results: [{ fileName: '100.gpx' }], nextOffset: null });
  });
});
