import {
  computeDistanceMeters,
  interpolateCoordinate,
  METERS_PER_LATITUDE_DEGREE,
  offsetCoordinate,
  type Coordinate,
} from '@streetglow/core/geometry';
import { computeLineLengthMeters, simplifyLine } from '@streetglow/core/polyline';
import type { GlowLine } from './glow-line.ts';
import { joinIntoStrokes, type Stroke } from './strokes.ts';

type GeneralizationOptions = {
  /** The size of the smallest visible detail. */
  pixelMeters: number;
  maxLineCount: number;
  /** Adjacent lines of one level are merged. */
  getLevel(userCount: number): number;
  /** The length that a stroke ending at `point` is assumed to have beyond it. */
  estimateContinuationMeters?(point: Coordinate): number;
};

/** Consecutive lines of a stroke. `weight` is the sum of length × log(1 + user count). */
type Section = { lines: GlowLine[]; lengthMeters: number; weight: number };

/** A shorter change of level would read as a speck on the line. */
const MIN_SECTION_PIXELS = 20;
const MIN_SECTION_METERS = 40;

/** With 1, long dim country roads would displace the shorter bright streets of a city centre. */
const INTENSITY_EXPONENT = 3;

const CELL_PIXELS = 2;
/** A stroke that mostly overlaps higher-ranked ones is invisible, so its slot goes to another place. */
const MIN_UNOCCUPIED_RATIO = 0.25;

function createSection(line: GlowLine): Section {
  const lengthMeters = computeLineLengthMeters(line.points);
  return { lines: [line], lengthMeters, weight: lengthMeters * Math.log1p(line.userCount) };
}

/** The count whose intensity is the length-weighted mean intensity of the section. */
function computeMeanUserCount({ weight, lengthMeters }: Section): number {
  return Math.expm1(weight / lengthMeters);
}

function mergeSections(sections: Section[], shouldMerge: (previous: Section, next: Section) => boolean): Section[] {
  const mergedSections: Section[] = [];
  for (const section of sections) {
    const previous = mergedSections.at(-1);
    if (previous && shouldMerge(previous, section)) {
      previous.lines.push(...section.lines);
      previous.lengthMeters += section.lengthMeters;
      previous.weight += section.weight;
    } else {
      mergedSections.push(section);
    }
  }
  return mergedSections;
}

function splitByLevel(stroke: Stroke, { pixelMeters, getLevel }: GeneralizationOptions): Section[] {
  const minMeters = Math.max(MIN_SECTION_METERS, MIN_SECTION_PIXELS * pixelMeters);
  const hasSameLevel = (first: Section, second: Section): boolean =>
    getLevel(computeMeanUserCount(first)) === getLevel(computeMeanUserCount(second));
  const isEitherShort = (first: Section, second: Section): boolean =>
    Math.min(first.lengthMeters, second.lengthMeters) < minMeters;

  const levelSections = mergeSections(stroke.map(createSection), hasSameLevel);
  // Short sections first merge with each other, so that a long one does not absorb a whole series of them.
  const groupedSections = mergeSections(
    levelSections,
    (first, second) => Math.max(first.lengthMeters, second.lengthMeters) < minMeters,
  );
  return mergeSections(groupedSections, (first, second) => isEitherShort(first, second) || hasSameLevel(first, second));
}

/** Returns a stroke's length × intensity³ for each polyline that it takes up. */
function computeImportance(sections: readonly Section[], options: GeneralizationOptions): number {
  const { estimateContinuationMeters = () => 0 } = options;
  let importance = 0;
  for (const section of sections) {
    let { lengthMeters } = section;
    if (section === sections[0]) lengthMeters += estimateContinuationMeters(section.lines[0]!.points[0]!);
    if (section === sections.at(-1)) lengthMeters += estimateContinuationMeters(section.lines.at(-1)!.points.at(-1)!);
    importance += lengthMeters * Math.log1p(computeMeanUserCount(section)) ** INTENSITY_EXPONENT;
  }
  return importance / sections.length;
}

function simplifySection(section: Section, pixelMeters: number): GlowLine {
  const { segmentId, points: firstPoints } = section.lines[0]!;
  const start = firstPoints[0]!;
  const points = simplifyLine([start, ...section.lines.flatMap((line) => line.points.slice(1))], pixelMeters);
  const userCount = computeMeanUserCount(section);
  if (computeLineLengthMeters(points) > 0) return { segmentId, userCount, points };
  // A loop smaller than a pixel collapses to its start, and maps do not draw a line without length.
  return { segmentId, userCount, points: [start, offsetCoordinate(start, 0, pixelMeters)] };
}

function listCells(lines: readonly GlowLine[], cellMeters: number): Set<number> {
  const cellDegrees = cellMeters / METERS_PER_LATITUDE_DEGREE;
  const columnCount = Math.ceil(360 / cellDegrees);
  const cells = new Set<number>();
  for (const { points } of lines) {
    for (let index = 1; index < points.length; index++) {
      const stepCount = Math.ceil(computeDistanceMeters(points[index - 1]!, points[index]!) / cellMeters);
      for (let step = 0; step < stepCount; step++) {
        const { lat, lon } = interpolateCoordinate(points[index - 1]!, points[index]!, (step + 0.5) / stepCount);
        cells.add(Math.floor(lat / cellDegrees) * columnCount + Math.floor(lon / cellDegrees));
      }
    }
  }
  return cells;
}

/**
 * Merges, simplifies and selects lines for one scale. Whole strokes are ranked, and kept or dropped
 * together, so the limit never opens a gap in a line.
 */
export function generalizeLines(lines: readonly GlowLine[], options: GeneralizationOptions): GlowLine[] {
  const { pixelMeters, maxLineCount } = options;
  const rankedStrokes = joinIntoStrokes(lines)
    .map((stroke) => {
      const sections = splitByLevel(stroke, options);
      return { sections, importance: computeImportance(sections, options) };
    })
    .sort((first, second) => second.importance - first.importance);

  const selectedLines: GlowLine[] = [];
  const occupiedCells = new Set<number>();
  for (const { sections } of rankedStrokes) {
    if (selectedLines.length > 0 && selectedLines.length + sections.length > maxLineCount) continue;
    const strokeLines = sections.slice(0, maxLineCount).map((section) => simplifySection(section, pixelMeters));
    const cells = listCells(strokeLines, CELL_PIXELS * pixelMeters);
    if (cells.difference(occupiedCells).size < cells.size * MIN_UNOCCUPIED_RATIO) continue;
    cells.forEach((cell) => occupiedCells.add(cell));
    selectedLines.push(...strokeLines);
  }
  return selectedLines;
}
