import { createLocalProjection, type Coordinate, type PlanarPoint } from '@streetglow/core/geometry';
import { computePlanarDistance, interpolateChord } from '../chords.ts';
import { appendToMultimap } from '../multimap.ts';
import { listTileIdsNear } from '../tile-grid.ts';

export const SAMPLE_SPACING_METERS = 20;

/** A tile matches this much of a trace beyond its border, so the path is settled where it enters. */
const TILE_OVERLAP_METERS = 100;

/** Matching holds the searches of a whole sequence in memory, and laps within one tile can be arbitrarily long. */
const MAX_SEQUENCE_SAMPLE_COUNT = 500;
const SEQUENCE_OVERLAP_SAMPLE_COUNT = (2 * TILE_OVERLAP_METERS) / SAMPLE_SPACING_METERS;

const ORIGIN: PlanarPoint = { x: 0, y: 0 };

type SampleWindow = { centroid: Coordinate; end: Coordinate; nextIndex: number };

/** Follows `line` from `start` through `line[firstIndex]` until it is a sample's spacing away. Null if it ends first. */
function readSampleWindow(line: readonly Coordinate[], start: Coordinate, firstIndex: number): SampleWindow | null {
  const { project, unproject } = createLocalProjection(start);
  let previousPoint = ORIGIN;
  let weightedX = 0;
  let weightedY = 0;
  let totalMeters = 0;
  for (let index = firstIndex; index < line.length; index++) {
    let point = project(line[index]!);
    const radiusMeters = computePlanarDistance(ORIGIN, point);
    const isLastStep = radiusMeters >= SAMPLE_SPACING_METERS;
    if (isLastStep) {
      const previousRadiusMeters = computePlanarDistance(ORIGIN, previousPoint);
      const fraction = (SAMPLE_SPACING_METERS - previousRadiusMeters) / (radiusMeters - previousRadiusMeters);
      point = interpolateChord({ start: previousPoint, end: point }, fraction);
    }
    const stepMeters = computePlanarDistance(previousPoint, point);
    weightedX += (stepMeters * (previousPoint.x + point.x)) / 2;
    weightedY += (stepMeters * (previousPoint.y + point.y)) / 2;
    totalMeters += stepMeters;
    if (isLastStep) {
      const centroid = unproject({ x: weightedX / totalMeters, y: weightedY / totalMeters });
      return { centroid, end: unproject(point), nextIndex: index };
    }
    previousPoint = point;
  }
  return null;
}

/**
 * Smooths and resamples a line: a sample is the centroid of the stretch that advances 20 m. The result does not depend
 * on the rate of the fixes, and the jitter of a standstill collapses into one sample.
 */
export function sampleLine(line: readonly Coordinate[]): Coordinate[] {
  const samples: Coordinate[] = [];
  let window = line[0] ? readSampleWindow(line, line[0], 1) : null;
  while (window) {
    samples.push(window.centroid);
    window = readSampleWindow(line, window.end, window.nextIndex);
  }
  return samples;
}

/** Returns, by street tile id, the sequences of consecutive samples that lie in or near the tile. */
export function splitSamplesByTile(samples: readonly Coordinate[]): Map<number, Coordinate[][]> {
  const sequencesByTileId = new Map<number, Coordinate[][]>();
  samples.forEach((sample, index) => {
    for (const tileId of listTileIdsNear(sample, TILE_OVERLAP_METERS)) {
      const lastSequence = sequencesByTileId.get(tileId)?.at(-1);
      if (!lastSequence || lastSequence.at(-1) !== samples[index - 1]) {
        appendToMultimap(sequencesByTileId, tileId, [sample]);
      } else if (lastSequence.length === MAX_SEQUENCE_SAMPLE_COUNT) {
        appendToMultimap(sequencesByTileId, tileId, [...lastSequence.slice(-SEQUENCE_OVERLAP_SAMPLE_COUNT), sample]);
      } else {
        lastSequence.push(sample);
      }
    }
  });
  return sequencesByTileId;
}
