import type { TrackPoint } from '@streetglow/core/activity';
import { METERS_PER_LATITUDE_DEGREE } from '@streetglow/core/geometry';
import { buildStraightRoute } from '@streetglow/dev/simulation/routes.ts';
import { simulateTrackPoints } from '@streetglow/dev/simulation/track-points.ts';

export const FILE_STARTED_AT = Date.UTC(2026, 4, 1, 8);

export function simulateFileRun(lengthMeters = 600): { type: 'run'; points: TrackPoint[]; stepCount: number } {
  const route = buildStraightRoute({ start: { lat: 51.335, lon: 12.362 }, lengthMeters });
  return { type: 'run', ...simulateTrackPoints({ route, movement: 'run', startedAt: FILE_STARTED_AT }) };
}

export function formatGpxPoint(seconds: number, { lat = 51, lon = 12, extensions = '' } = {}): string {
  const time = new Date(FILE_STARTED_AT + seconds * 1000).toISOString();
  return `<trkpt lat="${lat}" lon="${lon}"><time>${time}</time><extensions>${extensions}</extensions></trkpt>\n`;
}

/** Returns 601 points that lead north for ten minutes. */
export function formatGpxPoints(metersPerSecond = 3, getExtensions = (_seconds: number) => ''): string {
  return Array.from({ length: 601 }, (_, seconds) => {
    const lat = 51 + (seconds * metersPerSecond) / METERS_PER_LATITUDE_DEGREE;
    return formatGpxPoint(seconds, { lat, extensions: getExtensions(seconds) });
  }).join('');
}

/** Returns another app's GPX file with one track segment. */
export function createGpxFile(points: string, trackElements = ''): Buffer {
  return Buffer.from(
    `<?xml version="1.0"?>\n<gpx version="1.1">\n<trk>${trackElements}<trkseg>\n${points}</trkseg></trk>\n</gpx>\n`,
  );
}
