import { describe, expect, it } from 'vitest';
import { analyzeTrack, createRun, createNorthOffset, getEastExtents, overridePoints } from '../test/tracks.ts';
import type { TrackPoint } from './activity.ts';
import { decodePolyline } from './polyline.ts';
import { buildRoutePreview } from './route-preview.ts';

function decodePreview(points: TrackPoint[]) {
  return buildRoutePreview(analyzeTrack(points)).map(decodePolyline);
}

describe('buildRoutePreview', () => {
  it('draws the whole route across a signal gap', () => {
    expect(getEastExtents(decodePreview(createRun(1000).toSpliced(400, 100)))).toEqual([[0, 3000]]);
  });

  it('splits at a manual pause', () => {
    expect(decodePreview(overridePoints(createRun(1000), { recordingIntervalIndex: 1 }, 500))).toHaveLength(2);
  });

  it('is empty without points', () => {
    expect(decodePreview([])).toEqual([]);
  });

  it.each([
    { name: 'winding', getOverrides: (index: number) => createNorthOffset(60 * Math.sin(index / 10)) },
    { name: 'often paused', getOverrides: (index: number) => ({ recordingIntervalIndex: Math.floor(index / 20) }) },
  ])('has at most 400 vertices for a long, $name route', ({ getOverrides }) => {
    const points = createRun(30_000).map((point, index) => ({ ...point, ...getOverrides(index) }));
    expect(decodePreview(points).flat().length).toBeLessThanOrEqual(400);
  });
});
