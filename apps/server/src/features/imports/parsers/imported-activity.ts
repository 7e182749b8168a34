import { MAX_TITLE_CHARACTERS } from '@streetglow/api/contracts/activities';
import type { ActivityType, TrackPoint } from '@streetglow/core/activity';
import { analyzeActivity, type ActivityAnalysis, type ActivityRecording } from '@streetglow/core/activity-analysis';
import { SECOND_MS } from '@streetglow/core/clock';
import { assignStepCounts } from '@streetglow/core/steps';
import { accumulateTrack } from '@streetglow/core/track-accumulator';
import { ActivityFileError } from './activity-file-error.ts';
import { integrateCadence } from './cadence.ts';
import { getValueInRange, type FileContent } from './file-content.ts';
import { buildTrackPoints, normalizeStepCount, sortTimedSamples } from './sample-normalization.ts';
import { classifySport, inferActivityType } from './sports.ts';

/** What a source outside the file, such as Strava's activities.csv, says about it. It takes precedence. */
export type ActivityLabels = { title?: string | null; sportName?: string | null };

type IndoorTotals = { distanceMeters: number; movingSeconds: number };

export type ImportedActivity = ActivityRecording & {
  title: string | null;
  startedAt: number;
  endedAt: number;
  /** A UTC offset such as `+02:00`. Null when the file has UTC times only. */
  timeZone: string | null;
  /** True for a swim, a ski tour and the like. `type` is then inferred from the speed. */
  isOtherSport: boolean;
  /** The device's own totals. Null unless `points` is empty. */
  indoorTotals: IndoorTotals | null;
};

const MAX_UTC_OFFSET_MINUTES = 14 * 60;
const UTC_OFFSET_STEP_MINUTES = 15;
const MAX_INDOOR_METERS = 10_000_000;
const REPLACEMENT_CHARACTER = '\ufffd';

function normalizeTitle(title: string | null): string | null {
  const singleLine = (title ?? '')
    .toWellFormed()
    .replace(/\p{Control}+/gu, ' ')
    .trim();
  // A character has at most two UTF-16 code units.
  const characters = Array.from(singleLine.slice(0, 2 * MAX_TITLE_CHARACTERS));
  return characters.slice(0, MAX_TITLE_CHARACTERS).join('') || null;
}

/** The title is the only free text that is imported, so invalid UTF-8 elsewhere in the file is harmless. */
function getFileTitle({ title, isOwnExport }: FileContent): string | null {
  if (!isOwnExport && title?.includes(REPLACEMENT_CHARACTER)) {
    throw new ActivityFileError('not_utf8', 'title is not valid UTF-8');
  }
  return normalizeTitle(title);
}

function formatUtcOffset(utcOffsetMinutes: number | null): string | null {
  const offsetMinutes = getValueInRange(utcOffsetMinutes, -MAX_UTC_OFFSET_MINUTES, MAX_UTC_OFFSET_MINUTES);
  if (offsetMinutes === null) return null;
  const roundedMinutes = Math.round(offsetMinutes / UTC_OFFSET_STEP_MINUTES) * UTC_OFFSET_STEP_MINUTES;
  const hours = String(Math.floor(Math.abs(roundedMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(roundedMinutes) % 60).padStart(2, '0');
  return `${roundedMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** Uses the ride filters, whose speed limit admits every type. */
function measureMeanSpeed(points: readonly TrackPoint[]): number {
  const { distanceMeters, movingSeconds } = accumulateTrack('ride', points);
  return movingSeconds > 0 ? distanceMeters / movingSeconds : 0;
}

function getIndoorTotals(content: FileContent, elapsedSeconds: number): IndoorTotals {
  return {
    distanceMeters: getValueInRange(content.deviceDistanceMeters, 0, MAX_INDOOR_METERS) ?? 0,
    movingSeconds: Math.round(getValueInRange(content.deviceTimerSeconds, 1, elapsedSeconds) ?? elapsedSeconds),
  };
}

export function buildImportedActivity(content: FileContent, labels: ActivityLabels): ImportedActivity {
  const samples = sortTimedSamples(content.samples);
  const points = buildTrackPoints(samples, content.isOwnExport);
  const meanMetersPerSecond = measureMeanSpeed(points);
  const labelledSport = classifySport(labels.sportName ?? null);
  const fileSport = classifySport(content.sportName);
  const sport = labelledSport.type !== null || labelledSport.isOtherSport ? labelledSport : fileSport;

  function attachSteps(type: ActivityType): ActivityRecording {
    if (content.isOwnExport) return { type, points, stepCount: normalizeStepCount(content.stepCount) };
    // Without step data the activity is unverified, so simulated positions never add glow.
    if (labelledSport.isVirtual || fileSport.isVirtual) return { type, points, stepCount: null };
    // Pedal cadence is never steps.
    if (type === 'ride') return { type, points, stepCount: 0 };
    return { type, ...assignStepCounts({ points, samples: integrateCadence(samples, meanMetersPerSecond) }) };
  }

  const startedAt = samples[0]!.recordedAt;
  const endedAt = samples.at(-1)!.recordedAt;
  return {
    ...attachSteps(sport.type ?? inferActivityType(meanMetersPerSecond)),
    title: normalizeTitle(labels.title ?? null) ?? getFileTitle(content),
    startedAt,
    endedAt,
    timeZone: formatUtcOffset(content.utcOffsetMinutes),
    isOtherSport: sport.isOtherSport,
    indoorTotals: points.length === 0 ? getIndoorTotals(content, (endedAt - startedAt) / SECOND_MS) : null,
  };
}

/** Applies the rules of every activity, except that an indoor activity keeps the device's totals. */
export function analyzeImportedActivity(activity: ImportedActivity): ActivityAnalysis {
  const analysis = analyzeActivity(activity);
  return { ...analysis, statistics: { ...analysis.statistics, ...activity.indoorTotals } };
}
