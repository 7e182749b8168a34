import type { TileContribution } from '../matching/tile-contribution.ts';
import type { SegmentShape } from '../segments/segment-tile.ts';
import { deriveSegments, hasUncoveredPiece } from './derived-segments.ts';
import type { PublishedSegment } from './published-segment.ts';

export type UserContribution = TileContribution & { userId: string };

type TileData = {
  tileId: number;
  shapes: readonly SegmentShape[];
  /** In a fixed order, so that the result depends on nothing but the activities that still count. */
  contributions: readonly UserContribution[];
  minUserCount: number;
};

function countUsersBySegmentKey(contributions: readonly UserContribution[]): Map<number, number> {
  const userCountByKey = new Map<number, number>();
  for (const userContributions of Map.groupBy(contributions, (contribution) => contribution.userId).values()) {
    for (const key of new Set(userContributions.flatMap((contribution) => contribution.segmentKeys))) {
      userCountByKey.set(key, (userCountByKey.get(key) ?? 0) + 1);
    }
  }
  return userCountByKey;
}

function listStreetSegments({ shapes, contributions, minUserCount }: TileData): PublishedSegment[] {
  const userCountByKey = countUsersBySegmentKey(contributions);
  const segments: PublishedSegment[] = [];
  for (const shape of shapes) {
    const userCount = userCountByKey.get(shape.key) ?? 0;
    if (userCount >= minUserCount) segments.push({ ...shape, userCount });
  }
  return segments;
}

/** Returns every street segment and derived segment of the tile that has enough distinct users. */
export function computeTileSegments(tileData: TileData): PublishedSegment[] {
  const streetSegments = listStreetSegments(tileData);
  const seedLines = tileData.contributions.flatMap((contribution) => contribution.offNetworkLines);
  return [...streetSegments, ...deriveSegments({ ...tileData, seedLines, existingSegments: streetSegments })];
}

/** Returns what of a contribution does not glow yet, or null if all of it does. */
export function removePublishedParts(
  tileId: number,
  contribution: TileContribution,
  publishedSegments: readonly PublishedSegment[],
): TileContribution | null {
  const publishedKeys = new Set(publishedSegments.map((segment) => segment.key));
  const segmentKeys = contribution.segmentKeys.filter((key) => !publishedKeys.has(key));
  const seedLines = contribution.offNetworkLines;
  if (seedLines.length > 0 && hasUncoveredPiece({ tileId, seedLines, existingSegments: publishedSegments })) {
    return { segmentKeys, offNetworkLines: seedLines };
  }
  return segmentKeys.length > 0 ? { segmentKeys, offNetworkLines: [] } : null;
}

/**
 * Returns the segments along `unpublishedPart` that have enough distinct users. `tileData` needs only the
 * contributions that overlap that part.
 */
export function computeNewSegments(
  tileData: TileData,
  unpublishedPart: TileContribution,
  publishedSegments: readonly PublishedSegment[],
): PublishedSegment[] {
  const unpublishedKeys = new Set(unpublishedPart.segmentKeys);
  const streetSegments = listStreetSegments(tileData).filter((segment) => unpublishedKeys.has(segment.key));
  const existingSegments = [...publishedSegments, ...streetSegments];
  const derivedSegments = deriveSegments({ ...tileData, seedLines: unpublishedPart.offNetworkLines, existingSegments });
  return [...streetSegments, ...derivedSegments];
}
