import { MINUTE_MS, SECOND_MS } from '@streetglow/core/clock';
import FitParser, { type ParsedFit } from 'fit-file-parser';
import { ActivityFileError, assertByteCount } from './activity-file-error.ts';
import { appendSample, createFileContent, type FileContent } from './file-content.ts';
import { countFitMessages } from './fit-message-count.ts';
import { MAX_FIT_FILE_BYTES, MAX_FIT_MESSAGE_COUNT } from './limits.ts';

type Pause = { stoppedAt: number; resumedAt: number };

const TIMER_STOP_EVENT_TYPES = new Set<unknown>(['stop', 'stop_all', 'stop_disable', 'stop_disable_all']);

/** Devices stamp the first record after a pause up to this long before the timer's start event. */
const RESUME_TOLERANCE_MS = 2 * SECOND_MS;

export function isFitFile(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(8, 12)) === '.FIT';
}

function assertWithinLimits(bytes: Uint8Array): void {
  assertByteCount(bytes.length, MAX_FIT_FILE_BYTES);
  const { messageCount, fieldCount } = countFitMessages(bytes);
  if (messageCount > MAX_FIT_MESSAGE_COUNT) {
    const message = `messageCount must be at most ${MAX_FIT_MESSAGE_COUNT}, received ${messageCount}`;
    throw new ActivityFileError('too_many_points', message);
  }
  if (fieldCount > bytes.length) {
    throw new ActivityFileError('malformed_file', `${fieldCount} fields cannot fit in ${bytes.length} bytes`);
  }
}

async function decodeFit(bytes: Uint8Array): Promise<ParsedFit> {
  try {
    return await new FitParser().parseAsync(Buffer.from(bytes));
  } catch (cause) {
    throw new ActivityFileError('malformed_file', 'FIT decoding failed', { cause });
  }
}

/** A file defines its own field types, so a timestamp field need not decode to a `Date`. */
function getTimeMs(timestamp: unknown): number {
  return timestamp instanceof Date ? timestamp.getTime() : NaN;
}

function sortByTimestamp<Message extends { timestamp?: Date }>(messages: Message[] = []): Message[] {
  return messages
    .filter((message) => Number.isFinite(getTimeMs(message.timestamp)))
    .sort((first, second) => getTimeMs(first.timestamp) - getTimeMs(second.timestamp));
}

function findPauses(fit: ParsedFit): Pause[] {
  const pauses: Pause[] = [];
  let stoppedAt: number | null = null;
  for (const event of sortByTimestamp(fit.events)) {
    if (event.event !== 'timer') continue;
    if (TIMER_STOP_EVENT_TYPES.has(event.event_type)) stoppedAt ??= getTimeMs(event.timestamp);
    if (event.event_type === 'start' && stoppedAt !== null) {
      pauses.push({ stoppedAt, resumedAt: getTimeMs(event.timestamp) });
      stoppedAt = null;
    }
  }
  return pauses.filter((pause) => pause.resumedAt > pause.stoppedAt);
}

function isAfterPause(recordedAt: number, pause: Pause): boolean {
  return recordedAt > pause.stoppedAt && recordedAt >= pause.resumedAt - RESUME_TOLERANCE_MS;
}

/** Skips the records that some devices write while the timer is stopped. */
function appendRecords(content: FileContent, fit: ParsedFit): void {
  const pauses = findPauses(fit);
  let pauseIndex = 0;
  for (const record of sortByTimestamp(fit.records)) {
    const recordedAt = getTimeMs(record.timestamp);
    while (pauseIndex < pauses.length && isAfterPause(recordedAt, pauses[pauseIndex]!)) pauseIndex += 1;
    const nextPause = pauses[pauseIndex];
    if (nextPause && recordedAt > nextPause.stoppedAt) continue;

    const sample = appendSample(content, pauseIndex);
    sample.recordedAt = recordedAt;
    sample.lat = record.position_lat ?? null;
    sample.lon = record.position_long ?? null;
    sample.elevationMeters = record.enhanced_altitude ?? record.altitude ?? null;
    sample.accuracyMeters = record.gps_accuracy ?? null;
    sample.speedMetersPerSecond = record.enhanced_speed ?? record.speed ?? null;
    sample.cadencePerMinute = record.cadence ?? null;
  }
}

export async function readFitFile(bytes: Uint8Array): Promise<FileContent> {
  assertWithinLimits(bytes);
  const fit = await decodeFit(bytes);
  if (fit.file_ids?.[0]?.type === 'course') throw new ActivityFileError('planned_route', 'FIT file type is course');

  const content = createFileContent();
  appendRecords(content, fit);
  const session = fit.sessions?.[0];
  const sport = session ?? fit.sports?.[0];
  content.sportName = sport ? [sport.sport, sport.sub_sport].join(' ') : null;
  content.deviceDistanceMeters = session?.total_distance ?? null;
  content.deviceTimerSeconds = session?.total_timer_time ?? null;
  const activity = fit.messages?.activity?.[0];
  content.utcOffsetMinutes = (getTimeMs(activity?.local_timestamp) - getTimeMs(activity?.timestamp)) / MINUTE_MS;
  return content;
}
