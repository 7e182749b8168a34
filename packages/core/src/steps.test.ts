import { describe, expect, it } from 'vitest';
import { createPoint, getTimestamp, overridePoints } from '../test/tracks.ts';
import { assignStepCounts } from './steps.ts';

const POINTS = [0, 60, 120, 180].map((seconds) => createPoint(seconds, seconds * 3));

function createSample(seconds: number, counterValue: number) {
  return { recordedAt: getTimestamp(seconds), counterValue };
}

describe('assignStepCounts', () => {
  it('interpolates a counter with an arbitrary origin by time', () => {
    const { points } = assignStepCounts({ points: POINTS, samples: [createSample(0, 9000), createSample(180, 9540)] });
    expect(points.map((point) => point.cumulativeStepCount)).toEqual([0, 180, 360, 540]);
  });

  it.each([
    { name: 'null without samples', samples: [], expectedCount: null },
    { name: 'zero for a counter that never rose', samples: [createSample(0, 9000)], expectedCount: 0 },
    {
      name: 'the sum across a reboot',
      samples: [createSample(0, 9000), createSample(60, 9100), createSample(180, 50)],
      expectedCount: 150,
    },
    {
      name: 'the total of unordered and repeated samples',
      samples: [createSample(180, 500), createSample(0, 100), createSample(180, 500)],
      expectedCount: 400,
    },
    {
      name: 'no steps from before Start',
      samples: [createSample(-180, 0), createSample(180, 1000)],
      expectedCount: 500,
    },
  ])('returns $name', ({ samples, expectedCount }) => {
    expect(assignStepCounts({ points: POINTS, samples }).stepCount).toBe(expectedCount);
  });

  it('excludes the steps of a manual pause', () => {
    const pausedPoints = overridePoints(POINTS, { recordingIntervalIndex: 1 }, 2);
    const { points } = assignStepCounts({
      points: pausedPoints,
      samples: [createSample(0, 0), createSample(180, 540)],
    });
    expect(points.map((point) => point.cumulativeStepCount)).toEqual([0, 180, 180, 360]);
  });

  it('counts steps after the last point when the intervals extend beyond it', () => {
    const intervals = [{ startedAt: getTimestamp(0), endedAt: getTimestamp(200) }];
    const samples = [createSample(0, 0), createSample(200, 600)];
    expect(assignStepCounts({ points: POINTS, samples, intervals }).stepCount).toBe(600);
  });
});
