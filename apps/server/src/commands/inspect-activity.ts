import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { ACTIVITY_TYPES } from '@streetglow/core/activity';
import { parseActivityFile } from '../features/imports/parsers/activity-file.ts';
import { ActivityFileError, assertByteCount } from '../features/imports/parsers/activity-file-error.ts';
import { analyzeImportedActivity, type ImportedActivity } from '../features/imports/parsers/imported-activity.ts';
import { MAX_ACTIVITY_FILE_BYTES } from '../features/imports/parsers/limits.ts';
import { resolveArgumentPath } from './argument-path.ts';

const USAGE = 'Usage: npm run inspect-activity -- [--type run|walk|ride] [--step-count N] FILE';

type CommandOptions = { filePath: string; type: string | undefined; stepCount: number | undefined };

function parseCommandOptions(): CommandOptions {
  const { values, positionals } = parseArgs({
    options: { type: { type: 'string' }, 'step-count': { type: 'string' } },
    allowPositionals: true,
  });
  const { type, 'step-count': stepCountText } = values;
  const [fileName] = positionals;
  if (fileName === undefined || positionals.length > 1) throw new Error(USAGE);
  if (type !== undefined && !ACTIVITY_TYPES.some((activityType) => activityType === type)) {
    throw new Error(`--type must be one of ${ACTIVITY_TYPES.join(', ')}, received "${type}"`);
  }
  if (stepCountText !== undefined && !/^\d{1,9}$/.test(stepCountText)) {
    throw new Error(`--step-count must be an integer from 0 to 999999999, received "${stepCountText}"`);
  }
  return {
    filePath: resolveArgumentPath(fileName),
    type,
    stepCount: stepCountText === undefined ? undefined : Number(stepCountText),
  };
}

function replaceStepCount(activity: ImportedActivity, stepCount: number): ImportedActivity {
  return { ...activity, stepCount, points: activity.points.map((point) => ({ ...point, cumulativeStepCount: null })) };
}

async function inspectActivity({ filePath, type, stepCount }: CommandOptions): Promise<void> {
  assertByteCount((await stat(filePath)).size, MAX_ACTIVITY_FILE_BYTES);
  const parsedActivity = await parseActivityFile(await readFile(filePath), { sportName: type });
  const activity = stepCount === undefined ? parsedActivity : replaceStepCount(parsedActivity, stepCount);
  const { distanceMeters, movingSeconds, verified, unverifiedReason } = analyzeImportedActivity(activity).statistics;
  const pointCount = activity.points.length;
  console.log(JSON.stringify({ pointCount, distanceMeters, movingSeconds, verified, unverifiedReason }));
}

try {
  await inspectActivity(parseCommandOptions());
} catch (error) {
  if (!(error instanceof Error)) throw error;
  console.error(error instanceof ActivityFileError ? error.userMessage : error.message);
  process.exitCode = 1;
}
