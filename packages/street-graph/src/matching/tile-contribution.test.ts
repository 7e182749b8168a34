import { createTileLoader, matchTraces } from '@streetglow/dev/streets/in-memory-glow.ts';
import { buildOffsetLine, createWay } from '@streetglow/dev/streets/street-grid.ts';
import { describe, expect, it } from 'vitest';
import type { WayRecord } from '../map-records.ts';

const ORIGIN = { lat: 51, lon: 12 };

/** Returns the name of each named segment on which the trace counts. */
function listCountedNames(ways: WayRecord[], traceOffsets: string): string[] {
  const loadTile = createTileLoader(ways);
  const trace = { userId: 'user', lines: [buildOffsetLine(ORIGIN, traceOffsets)] };
  return [...matchTraces(loadTile, [trace])].flatMap(([tileId, [contribution]]) => {
    const shapes = loadTile(tileId).shapes.filter((shape) => contribution!.segmentKeys.includes(shape.key));
    return shapes.flatMap((shape) => shape.name ?? []);
  });
}

describe('where a street divides into two that are 40 m apart for four segments', () => {
  const ways = [
    createWay(ORIGIN, '0,0 400,0'),
    createWay(ORIGIN, '450,20 400,0 450,-20'),
    createWay(ORIGIN, '450,20 545,20', { name: 'North' }),
    createWay(ORIGIN, '450,-20 545,-20', { name: 'South' }),
    createWay(ORIGIN, '545,20 595,0 545,-20'),
    createWay(ORIGIN, '595,0 1000,0'),
  ];
  const nearerToNorth = '400,0 450,2 545,2 595,0';

  it('a trace midway between them counts on neither', () => {
    expect(listCountedNames(ways, '0,0 1000,0')).toEqual([]);
  });

  it('a trace that is precise elsewhere counts on the nearer one', () => {
    expect(listCountedNames(ways, `0,0 ${nearerToNorth} 1000,0`)).toEqual(['North', 'North', 'North', 'North']);
  });

  it('a trace that is noisy elsewhere counts on neither', () => {
    const noisyOffsets = `0,0 60,30 150,-30 240,30 330,-30 ${nearerToNorth} 660,30 750,-30 840,30 930,-30 1000,0`;

    expect(listCountedNames(ways, noisyOffsets)).toEqual([]);
  });
});

describe('on the only street nearby', () => {
  const ways = [
    createWay(ORIGIN, '0,0 490,0'),
    createWay(ORIGIN, '490,0 510,0', { name: 'Middle' }),
    createWay(ORIGIN, '510,0 1000,0'),
  ];

  it('a trace counts during an excursion of 30 m', () => {
    expect(listCountedNames(ways, '0,0 400,0 480,30 520,30 600,0 1000,0')).toEqual(['Middle']);
  });

  it('a trace does not count during an excursion of 50 m', () => {
    expect(listCountedNames(ways, '0,0 400,0 480,50 520,50 600,0 1000,0')).toEqual([]);
  });
});

it('closing a gap does not count a road 34 m from the path', () => {
  // The 30 m footway is the shortest route between the ends of the counted streets, and it covers the road.
  const ways = [
    createWay(ORIGIN, '0,0 1000,0', { highway: 'footway' }),
    createWay(ORIGIN, '0,17 485,17'),
    createWay(ORIGIN, '485,17 515,17', { highway: 'footway' }),
    createWay(ORIGIN, '515,17 1000,17'),
    createWay(ORIGIN, '490,34 510,34', { name: 'Road' }),
  ];

  expect(listCountedNames(ways, '0,0 1000,0')).toEqual([]);
});
