import type { PointRange } from './activity.ts';

/** Sorts ranges and merges those that share a point. Adjacent ranges stay apart: the edge between them is excluded. */
function normalizeRanges(ranges: readonly PointRange[]): PointRange[] {
  const sortedRanges = ranges
    .filter((range) => range.startIndex <= range.endIndex)
    .sort((first, second) => first.startIndex - second.startIndex);
  const mergedRanges: PointRange[] = [];
  for (const { startIndex, endIndex } of sortedRanges) {
    const previous = mergedRanges.at(-1);
    if (previous && startIndex <= previous.endIndex) previous.endIndex = Math.max(previous.endIndex, endIndex);
    else mergedRanges.push({ startIndex, endIndex });
  }
  return mergedRanges;
}

/** Returns ordered, disjoint ranges. The inputs may be unordered and overlapping. */
export function intersectRanges(first: readonly PointRange[], second: readonly PointRange[]): PointRange[] {
  const firstRanges = normalizeRanges(first);
  const secondRanges = normalizeRanges(second);
  const intersection: PointRange[] = [];
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < firstRanges.length && secondIndex < secondRanges.length) {
    const firstRange = firstRanges[firstIndex]!;
    const secondRange = secondRanges[secondIndex]!;
    const startIndex = Math.max(firstRange.startIndex, secondRange.startIndex);
    const endIndex = Math.min(firstRange.endIndex, secondRange.endIndex);
    if (startIndex <= endIndex) intersection.push({ startIndex, endIndex });
    if (firstRange.endIndex < secondRange.endIndex) firstIndex += 1;
    else secondIndex += 1;
  }
  return intersection;
}

type IndexedPoint = { pointIndex: number };

/** Returns the points of each range that contains any. `points` must be ordered by `pointIndex`. */
export function groupPointsByRange<Point extends IndexedPoint>(
  points: readonly Point[],
  ranges: readonly PointRange[],
): Point[][] {
  const groups: Point[][] = [];
  let cursor = 0;
  for (const { startIndex, endIndex } of normalizeRanges(ranges)) {
    while (cursor < points.length && points[cursor]!.pointIndex < startIndex) cursor += 1;
    const groupStart = cursor;
    while (cursor < points.length && points[cursor]!.pointIndex <= endIndex) cursor += 1;
    if (cursor > groupStart) groups.push(points.slice(groupStart, cursor));
  }
  return groups;
}

/** Returns the range from the first to the last of `points`, which must be non-empty. */
export function getPointRange(points: readonly IndexedPoint[]): PointRange {
  return { startIndex: points[0]!.pointIndex, endIndex: points.at(-1)!.pointIndex };
}
