import { describe, expect, it } from 'vitest';
import { createGpxFile, formatGpxPoints } from '../../../../test/activity-files.ts';
import { parseActivityFile } from './activity-file.ts';

async function countSteps(sportName: string, metersPerSecond: number, getCadence: (seconds: number) => number | null) {
  const points = formatGpxPoints(metersPerSecond, (seconds) => `<cad>${getCadence(seconds) ?? ''}</cad>`);
  return (await parseActivityFile(createGpxFile(points), { sportName })).stepCount;
}

describe('steps from ten minutes of cadence', () => {
  it.each([
    { sportName: 'run', metersPerSecond: 3, cadence: 88, expectedCount: 1760 },
    { sportName: 'run', metersPerSecond: 3, cadence: 176, expectedCount: 1760 },
    { sportName: 'walk', metersPerSecond: 1.3, cadence: 53, expectedCount: 1060 },
    { sportName: 'walk', metersPerSecond: 1.3, cadence: 106, expectedCount: 1060 },
    { sportName: 'ride', metersPerSecond: 7, cadence: 90, expectedCount: 0 },
  ])(
    'are $expectedCount for a $sportName at $cadence a minute',
    async ({ sportName, metersPerSecond, cadence, expectedCount }) => {
      expect(await countSteps(sportName, metersPerSecond, () => cadence)).toBe(expectedCount);
    },
  );

  it('hold a cadence that only every tenth point has', async () => {
    expect(await countSteps('run', 3, (seconds) => (seconds % 10 === 0 ? 88 : null))).toBe(1760);
  });

  it.each([
    { name: 'absent', getCadence: () => null },
    { name: 'always zero', getCadence: () => 0 },
    { name: 'marked invalid', getCadence: () => 255 },
    { name: 'lost after two minutes', getCadence: (seconds: number) => (seconds < 120 ? 88 : null) },
  ])('are unknown when the cadence is $name', async ({ getCadence }) => {
    expect(await countSteps('run', 3, getCadence)).toBeNull();
  });
});
