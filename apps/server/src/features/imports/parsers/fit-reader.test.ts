import { encodeFitFile } from '@streetglow/dev/simulation/activity-files.ts';
import { describe, expect, it } from 'vitest';
import { FILE_STARTED_AT, simulateFileRun } from '../../../../test/activity-files.ts';
import { parseActivityFile } from './activity-file.ts';
import { analyzeImportedActivity } from './imported-activity.ts';

const RUN = simulateFileRun();

/** Returns the recording interval of each point, for records at the given times and a pause from 10 s to 60 s. */
async function readIntervalIndexes(recordSeconds: number[]) {
  const points = recordSeconds.map((seconds) => RUN.points[seconds]!);
  const pauses = [{ stoppedAt: FILE_STARTED_AT + 10_000, resumedAt: FILE_STARTED_AT + 60_000 }];
  const activity = await parseActivityFile(encodeFitFile({ type: 'run', points, pauses }));
  return activity.points.map((point) => point.recordingIntervalIndex);
}

/** Returns a file of one-byte record messages, whose fields have a size of zero. */
function createEmptyRecordFile(messageCount: number, fieldCount: number) {
  const fileHeader = encodeFitFile(RUN).subarray(0, 14);
  const definition = Buffer.from([0x40, 0, 0, 20, 0, fieldCount]);
  const file = Buffer.concat([fileHeader, definition, Buffer.alloc(3 * fieldCount + messageCount)]);
  file.writeUInt32LE(file.length - fileHeader.length, 4);
  return file;
}

describe('FIT', () => {
  it('pauses between timer events', async () => {
    expect(await readIntervalIndexes([0, 10, 60, 70])).toEqual([0, 0, 1, 1]);
  });

  it('skips a record written during a pause', async () => {
    expect(await readIntervalIndexes([10, 30, 60])).toEqual([0, 1]);
  });

  it('keeps a record stamped a second before the timer restarts', async () => {
    expect(await readIntervalIndexes([10, 59, 60])).toEqual([0, 1, 1]);
  });

  it('derives the time zone from the local timestamp', async () => {
    expect((await parseActivityFile(encodeFitFile({ ...RUN, utcOffsetMinutes: -210 }))).timeZone).toBe('-03:30');
  });

  it('gives an indoor activity no points', async () => {
    expect((await parseActivityFile(encodeFitFile({ ...RUN, indoorMeters: 600 }))).points).toEqual([]);
  });

  it("keeps the device's totals for an indoor activity", async () => {
    const file = encodeFitFile({ type: 'run', points: RUN.points.slice(0, 101), indoorMeters: 310 });
    const { statistics } = analyzeImportedActivity(await parseActivityFile(file));
    expect(statistics).toMatchObject({ distanceMeters: 310, movingSeconds: 100, verified: false });
  });

  it.each([
    { messageCount: 2_000_000, fieldCount: 0, code: 'too_many_points' },
    { messageCount: 1000, fieldCount: 255, code: 'malformed_file' },
  ])('rejects $messageCount messages of $fieldCount empty fields', async ({ messageCount, fieldCount, code }) => {
    await expect(parseActivityFile(createEmptyRecordFile(messageCount, fieldCount))).rejects.toMatchObject({ code });
  });

  it('rejects a course, whose times are synthetic', async () => {
    await expect(parseActivityFile(encodeFitFile({ ...RUN, fileType: 'course' }))).rejects.toMatchObject({
      code: 'planned_route',
    });
  });
});
