import { computeDistanceMeters } from '@streetglow/core/geometry';
import { buildOffsetLine } from '@streetglow/dev/streets/street-grid.ts';
import { expect, it } from 'vitest';
import { sampleLine, splitSamplesByTile } from './trace-sampling.ts';

const ORIGIN = { lat: 51, lon: 12 };

it('samples sparse fixes every 20 m', () => {
  const samples = sampleLine(buildOffsetLine(ORIGIN, '0,0 85,0'));

  expect(samples.map((sample) => Math.round(computeDistanceMeters(ORIGIN, sample)))).toEqual([10, 30, 50, 70]);
});

it('collapses the jitter of a standstill into one sample', () => {
  expect(sampleLine(buildOffsetLine(ORIGIN, `${'0,0 8,3 -5,6 '.repeat(50)}25,0`))).toHaveLength(1);
});

it('assigns samples near a pole to no tile', () => {
  expect(splitSamplesByTile([{ lat: 89.9999, lon: 0 }]).size).toBe(0);
});

it('splits more than 500 samples in one tile into overlapping sequences', () => {
  const samples = Array.from({ length: 600 }, () => ({ ...ORIGIN }));

  const [sequences] = splitSamplesByTile(samples).values();

  expect(sequences!.map((sequence) => sequence.length)).toEqual([500, 110]);
});
