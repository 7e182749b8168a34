import type { ActivityType, PointRange, TrackPoint } from './activity.ts';
import type { ActivityRecording } from './activity-analysis.ts';
import { groupByRecordingInterval } from './recording-intervals.ts';
import { selectVisibleSegments } from './visible-segments.ts';

type GpxActivity = ActivityRecording & { title: string | null };

/** The importer recognizes this app's files by their `creator`, and reads their steps instead of a cadence. */
export const GPX_CREATOR = 'Streetglow';

const GPX_TYPE_NAMES: Record<ActivityType, string> = { run: 'running', walk: 'walking', ride: 'cycling' };
const POINTS_PER_CHUNK = 500;
/** Everything outside XML 1.0's `Char` production, which not even a character reference can express. */
// oxlint-disable-next-line no-control-regex
const ILLEGAL_XML_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function escapeXmlText(text: string): string {
  return text.replace(ILLEGAL_XML_CHARACTERS, '').replace(/[&<>\r]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** `xsd:decimal` forbids the exponent that `String` uses below 1e-6. */
function formatDecimal(value: number): string {
  return value !== 0 && Math.abs(value) < 1e-6 ? value.toFixed(20) : String(value);
}

function formatElement(name: string, value: number | string | null): string {
  if (value === null) return '';
  return `<${name}>${typeof value === 'number' ? formatDecimal(value) : escapeXmlText(value)}</${name}>`;
}

function formatExtensions(elements: string): string {
  return elements === '' ? '' : `<extensions>${elements}</extensions>`;
}

function formatTrackPoint(point: TrackPoint): string {
  // The schema's longitude range excludes 180.
  const lon = point.lon === 180 ? -180 : point.lon;
  const elevation = formatElement('ele', point.elevationMeters);
  const time = `<time>${new Date(point.recordedAt).toISOString()}</time>`;
  const extensions = formatExtensions(
    formatElement('sg:accuracy', point.accuracyMeters) +
      formatElement('sg:speed', point.speedMetersPerSecond) +
      formatElement('sg:steps', point.cumulativeStepCount),
  );
  return `<trkpt lat="${formatDecimal(point.lat)}" lon="${formatDecimal(lon)}">${elevation}${time}${extensions}</trkpt>\n`;
}

/** Yields a GPX 1.1 document of every track point or, given `visibleRanges`, of the trimmed trace only. */
export function* generateGpxChunks(activity: GpxActivity, visibleRanges?: readonly PointRange[]): Generator<string> {
  const segments = visibleRanges
    ? selectVisibleSegments(activity, visibleRanges)
    : groupByRecordingInterval(activity.points);
  const extensions = formatExtensions(formatElement('sg:stepCount', visibleRanges ? null : activity.stepCount));

  yield '<?xml version="1.0" encoding="UTF-8"?>\n';
  yield `<gpx version="1.1" creator="${GPX_CREATOR}" xmlns="http://www.topografix.com/GPX/1/1" xmlns:sg="urn:streetglow:gpx:1">\n`;
  yield `<trk>${formatElement('name', activity.title)}<type>${GPX_TYPE_NAMES[activity.type]}</type>${extensions}\n`;
  for (const segment of segments) {
    yield '<trkseg>\n';
    for (let startIndex = 0; startIndex < segment.length; startIndex += POINTS_PER_CHUNK) {
      yield segment
        .slice(startIndex, startIndex + POINTS_PER_CHUNK)
        .map(formatTrackPoint)
        .join('');
    }
    yield '</trkseg>\n';
  }
  yield '</trk>\n</gpx>\n';
}

export function writeGpx(activity: GpxActivity, visibleRanges?: readonly PointRange[]): string {
  return [...generateGpxChunks(activity, visibleRanges)].join('');
}
