import { describe, expect, it } from 'vitest';
import { createPoint, createRun, createRunLeg, createTrack, overridePoints } from '../test/tracks.ts';
import { generateGpxChunks, writeGpx } from './gpx.ts';

const ACTIVITY = { title: 'Morning run', type: 'run', points: createRun(100), stepCount: 300 } as const;
const VISIBLE_RANGES = [{ startIndex: 20, endIndex: 24 }];

describe('writeGpx', () => {
  it('writes a track segment per unpaused part', () => {
    const points = overridePoints(ACTIVITY.points, { recordingIntervalIndex: 1 }, 50);
    expect(writeGpx({ ...ACTIVITY, points }).match(/<trkseg>/g)).toHaveLength(2);
  });

  it.each([
    { name: 'escapes markup in', title: '</name> & ]]>', expectedText: '&#60;/name&#62; &#38; ]]&#62;' },
    { name: 'removes illegal characters from', title: 'a\u0000\u000b\ud800\uffffb', expectedText: 'ab' },
    { name: 'keeps emoji and other scripts in', title: '🏃 ריצה 跑', expectedText: '🏃 ריצה 跑' },
  ])('$name the title', ({ title, expectedText }) => {
    expect(writeGpx({ ...ACTIVITY, title })).toContain(`<name>${expectedText}</name>`);
  });

  it.each([
    { lon: 180, expectedText: 'lon="-180"' },
    { lon: 1e-7, expectedText: 'lon="0.0000001' },
  ])('writes the longitude $lon in a form that the schema accepts', ({ lon, expectedText }) => {
    expect(writeGpx({ ...ACTIVITY, points: [createPoint(0, 0, { lon })] })).toContain(expectedText);
  });

  it('writes only the counted points of the visible ranges', () => {
    expect(writeGpx(ACTIVITY, VISIBLE_RANGES).match(/\d\d:\d\d:\d\d/g)).toEqual(['08:00:20', '08:00:22', '08:00:24']);
  });

  it('omits an outlier within a visible range', () => {
    const points = overridePoints(ACTIVITY.points, { lat: 52.125 }, 22, 23);
    expect(writeGpx({ ...ACTIVITY, points }, VISIBLE_RANGES)).not.toContain('52.125');
  });

  it('omits step counts from a trimmed file', () => {
    expect(writeGpx(ACTIVITY, VISIBLE_RANGES)).not.toContain('sg:step');
  });

  it('conceals the time spent between two visible ranges', () => {
    const points = createTrack(createRunLeg(10), { seconds: 600, metersPerSecond: 0 }, createRunLeg(10));
    const ranges = [
      { startIndex: 0, endIndex: 2 },
      { startIndex: 618, endIndex: 620 },
    ];
    const times = writeGpx({ ...ACTIVITY, points }, ranges).match(/\d\d:\d\d:\d\d/g);
    expect(times).toEqual(['08:00:00', '08:00:02', '08:00:18', '08:00:20']);
  });

  it('writes no point of an entirely hidden route', () => {
    expect(writeGpx(ACTIVITY, [])).not.toContain('<trkpt');
  });
});

describe('generateGpxChunks', () => {
  it('keeps each chunk of a long activity under 200,000 characters', () => {
    const chunks = [...generateGpxChunks({ ...ACTIVITY, points: createRun(10_000) })];
    expect(Math.max(...chunks.map((chunk) => chunk.length))).toBeLessThan(200_000);
  });
});
