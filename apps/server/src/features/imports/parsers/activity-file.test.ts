import { gzipSync } from 'node:zlib';
import { writeGpx } from '@streetglow/core/gpx';
import { encodeFitFile, encodeTcxFile } from '@streetglow/dev/simulation/activity-files.ts';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createGpxFile, simulateFileRun } from '../../../../test/activity-files.ts';
import { parseActivityFile } from './activity-file.ts';
import { ActivityFileError } from './activity-file-error.ts';
import { analyzeImportedActivity } from './imported-activity.ts';
import { MAX_ACTIVITY_FILE_BYTES, MAX_FIT_FILE_BYTES, MAX_SAMPLE_COUNT } from './limits.ts';

const RUN = simulateFileRun(150);
const GPX_FILE = Buffer.from(writeGpx({ ...RUN, title: 'Morning run' }));
const FILES = [
  { format: 'GPX', bytes: GPX_FILE },
  { format: 'FIT', bytes: encodeFitFile(RUN) },
  { format: 'TCX', bytes: encodeTcxFile(RUN) },
].flatMap(({ format, bytes }) => [
  { format, bytes },
  { format: `gzipped ${format}`, bytes: gzipSync(bytes) },
]);

const mutationArbitrary = fc.record({
  position: fc.noBias(fc.nat()),
  removedByteCount: fc.constantFrom(0, 1, 1, 1, 4, 60),
  insertedBytes: fc.oneof(
    fc.uint8Array({ minLength: 1, maxLength: 1 }),
    fc
      .constantFrom('', '-', '9', 'e999', 'NaN', '<', '"', '&#0;', '<trkseg>', '</trkpt>')
      .map((text) => Buffer.from(text)),
  ),
});

function createMutatedFileArbitrary(original: Uint8Array) {
  return fc.array(mutationArbitrary, { minLength: 1, maxLength: 5 }).map((mutations) =>
    mutations.reduce((bytes: Uint8Array, { position, removedByteCount, insertedBytes }) => {
      const offset = position % bytes.length;
      return Buffer.concat([bytes.subarray(0, offset), insertedBytes, bytes.subarray(offset + removedByteCount)]);
    }, original),
  );
}

/** Lists what the database or the API would refuse. A file that is rejected with a typed error has no violations. */
async function findViolations(bytes: Uint8Array) {
  try {
    const activity = await parseActivityFile(bytes);
    const { points, stepCount, startedAt, endedAt } = activity;
    const { distanceMeters, movingSeconds, elevationGainMeters } = analyzeImportedActivity(activity).statistics;
    const checks = {
      positions: points.every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180),
      times: points.every(({ recordedAt }) => recordedAt >= startedAt && recordedAt <= endedAt),
      sensorValues: points.flatMap(Object.values).every((value) => value === null || Number.isFinite(value)),
      counts: [stepCount ?? 0, movingSeconds, startedAt].every((value) => Number.isInteger(value) && value >= 0),
      totals: Number.isFinite(distanceMeters + (elevationGainMeters ?? 0)),
      title: !activity.title?.includes('\0'),
    };
    return Object.entries(checks).filter(([, isValid]) => !isValid);
  } catch (error) {
    if (error instanceof ActivityFileError) return [];
    throw error;
  }
}

describe('parseActivityFile', () => {
  it.each(FILES)('reads every point of $format', async ({ bytes }) => {
    const expectedPoints = RUN.points.map(({ lat, lon, recordedAt }) => ({
      lat: expect.closeTo(lat, 6),
      lon: expect.closeTo(lon, 6),
      recordedAt,
    }));
    await expect(parseActivityFile(bytes)).resolves.toMatchObject({ type: 'run', points: expectedPoints });
  });

  it.each(FILES)('rejects truncated $format', async ({ bytes }) => {
    await expect(parseActivityFile(bytes.subarray(0, bytes.length / 2))).rejects.toMatchObject({
      code: 'malformed_file',
    });
  });

  it.each(FILES)('yields a valid activity or a typed error for mutated $format', async ({ bytes }) => {
    const property = fc.asyncProperty(createMutatedFileArbitrary(bytes), async (mutatedBytes) => {
      expect(await findViolations(mutatedBytes)).toEqual([]);
    });
    await fc.assert(property, { seed: 20_270_109, numRuns: 400 });
  });

  it.each([
    { name: 'an empty file', bytes: Buffer.alloc(0) },
    { name: 'plain text', bytes: Buffer.from('Morning run, 5 km') },
    { name: 'KML', bytes: Buffer.from('<kml><Document/></kml>') },
    { name: 'a JPEG', bytes: Buffer.from([0xff, 0xd8, 0xff, 0xe0]) },
  ])('rejects $name as unsupported', async ({ bytes }) => {
    await expect(parseActivityFile(bytes)).rejects.toMatchObject({ code: 'unsupported_format' });
  });

  it.each([
    { name: 'a file', createBytes: () => Buffer.alloc(MAX_ACTIVITY_FILE_BYTES + 1) },
    { name: 'a gzip file that expands', createBytes: () => gzipSync(Buffer.alloc(MAX_ACTIVITY_FILE_BYTES + 1)) },
    { name: 'a FIT file', createBytes: () => Buffer.concat([encodeFitFile(RUN), Buffer.alloc(MAX_FIT_FILE_BYTES)]) },
  ])('rejects $name beyond the size limit', async ({ createBytes }) => {
    await expect(parseActivityFile(createBytes())).rejects.toMatchObject({ code: 'file_too_large' });
  });

  it('rejects a file beyond the point limit', async () => {
    const file = createGpxFile('<trkpt/>'.repeat(MAX_SAMPLE_COUNT + 1));
    await expect(parseActivityFile(file)).rejects.toMatchObject({ code: 'too_many_points' });
  });

  it('rejects an element of 5 MB', async () => {
    const file = createGpxFile('', `<name>${'x'.repeat(5_000_000)}</name>`);
    await expect(parseActivityFile(file)).rejects.toMatchObject({ code: 'malformed_file' });
  });

  it('rejects elements beyond the depth limit', async () => {
    const file = createGpxFile('<a>'.repeat(100) + '</a>'.repeat(100));
    await expect(parseActivityFile(file)).rejects.toMatchObject({ code: 'malformed_file' });
  });
});
