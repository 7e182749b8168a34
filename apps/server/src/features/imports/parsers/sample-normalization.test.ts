import { describe, expect, it } from 'vitest';
import { createGpxFile, FILE_STARTED_AT, formatGpxPoint } from '../../../../test/activity-files.ts';
import { parseActivityFile } from './activity-file.ts';

async function parseSegments(...segments: number[][]) {
  const markup = segments.map((segment) => segment.map((seconds) => formatGpxPoint(seconds)).join(''));
  return (await parseActivityFile(createGpxFile(markup.join('</trkseg><trkseg>')))).points;
}

describe('sample normalization', () => {
  it('orders and deduplicates points by time', async () => {
    const points = await parseSegments([2, 0, 1, 1]);
    expect(points.map((point) => point.recordedAt - FILE_STARTED_AT)).toEqual([0, 1000, 2000]);
  });

  it('drops a point from a clock that was not yet set', async () => {
    expect(await parseSegments([-FILE_STARTED_AT / 1000, 0, 1])).toHaveLength(2);
  });

  it.each([
    {
      name: 'overlap in time',
      segments: [
        [0, 2, 4],
        [1, 3, 5],
      ],
      expectedIndexes: [0, 1, 1, 1, 1, 1],
    },
    {
      name: 'are listed newest first',
      segments: [
        [60, 61],
        [0, 1],
      ],
      expectedIndexes: [0, 0, 1, 1],
    },
  ])('pauses once between two segments that $name', async ({ segments, expectedIndexes }) => {
    expect((await parseSegments(...segments)).map((point) => point.recordingIntervalIndex)).toEqual(expectedIndexes);
  });

  it.each([
    { lat: 0, lon: 0 },
    { lat: 91, lon: 12 },
    { lat: 51, lon: NaN },
  ])('drops a first fix at $lat,$lon', async (position) => {
    const { points } = await parseActivityFile(createGpxFile(formatGpxPoint(0, position) + formatGpxPoint(1)));
    expect(points).toMatchObject([{ lat: 51, lon: 12 }]);
  });

  it('keeps the timed points of a partly timed track', async () => {
    const file = createGpxFile(`<trkpt lat="50" lon="11"/>${formatGpxPoint(0)}${formatGpxPoint(1)}`);
    expect((await parseActivityFile(file)).points).toHaveLength(2);
  });

  it('treats a negative speed or accuracy as unknown', async () => {
    const file = createGpxFile(formatGpxPoint(0, { extensions: '<speed>-1</speed><hAcc>-1</hAcc>' }));
    expect((await parseActivityFile(file)).points).toMatchObject([
      { speedMetersPerSecond: null, accuracyMeters: null },
    ]);
  });

  it('does not mistake unreadable positions for an indoor activity', async () => {
    const file = createGpxFile('<trkpt lat="51,3" lon="12,3"><time>2026-05-01T08:00:00Z</time></trkpt>');
    await expect(parseActivityFile(file)).rejects.toMatchObject({ code: 'malformed_file' });
  });
});
