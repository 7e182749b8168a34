import type { PlanarPoint } from '@streetglow/core/geometry';
import { decodePolyline } from '@streetglow/core/polyline';
import { interpolateChord, listChords, type Chord } from '../chords.ts';
import { createTileProjection, encodeTileLine, type TileProjection } from '../tile-grid.ts';
import { createGlowCoverage } from './glow-coverage.ts';
import { createMeanPositionFinder, type MeanPosition } from './mean-position.ts';
import type { PublishedSegment } from './published-segment.ts';

type DerivationOptions = {
  tileId: number;
  minUserCount: number;
  contributions: readonly { userId: string; offNetworkLines: readonly string[] }[];
  /** The lines whose pieces may become segments. Earlier ones take precedence. */
  seedLines: readonly string[];
  /** Glow that the new segments must not duplicate. */
  existingSegments: readonly PublishedSegment[];
};

/** Pieces in one cell with one heading have the same mean, so the work per tile is bounded by its area. */
const SEED_CELL_METERS = 8;
const SEED_HEADING_COUNT = 6;

function getSeedCell(chord: Chord): string {
  const { x, y } = interpolateChord(chord, 0.5);
  const halfTurns = Math.atan2(chord.end.y - chord.start.y, chord.end.x - chord.start.x) / Math.PI + 1;
  const heading = Math.round(halfTurns * SEED_HEADING_COUNT) % SEED_HEADING_COUNT;
  return `${Math.round(x / SEED_CELL_METERS)} ${Math.round(y / SEED_CELL_METERS)} ${heading}`;
}

/** Liang-Barsky clipping. The neighbouring tile derives and publishes the rest of the chord. */
function clipChordToTile(chord: Chord, projection: TileProjection): Chord | null {
  let startFraction = 0;
  let endFraction = 1;
  const axes = [
    { start: chord.start.x, end: chord.end.x, limit: projection.halfWidthMeters },
    { start: chord.start.y, end: chord.end.y, limit: projection.halfHeightMeters },
  ];
  for (const { start, end, limit } of axes) {
    if (start === end && Math.abs(start) <= limit) continue;
    const borderFractions = [(-limit - start) / (end - start), (limit - start) / (end - start)];
    startFraction = Math.max(startFraction, Math.min(...borderFractions));
    endFraction = Math.min(endFraction, Math.max(...borderFractions));
  }
  if (startFraction >= endFraction) return null;
  return { start: interpolateChord(chord, startFraction), end: interpolateChord(chord, endFraction) };
}

/** Identifies a derived segment by the square metre of its midpoint. */
function getDerivedSegmentKey(chord: Chord, { halfWidthMeters, halfHeightMeters }: TileProjection): number {
  const { x, y } = interpolateChord(chord, 0.5);
  const columnCount = Math.ceil(2 * halfWidthMeters) + 1;
  return -1 - (Math.round(y + halfHeightMeters) * columnCount + Math.round(x + halfWidthMeters));
}

/** Whether any piece of the lines lacks glow. If none does, `deriveSegments` finds nothing along them. */
export function hasUncoveredPiece(
  options: Pick<DerivationOptions, 'tileId' | 'seedLines' | 'existingSegments'>,
): boolean {
  const projection = createTileProjection(options.tileId);
  const coverage = createGlowCoverage(options.existingSegments, projection);
  return options.seedLines
    .flatMap((line) => listChords(decodePolyline(line).map(projection.project)))
    .some((chord) => clipChordToTile(chord, projection) && !coverage.isCovered(chord));
}

/** Derives segments where at least `minUserCount` users left the street network together, at their mean position. */
export function deriveSegments(options: DerivationOptions): PublishedSegment[] {
  const { tileId, minUserCount, contributions, seedLines, existingSegments } = options;
  const traces = contributions.filter((contribution) => contribution.offNetworkLines.length > 0);
  if (seedLines.length === 0 || new Set(traces.map((trace) => trace.userId)).size < minUserCount) return [];

  const projection = createTileProjection(tileId);
  const projectLine = (line: string): PlanarPoint[] => decodePolyline(line).map(projection.project);
  const findMeanPosition = createMeanPositionFinder(
    traces.flatMap(({ userId, offNetworkLines }) =>
      offNetworkLines.flatMap((line) =>
        listChords(projectLine(line)).map(({ start, end }) => ({ start, end, userId })),
      ),
    ),
  );
  const coverage = createGlowCoverage(existingSegments, projection);
  const rejectedSeedCells = new Set<string>();
  const usedKeys = new Set(existingSegments.map((segment) => segment.key));
  const segments: PublishedSegment[] = [];

  function addSegment(meanChord: Chord, userCount: number): void {
    coverage.addDerivedChord(meanChord);
    const chord = clipChordToTile(meanChord, projection);
    if (!chord) return;
    const key = getDerivedSegmentKey(chord, projection);
    if (usedKeys.has(key)) return;
    usedKeys.add(key);
    const geometry = encodeTileLine(tileId, [chord.start, chord.end].map(projection.unproject));
    segments.push({ key, name: null, geometry, userCount });
  }

  for (const line of seedLines) {
    const points = projectLine(line);
    const meanPositions: MeanPosition[] = [];
    const getMeanPosition = (index: number): MeanPosition => {
      const point = points[index]!;
      const direction = { start: points[index - 1] ?? point, end: points[index + 1] ?? point };
      return (meanPositions[index] ??= findMeanPosition(point, direction));
    };

    listChords(points).forEach((seedChord, index) => {
      if (coverage.isCovered(seedChord) || rejectedSeedCells.has(getSeedCell(seedChord))) return;
      const start = getMeanPosition(index);
      const end = getMeanPosition(index + 1);
      const meanChord = { start: start.point, end: end.point };
      const userCount = start.userIds.intersection(end.userIds).size;
      if (userCount >= minUserCount && !coverage.isCovered(meanChord)) addSegment(meanChord, userCount);
      else rejectedSeedCells.add(getSeedCell(seedChord));
    });
  }
  return segments;
}
