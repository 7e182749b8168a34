import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createGpxFile, formatGpxPoints } from '../../test/activity-files.ts';

let callerDirectory: string;

beforeAll(() => {
  callerDirectory = mkdtempSync(join(tmpdir(), 'inspect-activity-'));
  writeFileSync(join(callerDirectory, 'run.gpx'), createGpxFile(formatGpxPoints(3, () => '<cad>85</cad>')));
  writeFileSync(join(callerDirectory, 'route.gpx'), createGpxFile('<trkpt lat="51" lon="12"/>'));
});

afterAll(() => rmSync(callerDirectory, { recursive: true }));

function runCommand(...commandArguments: string[]) {
  return spawnSync(process.execPath, [join(import.meta.dirname, 'inspect-activity.ts'), ...commandArguments], {
    env: { ...process.env, INIT_CWD: callerDirectory },
    encoding: 'utf8',
  });
}

describe('inspect-activity', () => {
  it("prints one JSON object for a file in the caller's directory", () => {
    expect(JSON.parse(runCommand('run.gpx').stdout)).toEqual({
      pointCount: 601,
      distanceMeters: expect.closeTo(1800),
      movingSeconds: 600,
      verified: true,
      unverifiedReason: null,
    });
  });

  it('replaces the cadence with --step-count', () => {
    expect(JSON.parse(runCommand('--step-count', '0', 'run.gpx').stdout).unverifiedReason).toBe('too_few_steps');
  });

  it('applies the rules of --type', () => {
    const { stdout } = runCommand('--type', 'ride', '--step-count', '1700', 'run.gpx');
    expect(JSON.parse(stdout).unverifiedReason).toBe('too_many_steps');
  });

  it.each([
    { commandArguments: ['route.gpx'], expectedMessage: 'This file has no timestamps' },
    { commandArguments: ['missing.gpx'], expectedMessage: 'no such file' },
    { commandArguments: [], expectedMessage: 'Usage:' },
    { commandArguments: ['--type', 'swim', 'run.gpx'], expectedMessage: '--type must be one of run, walk, ride' },
    { commandArguments: ['--step-count', '1.5', 'run.gpx'], expectedMessage: '--step-count must be an integer' },
  ])('exits with status 1 and $expectedMessage', ({ commandArguments, expectedMessage }) => {
    expect(runCommand(...commandArguments)).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});
