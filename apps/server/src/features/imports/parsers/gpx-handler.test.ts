import { writeGpx } from '@streetglow/core/gpx';
import { describe, expect, it } from 'vitest';
import {
  createGpxFile,
  FILE_STARTED_AT,
  formatGpxPoint,
  formatGpxPoints,
  simulateFileRun,
} from '../../../../test/activity-files.ts';
import { parseActivityFile } from './activity-file.ts';

describe('GPX', () => {
  it.each([
    { name: 'a byte order mark', transform: (text: string) => `\ufeff${text}` },
    { name: 'whitespace before the declaration', transform: (text: string) => `\n   ${text}` },
    { name: 'CRLF line endings', transform: (text: string) => text.replaceAll('\n', '\r\n') },
    { name: 'single quotes', transform: (text: string) => text.replaceAll('"', "'") },
    { name: 'a namespace prefix', transform: (text: string) => text.replaceAll(/<(\/?)(\w)/g, '<$1g:$2') },
  ])('gives the same result with $name', async ({ transform }) => {
    const file = createGpxFile(formatGpxPoints(), '<name>Größe</name>');
    expect(await parseActivityFile(Buffer.from(transform(file.toString())))).toEqual(await parseActivityFile(file));
  });

  it.each([
    { markup: 'Café 晨跑 ריצה 🏃', expectedTitle: 'Café 晨跑 ריצה 🏃' },
    { markup: 'Caf&#233; &amp;lt; &#x1F3C3;', expectedTitle: 'Café &lt; 🏃' },
    { markup: '<![CDATA[Hills & <dales>]]>', expectedTitle: 'Hills & <dales>' },
    { markup: 'Hills & dales', expectedTitle: 'Hills & dales' },
    { markup: '007', expectedTitle: '007' },
  ])('reads the title $expectedTitle', async ({ markup, expectedTitle }) => {
    const { title } = await parseActivityFile(createGpxFile(formatGpxPoint(0), `<name>${markup}</name>`));
    expect(title).toBe(expectedTitle);
  });

  it('does not expand declared entities', async () => {
    const text = `<!DOCTYPE gpx [<!ENTITY word "expanded">]>${createGpxFile(formatGpxPoint(0), '<name>&word;</name>').toString()}`;
    expect((await parseActivityFile(Buffer.from(text))).title).toBe('&word;');
  });

  it('reads the document name and the speed of GPX 1.0', async () => {
    const point = formatGpxPoint(0).replace('<time>', '<speed>2.5</speed><time>');
    const file = Buffer.from(`<gpx version="1.0"><name>Ridge</name><trk><trkseg>${point}</trkseg></trk></gpx>`);
    expect(await parseActivityFile(file)).toMatchObject({ title: 'Ridge', points: [{ speedMetersPerSecond: 2.5 }] });
  });

  it('joins several tracks with a pause between them', async () => {
    const file = createGpxFile(
      `${formatGpxPoint(0)}${formatGpxPoint(1)}</trkseg></trk><trk><trkseg>${formatGpxPoint(60)}`,
    );
    expect((await parseActivityFile(file)).points.map((point) => point.recordingIntervalIndex)).toEqual([0, 0, 1]);
  });

  it.each(['accuracy', 'hAcc', 'app:accuracy_horizontal', 'app:HorizontalAccuracy'])(
    'reads the accuracy from <%s>',
    async (tagName) => {
      const file = createGpxFile(
        formatGpxPoint(0, { extensions: `<app:wrapper><${tagName}>7.5</${tagName}></app:wrapper>` }),
      );
      expect((await parseActivityFile(file)).points[0]?.accuracyMeters).toBe(7.5);
    },
  );

  it.each([
    { time: '2026-05-01T08:00:00Z', timeZone: null },
    { time: '2026-05-01T08:00:00.0000000Z', timeZone: null },
    { time: '2026-05-01 08:00:00', timeZone: null },
    { time: '2026-05-01T13:45:00+05:45', timeZone: '+05:45' },
    { time: '2026-05-01T05:00:00-0300', timeZone: '-03:00' },
  ])('reads the time $time', async ({ time, timeZone }) => {
    const file = createGpxFile(`<trkpt lat="51" lon="12"><time>${time}</time></trkpt>`);
    expect(await parseActivityFile(file)).toMatchObject({ startedAt: FILE_STARTED_AT, timeZone });
  });

  it.each([
    { name: 'a track without times', file: createGpxFile('<trkpt lat="51" lon="12"/>') },
    { name: 'a track with one time on every point', file: createGpxFile(formatGpxPoint(0).repeat(3)) },
    { name: 'a route', file: Buffer.from('<gpx><rte><rtept lat="51" lon="12"/></rte></gpx>') },
  ])('says that $name has no timestamps', async ({ file }) => {
    await expect(parseActivityFile(file)).rejects.toMatchObject({
      userMessage: expect.stringContaining('no timestamps'),
    });
  });

  it('rejects a file without track points', async () => {
    await expect(parseActivityFile(createGpxFile(''))).rejects.toMatchObject({ code: 'no_activity' });
  });
});

describe("this app's GPX export", () => {
  it('restores every point, pause and step', async () => {
    const run = simulateFileRun();
    const points = run.points.map((point, index) => ({ ...point, recordingIntervalIndex: index < 100 ? 0 : 1 }));
    const activity = { ...run, points, title: 'Hills & <dales> 🏃' };
    expect(await parseActivityFile(Buffer.from(writeGpx(activity)))).toMatchObject(activity);
  });

  it.each([null, 900])('restores the step count %s of a ride', async (stepCount) => {
    const text = writeGpx({ ...simulateFileRun(), type: 'ride', stepCount, title: null });
    expect((await parseActivityFile(Buffer.from(text))).stepCount).toBe(stepCount);
  });
});
