import type { LocalProjection } from '@streetglow/core/geometry';
import { decodePolyline } from '@streetglow/core/polyline';
import type { Chord } from '../chords.ts';
import type { SegmentShape } from '../segments/segment-tile.ts';

export type PublishedSegment = SegmentShape & { userCount: number };

export function formatSegmentId(tileId: number, segmentKey: number): string {
  return `${tileId}:${segmentKey}`;
}

export function computeIntensity(userCount: number, maxUserCount: number): number {
  return Math.min(1, Math.log1p(userCount) / Math.log1p(maxUserCount));
}

export function projectSegment({ geometry }: Pick<SegmentShape, 'geometry'>, { project }: LocalProjection): Chord {
  const line = decodePolyline(geometry);
  return { start: project(line[0]!), end: project(line.at(-1)!) };
}
