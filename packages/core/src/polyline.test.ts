import { describe, expect, it } from 'vitest';
import { getPosition } from '../test/tracks.ts';
import { decodePolyline, encodePolyline, simplifyLine } from './polyline.ts';

describe('encodePolyline', () => {
  it('keeps five decimals across the antimeridian', () => {
    const line = [
      { lat: -16.80001, lon: 179.99999 },
      { lat: -16.80002, lon: -179.99998 },
    ];
    expect(decodePolyline(encodePolyline(line))).toEqual(line);
  });
});

describe('simplifyLine', () => {
  it.each([
    { deviationMeters: 4, expectedVertexCount: 2 },
    { deviationMeters: 6, expectedVertexCount: 3 },
  ])(
    'keeps $expectedVertexCount vertices of a $deviationMeters m bend at 5 m',
    ({ deviationMeters, expectedVertexCount }) => {
      const line = [getPosition(0), getPosition(100, deviationMeters), getPosition(200)];
      expect(simplifyLine(line, 5)).toHaveLength(expectedVertexCount);
    },
  );

  it.each([{ line: [] }, { line: [getPosition(0)] }])(
    'returns a line of $line.length vertices unchanged',
    ({ line }) => {
      expect(simplifyLine(line, 5)).toEqual(line);
    },
  );

  it('keeps every corner of a zigzag of 50,000 vertices', () => {
    const line = Array.from({ length: 50_000 }, (_, index) => getPosition(index * 20, (index % 2) * 40));
    expect(simplifyLine(line, 1)).toHaveLength(50_000);
  });
});
