import type { ActivityType, TrackPoint } from '@streetglow/core/activity';
import { MINUTE_MS } from '@streetglow/core/clock';
import { groupByRecordingInterval } from '@streetglow/core/recording-intervals';
import { FitBaseType, FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';

type WatchActivity = {
  type: ActivityType;
  points: readonly TrackPoint[];
  /** Strides or pedal revolutions. */
  cadencePerMinute?: number;
};

type FitOptions = WatchActivity & {
  /** Omits the positions and stores this distance as the session's total. */
  indoorMeters?: number;
  utcOffsetMinutes?: number;
  pauses?: { stoppedAt: number; resumedAt: number }[];
  fileType?: keyof typeof FIT_FILE_TYPES;
};

// These numbers, and the field numbers below, come from the FIT profile.
const FIT_MESSAGES = { fileId: 0, session: 18, record: 20, event: 21, activity: 34 };
const FIT_FILE_TYPES = { activity: 4, course: 6 };
const FIT_SPORTS: Record<ActivityType, number> = { run: 1, ride: 2, walk: 11 };
const FIT_TIMER_EVENT = 0;
const FIT_EVENT_TYPES = { start: 0, stopAll: 4 };
const FIT_FIELDS = {
  timestamp: { number: 253, size: 4, baseType: FitBaseType.Uint32 },
  localTimestamp: { number: 5, size: 4, baseType: FitBaseType.Uint32 },
  fileType: { number: 0, size: 1, baseType: FitBaseType.Enum },
  latitude: { number: 0, size: 4, baseType: FitBaseType.Sint32 },
  longitude: { number: 1, size: 4, baseType: FitBaseType.Sint32 },
  cadence: { number: 4, size: 1, baseType: FitBaseType.Uint8 },
  event: { number: 0, size: 1, baseType: FitBaseType.Enum },
  eventType: { number: 1, size: 1, baseType: FitBaseType.Enum },
  sport: { number: 5, size: 1, baseType: FitBaseType.Enum },
  totalCentimeters: { number: 9, size: 4, baseType: FitBaseType.Uint32 },
};
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;
const TCX_SPORTS: Record<ActivityType, string> = { run: 'Running', ride: 'Biking', walk: 'Other' };
const DEFAULT_CADENCE_PER_MINUTE = 84;

function createField(name: keyof typeof FIT_FIELDS, value: number): FitEncoderField {
  return { ...FIT_FIELDS[name], value: Math.round(value) };
}

function createTimeField(name: 'timestamp' | 'localTimestamp', timeMs: number): FitEncoderField {
  return createField(name, FitEncoder.toFitTimestamp(new Date(timeMs)));
}

function writeTimerEvent(encoder: FitEncoder, eventType: keyof typeof FIT_EVENT_TYPES, timeMs: number): void {
  encoder.writeMessage(FIT_MESSAGES.event, [
    createTimeField('timestamp', timeMs),
    createField('event', FIT_TIMER_EVENT),
    createField('eventType', FIT_EVENT_TYPES[eventType]),
  ]);
}

/** Encodes an activity as a watch would. `points` must be non-empty. */
export function encodeFitFile(options: FitOptions): Uint8Array {
  const { type, points, cadencePerMinute = DEFAULT_CADENCE_PER_MINUTE, indoorMeters, utcOffsetMinutes = 0 } = options;
  const encoder = new FitEncoder();
  encoder.writeMessage(FIT_MESSAGES.fileId, [createField('fileType', FIT_FILE_TYPES[options.fileType ?? 'activity'])]);
  for (const { lat, lon, recordedAt } of points) {
    const fields = [createTimeField('timestamp', recordedAt), createField('cadence', cadencePerMinute)];
    if (indoorMeters === undefined) {
      fields.push(
        createField('latitude', lat * SEMICIRCLES_PER_DEGREE),
        createField('longitude', lon * SEMICIRCLES_PER_DEGREE),
      );
    }
    encoder.writeMessage(FIT_MESSAGES.record, fields);
  }
  for (const { stoppedAt, resumedAt } of options.pauses ?? []) {
    writeTimerEvent(encoder, 'stopAll', stoppedAt);
    writeTimerEvent(encoder, 'start', resumedAt);
  }
  const endedAt = points.at(-1)!.recordedAt;
  encoder.writeMessage(FIT_MESSAGES.session, [
    createField('sport', FIT_SPORTS[type]),
    createField('totalCentimeters', (indoorMeters ?? 0) * 100),
  ]);
  encoder.writeMessage(FIT_MESSAGES.activity, [
    createTimeField('timestamp', endedAt),
    createTimeField('localTimestamp', endedAt + utcOffsetMinutes * MINUTE_MS),
  ]);
  return encoder.close();
}

/** Encodes an activity as one lap with a track per recording interval. */
export function encodeTcxFile({
  type,
  points,
  cadencePerMinute = DEFAULT_CADENCE_PER_MINUTE,
}: WatchActivity): Uint8Array {
  const tracks = groupByRecordingInterval(points).map((interval) => {
    const trackPoints = interval.map(
      ({ lat, lon, recordedAt }) => `
        <Trackpoint>
          <Time>${new Date(recordedAt).toISOString()}</Time>
          <Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lon}</LongitudeDegrees></Position>
          <Cadence>${cadencePerMinute}</Cadence>
        </Trackpoint>`,
    );
    return `<Track>${trackPoints.join('')}</Track>`;
  });
  return new TextEncoder().encode(`<?xml version="1.0" encoding="UTF-8"?>
    <TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">
      <Activities><Activity Sport="${TCX_SPORTS[type]}"><Lap>${tracks.join('')}</Lap></Activity></Activities>
    </TrainingCenterDatabase>`);
}
