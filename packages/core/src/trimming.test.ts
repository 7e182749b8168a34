import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { PROPERTY_OPTIONS, trackArbitrary } from '../test/arbitraries.ts';
import {
  analyzeTrack,
  createRun,
  createTrimSettings,
  createNorthOffset,
  downsamplePoints,
  getEastExtents,
  getPosition,
  overridePoints,
} from '../test/tracks.ts';
import type { TrackPoint } from './activity.ts';
import { interpolateCoordinate, type Coordinate } from './geometry.ts';
import { computeHiddenCircles, isInsideHiddenCircle } from './hidden-circles.ts';
import { intersectRanges } from './point-ranges.ts';
import { computeLineLengthMeters, decodePolyline, encodePolyline } from './polyline.ts';
import type { HiddenCircle } from './privacy.ts';
import { buildHiddenLines, buildTraceLines, computeVisibleRanges, simplifyTraceLines } from './trimming.ts';

const MIDDLE_CIRCLE = { center: getPosition(1500), radiusMeters: 400 };

function trimTrack(points: TrackPoint[], circles: HiddenCircle[]) {
  const analysis = analyzeTrack(points);
  const ranges = computeVisibleRanges(analysis, circles);
  return { ranges, traceLines: buildTraceLines(analysis, ranges), hiddenLines: buildHiddenLines(analysis, ranges) };
}

/** Returns the circles of both ends and of a zone on the route. */
function createCircles(points: TrackPoint[], radiusMeters = 200) {
  const zone = { ...points[40]!, id: 'work', kind: 'work', radiusMeters } as const;
  return computeHiddenCircles(analyzeTrack(points), createTrimSettings({ zones: [zone], endTrimMeters: radiusMeters }));
}

/** Returns 21 evenly spaced positions on each edge. */
function sampleEdges(line: Coordinate[]) {
  return line
    .slice(1)
    .flatMap((end, index) =>
      Array.from({ length: 21 }, (_, step) => interpolateCoordinate(line[index]!, end, step / 20)),
    );
}

describe('buildTraceLines', () => {
  it('splits at a hidden circle', () => {
    expect(getEastExtents(trimTrack(createRun(1000), [MIDDLE_CIRCLE]).traceLines)).toEqual([
      [0, 1098],
      [1902, 3000],
    ]);
  });

  it('splits an edge that crosses a circle between two points outside it', () => {
    const circle = { center: getPosition(405, 399), radiusMeters: 400 };
    const { traceLines } = trimTrack(downsamplePoints(createRun(300), 30), [circle]);
    expect(getEastExtents(traceLines)).toEqual([
      [0, 360],
      [450, 900],
    ]);
  });

  it.each([
    { name: 'a manual pause', points: overridePoints(createRun(200), { recordingIntervalIndex: 1 }, 100) },
    { name: 'a jump', points: overridePoints(createRun(200), createNorthOffset(900), 100) },
    { name: 'a signal gap', points: createRun(200).toSpliced(80, 40) },
  ])('splits at $name', ({ points }) => {
    expect(trimTrack(points, []).traceLines).toHaveLength(2);
  });

  it('omits a rejected fix that lies in a hidden circle', () => {
    const circle = { center: getPosition(300, 2000), radiusMeters: 400 };
    const { traceLines } = trimTrack(overridePoints(createRun(200), circle.center, 100, 101), [circle]);
    expect(traceLines.flat()).not.toContainEqual(circle.center);
  });

  it('returns nothing for a route shorter than twice the trim', () => {
    const points = createRun(266);
    expect(trimTrack(points, computeHiddenCircles(analyzeTrack(points), createTrimSettings())).traceLines).toEqual([]);
  });

  it('exposes positions only', () => {
    expect(Object.keys(trimTrack(createRun(100), []).traceLines[0]![0]!)).toEqual(['lat', 'lon']);
  });
});

describe('computeVisibleRanges', () => {
  it('never reveals more when the circles grow', async () => {
    const property = fc.property(trackArbitrary, fc.integer({ min: 200, max: 1000 }), (points, radiusMeters) => {
      const narrowRanges = trimTrack(points, createCircles(points, radiusMeters)).ranges;
      expect(intersectRanges(narrowRanges, trimTrack(points, createCircles(points)).ranges)).toEqual(narrowRanges);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('buildHiddenLines', () => {
  it('joins the visible ends', () => {
    expect(getEastExtents(trimTrack(createRun(1000), [MIDDLE_CIRCLE]).hiddenLines)).toEqual([[1098, 1902]]);
  });

  it('adds up with the trace to the measured distance', async () => {
    const property = fc.property(trackArbitrary, (points) => {
      const { traceLines, hiddenLines } = trimTrack(points, createCircles(points));
      const lengthMeters = [...traceLines, ...hiddenLines].reduce(
        (sum, line) => sum + computeLineLengthMeters(line),
        0,
      );
      expect(lengthMeters).toBeCloseTo(analyzeTrack(points).statistics.distanceMeters);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('simplifyTraceLines', () => {
  it.each([
    { name: 'removes a corner in the open', circles: [], expectedVertexCount: 2 },
    { name: 'keeps a corner that leads around a circle', circles: [MIDDLE_CIRCLE], expectedVertexCount: 3 },
  ])('$name', ({ circles, expectedVertexCount }) => {
    const line = [getPosition(1300, 390), getPosition(1500, 420), getPosition(1700, 390)];
    expect(simplifyTraceLines([line], 50, circles)[0]).toHaveLength(expectedVertexCount);
  });

  it('never enters a circle at any tolerance, also after encoding', async () => {
    const property = fc.property(trackArbitrary, fc.constantFrom(0, 5, 50, 2000), (points, toleranceMeters) => {
      const circles = createCircles(points);
      const lines = simplifyTraceLines(trimTrack(points, circles).traceLines, toleranceMeters, circles);
      const positions = lines.map(encodePolyline).map(decodePolyline).flatMap(sampleEdges);
      expect(positions.filter((position) => isInsideHiddenCircle(position, circles))).toEqual([]);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
