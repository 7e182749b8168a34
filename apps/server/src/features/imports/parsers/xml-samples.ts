import type { FileContent, FileSample } from './file-content.ts';

/** The elements of GPX, TCX and their vendor extensions. GPX's `hdop` is a ratio, not an accuracy in metres. */
const SAMPLE_FIELDS_BY_ELEMENT = new Map<string, Exclude<keyof FileSample, 'segmentIndex'>>([
  ['latitudedegrees', 'lat'],
  ['longitudedegrees', 'lon'],
  ['ele', 'elevationMeters'],
  ['altitudemeters', 'elevationMeters'],
  ['speed', 'speedMetersPerSecond'],
  ['cad', 'cadencePerMinute'],
  ['cadence', 'cadencePerMinute'],
  ['runcadence', 'cadencePerMinute'],
  ['steps', 'cumulativeStepCount'],
  ['accuracy', 'accuracyMeters'],
  ['accuracy_horizontal', 'accuracyMeters'],
  ['hacc', 'accuracyMeters'],
  ['horizontalaccuracy', 'accuracyMeters'],
  ['horizontal_accuracy', 'accuracyMeters'],
]);

const TIMESTAMP_PATTERN =
  /^(?<date>\d{4}-\d\d-\d\d)[T ](?<time>\d\d:\d\d:\d\d(?:\.\d+)?) ?(?:Z|UTC|(?<sign>[+-])(?<hours>\d\d):?(?<minutes>\d\d)?)?$/;

/** Returns null for absent or blank text, and NaN for text that is not a number. */
export function parseNumber(text: string | undefined): number | null {
  return text === undefined || text.trim() === '' ? null : Number(text);
}

/** Parses an ISO 8601 time. One without a zone is UTC, as GPX specifies; `Date.parse` would use the server's zone. */
function parseTimestamp(text: string): number | null {
  const groups = TIMESTAMP_PATTERN.exec(text)?.groups;
  if (!groups) return null;
  const zone = groups.sign ? `${groups.sign}${groups.hours}:${groups.minutes ?? '00'}` : 'Z';
  return Date.parse(`${groups.date}T${groups.time}${zone}`);
}

/** Returns null for a time in UTC, which says nothing about the local zone. */
function parseUtcOffsetMinutes(text: string): number | null {
  const groups = TIMESTAMP_PATTERN.exec(text)?.groups;
  if (!groups?.sign) return null;
  const minutes = Number(groups.hours) * 60 + Number(groups.minutes ?? 0);
  if (minutes === 0) return null;
  return groups.sign === '-' ? -minutes : minutes;
}

/** Stores a descendant element of a track point in `sample`. The first sample also sets the file's UTC offset. */
export function readSampleElement(content: FileContent, sample: FileSample, name: string, text: string): void {
  if (name === 'time') {
    sample.recordedAt = parseTimestamp(text);
    if (sample === content.samples[0]) content.utcOffsetMinutes = parseUtcOffsetMinutes(text);
  }
  const field = SAMPLE_FIELDS_BY_ELEMENT.get(name);
  if (field) sample[field] = parseNumber(text);
}
