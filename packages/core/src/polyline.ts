import polyline from '@mapbox/polyline';
import simplify from 'simplify-js';
import { computeDistanceMeters, createLocalProjection, type Coordinate } from './geometry.ts';

/** Bounds Douglas-Peucker's quadratic worst case and recursion depth, which laps of a track approach. */
const SIMPLIFICATION_CHUNK_SIZE = 1000;

/** Encodes with five decimals, which moves a vertex by less than a metre. */
export function encodePolyline(coordinates: readonly Coordinate[]): string {
  return polyline.encode(coordinates.map(({ lat, lon }) => [lat, lon]));
}

export function decodePolyline(text: string): Coordinate[] {
  return polyline.decode(text).map(([lat, lon]) => ({ lat, lon }));
}

export function computeLineLengthMeters(line: readonly Coordinate[]): number {
  let lengthMeters = 0;
  for (let index = 1; index < line.length; index += 1) {
    lengthMeters += computeDistanceMeters(line[index - 1]!, line[index]!);
  }
  return lengthMeters;
}

function simplifyChunk(chunk: readonly Coordinate[], toleranceMeters: number): Coordinate[] {
  const planarPoints = chunk.map(createLocalProjection(chunk[0]!).project);
  const keptPoints = new Set(simplify(planarPoints, toleranceMeters, true));
  return chunk.filter((_coordinate, index) => keptPoints.has(planarPoints[index]!));
}

/** Returns a subset of the vertex objects of `line`, including both ends, that stays within `toleranceMeters` of it. */
export function simplifyLine(line: readonly Coordinate[], toleranceMeters: number): Coordinate[] {
  const simplifiedLine = line.slice(0, 1);
  for (let startIndex = 0; startIndex < line.length - 1; startIndex += SIMPLIFICATION_CHUNK_SIZE) {
    const chunk = line.slice(startIndex, startIndex + SIMPLIFICATION_CHUNK_SIZE + 1);
    simplifiedLine.push(...simplifyChunk(chunk, toleranceMeters).slice(1));
  }
  return simplifiedLine;
}
