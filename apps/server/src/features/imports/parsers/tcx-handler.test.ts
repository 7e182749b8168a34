import { describe, expect, it } from 'vitest';
import { parseActivityFile } from './activity-file.ts';

const POSITION = '<Position><LatitudeDegrees>51</LatitudeDegrees><LongitudeDegrees>12</LongitudeDegrees></Position>';

function formatTrack(minute: number, elements = POSITION) {
  return `<Track><Trackpoint><Time>2026-05-01T08:0${minute}:00Z</Time>${elements}</Trackpoint></Track>`;
}

function createTcxFile(...laps: string[]) {
  const activity = `<Activity Sport="Running"><Lap>${laps.join('</Lap><Lap>')}</Lap></Activity>`;
  return Buffer.from(`<TrainingCenterDatabase><Activities>${activity}</Activities></TrainingCenterDatabase>`);
}

describe('TCX', () => {
  it('continues across laps', async () => {
    const { points } = await parseActivityFile(createTcxFile(formatTrack(0), formatTrack(1)));
    expect(points.map((point) => point.recordingIntervalIndex)).toEqual([0, 0]);
  });

  it('pauses between the tracks of a lap', async () => {
    const { points } = await parseActivityFile(createTcxFile(formatTrack(0) + formatTrack(1)));
    expect(points.map((point) => point.recordingIntervalIndex)).toEqual([0, 1]);
  });

  it('reads the cadence from the RunCadence extension', async () => {
    const elements = `${POSITION}<Extensions><x:TPX><x:RunCadence>80</x:RunCadence></x:TPX></Extensions>`;
    const { stepCount } = await parseActivityFile(createTcxFile(formatTrack(0, elements), formatTrack(1, elements)));
    expect(stepCount).toBe(160);
  });

  it('sums the lap totals of a treadmill run', async () => {
    const totals = '<TotalTimeSeconds>240</TotalTimeSeconds><DistanceMeters>800</DistanceMeters>';
    const { indoorTotals } = await parseActivityFile(
      createTcxFile(totals + formatTrack(0, ''), totals + formatTrack(9, '')),
    );
    expect(indoorTotals).toEqual({ distanceMeters: 1600, movingSeconds: 480 });
  });

  it('rejects a course, whose times are synthetic', async () => {
    const file = Buffer.from(
      `<TrainingCenterDatabase><Courses><Course>${formatTrack(0)}</Course></Courses></TrainingCenterDatabase>`,
    );
    await expect(parseActivityFile(file)).rejects.toMatchObject({ code: 'planned_route' });
  });
});
