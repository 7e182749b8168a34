import { ActivityFileError } from './activity-file-error.ts';
import { MAX_SAMPLE_COUNT } from './limits.ts';

/** One unvalidated record of a file. A field is null when it is absent and NaN when it is not a number. */
export type FileSample = {
  recordedAt: number | null;
  lat: number | null;
  lon: number | null;
  elevationMeters: number | null;
  accuracyMeters: number | null;
  speedMetersPerSecond: number | null;
  /** Steps, strides or pedal revolutions: no format says which. */
  cadencePerMinute: number | null;
  cumulativeStepCount: number | null;
  /** Increases at each pause. */
  segmentIndex: number;
};

export type TimedSample = FileSample & { recordedAt: number };

/** What each format's reader extracts, before the normalization that all formats share. */
export type FileContent = {
  samples: FileSample[];
  title: string | null;
  sportName: string | null;
  utcOffsetMinutes: number | null;
  deviceDistanceMeters: number | null;
  deviceTimerSeconds: number | null;
  /** Whether this app wrote the file. Only such a file has `stepCount` and cumulative step counts. */
  isOwnExport: boolean;
  stepCount: number | null;
};

export function createFileContent(): FileContent {
  return {
    samples: [],
    title: null,
    sportName: null,
    utcOffsetMinutes: null,
    deviceDistanceMeters: null,
    deviceTimerSeconds: null,
    isOwnExport: false,
    stepCount: null,
  };
}

/** Appends an empty sample and returns it for the reader to fill. */
export function appendSample(content: FileContent, segmentIndex: number): FileSample {
  if (content.samples.length >= MAX_SAMPLE_COUNT) {
    throw new ActivityFileError('too_many_points', `file has more than ${MAX_SAMPLE_COUNT} samples`);
  }
  const sample = {
    recordedAt: null,
    lat: null,
    lon: null,
    elevationMeters: null,
    accuracyMeters: null,
    speedMetersPerSecond: null,
    cadencePerMinute: null,
    cumulativeStepCount: null,
    segmentIndex,
  };
  content.samples.push(sample);
  return sample;
}

/** Returns null for a value that is absent, not a number or outside [min, max]. */
export function getValueInRange(value: number | null, min: number, max: number): number | null {
  return typeof value === 'number' && value >= min && value <= max ? value : null;
}
