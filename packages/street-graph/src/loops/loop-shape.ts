import { createLocalProjection, type Coordinate, type PlanarPoint } from '@streetglow/core/geometry';
import { resampleLine } from '@streetglow/core/resampling';
import KDBush from 'kdbush';

/** Evenly spaced points of a closed line, on a plane whose origin is its start. */
export type LoopShape = { points: PlanarPoint[]; spatialIndex: KDBush };

const SAMPLE_SPACING_METERS = 20;
/** Includes the opposite sidewalk. */
const SAME_STREET_METERS = 25;
/** Points that are nearer along the loop belong to the same pass, as at a sharp corner. */
const MIN_PASS_SEPARATION_METERS = 80;

export function createLoopShape(line: readonly Coordinate[]): LoopShape {
  const points = resampleLine(line, SAMPLE_SPACING_METERS).map(createLocalProjection(line[0]!).project);
  const spatialIndex = new KDBush(points.length);
  for (const { x, y } of points) spatialIndex.add(x, y);
  return { points, spatialIndex: spatialIndex.finish() };
}

/** Returns the share of the length that follows a street for the second time. An out-and-back route has 0.5. */
export function computeRepeatedShare({ points, spatialIndex }: LoopShape): number {
  const minIndexGap = MIN_PASS_SEPARATION_METERS / SAMPLE_SPACING_METERS;
  // The upper limit exempts the loop's end, which meets its start.
  const isSeparatePass = (indexGap: number): boolean =>
    indexGap >= minIndexGap && indexGap < points.length - minIndexGap;
  const repeatedPoints = points.filter(({ x, y }, index) =>
    spatialIndex.within(x, y, SAME_STREET_METERS).some((otherIndex) => isSeparatePass(index - otherIndex)),
  );
  return repeatedPoints.length / points.length;
}

/** Returns the share of `shape` that follows the streets of `otherShape`, which must have the same start. */
export function computeOverlapShare(shape: LoopShape, otherShape: LoopShape): number {
  const sharedPoints = shape.points.filter(
    ({ x, y }) => otherShape.spatialIndex.within(x, y, SAME_STREET_METERS).length > 0,
  );
  return sharedPoints.length / shape.points.length;
}

/** Returns the enclosed area relative to that of a circle of the same length. */
export function computeRoundness({ points }: LoopShape): number {
  let signedArea = 0;
  for (let index = 1; index < points.length; index++) {
    signedArea += (points[index - 1]!.x * points[index]!.y - points[index]!.x * points[index - 1]!.y) / 2;
  }
  return (4 * Math.PI * Math.abs(signedArea)) / (points.length * SAMPLE_SPACING_METERS) ** 2;
}
